import type { PermissionService } from '../../src/runtime/services';

export const browserPermissions: PermissionService = {
  async request(permission) {
    const constraints = permission === 'camera' ? { video: true } : { audio: true };
    const stream = await navigator.mediaDevices.getUserMedia(constraints).catch(() => null);
    stream?.getTracks().forEach((track) => track.stop());
    return stream !== null;
  },
  openSettings: async () => alert('On a phone, this opens the system settings of Courlis.'),
};
