import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { getModel, getUniqueId } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import type { Services } from '../runtime/services';
import { loadAudio } from './audio';
import { createBillingService } from './billingService';
import { startCrashReports } from './crashReports';
import { files } from './files';
import { mediaPermissions } from './mediaPermissions';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePdfView } from './NativePdfView';
import { NativeWebView } from './NativeWebView';
import { passkeys } from './passkeys';
import { createPushService } from './pushService';
import { secureStorage } from './secureStorage';
import { connectSocket } from './socketClient';
import storeBilling from './specs/NativeStoreBilling';

const HAPTIC_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
} as const;

interface BuildConfig {
  apiUrl: string;
  /** Crash reports are off without it. */
  sentryDsn?: string;
}

export function createNativeServices({ apiUrl, sentryDsn }: BuildConfig): Services {
  // NetInfo's reachability check requests a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl,
    reportError: startCrashReports(sentryDsn),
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
    billing: createBillingService(Platform.OS === 'ios' ? 'app_store' : 'play_store', storeBilling),
    push: createPushService(),
    passkeys,
    triggerHaptic: (kind) => trigger(HAPTIC_TYPES[kind]),
    copyText: (text) => Clipboard.setString(text),
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
    files,
    loadAudio,
    mediaPermissions,
    WebView: NativeWebView,
    PdfView: NativePdfView,
    DateTimePicker: NativeDateTimePicker,
  };
}
