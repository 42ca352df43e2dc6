import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PermissionService } from '../runtime/services';

const SYSTEM_PERMISSIONS =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export const mediaPermissions: PermissionService = {
  request: async (permission) =>
    (await request(SYSTEM_PERMISSIONS[permission])) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),
};
