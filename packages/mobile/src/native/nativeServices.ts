import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { getModel, getUniqueId } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import type { Services } from '../runtime/services';
import { files } from './files';
import { mediaPermissions } from './mediaPermissions';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePdfView } from './NativePdfView';
import { NativeWebView } from './NativeWebView';
import { secureStorage } from './secureStorage';
import { connectSocket } from './socketClient';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

export interface BuildConfig {
  apiUrl: string;
}

export function createNativeServices({ apiUrl }: BuildConfig): Services {
  // NetInfo's reachability check requests a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    appLinkPrefix: 'courlis://',
    connectRealtime: (token, listener) => connectSocket(apiUrl, token, listener),
    storage: createAsyncStorage('courlis'),
    secureStorage,
    connectivity: {
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    device: {
      getId: getUniqueId,
      getName: getModel,
      getLanguageTag: () => Intl.DateTimeFormat().resolvedOptions().locale,
    },
    triggerHaptic: (kind) => trigger(HAPTIC_TYPES[kind]),
    copyText: (text) => Clipboard.setString(text),
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
    files,
    mediaPermissions,
    WebView: NativeWebView,
    PdfView: NativePdfView,
    DateTimePicker: NativeDateTimePicker,
  };
}
