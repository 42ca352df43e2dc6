import { connectSocket } from '../../src/native/socketClient';
import type { ConnectivityService, KeyValueStorage, Services } from '../../src/runtime/services';
import { createFakeBillingService } from '../fakes/billing';
import { loadBrowserAudio } from './browserAudio';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { createBrowserPasskeys } from './browserPasskeys';
import { BrowserPdfView } from './BrowserPdfView';
import { browserPermissions } from './browserPermissions';
import { BrowserPushService } from './browserPush';
import { BrowserWebView } from './BrowserWebView';

function createBrowserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    appLinkPrefix: `${location.origin}/`,
    connectRealtime: (token, listener) => connectSocket(apiUrl, token, listener),
    storage: createBrowserStorage('storage:'),
    secureStorage: createBrowserStorage('secure:'),
    connectivity,
    device: {
      getId: async () => (localStorage.deviceId ??= crypto.randomUUID()),
      getName: () => 'Browser preview',
      getLanguageTag: () => navigator.language,
    },
    billing: createFakeBillingService(apiUrl),
    push: new BrowserPushService(),
    passkeys: createBrowserPasskeys(apiUrl),
    reportError: console.error,
    triggerHaptic: () => undefined,
    copyText: (text) => void navigator.clipboard.writeText(text),
    shareText: (text) => navigator.clipboard.writeText(text),
    files: browserFiles,
    loadAudio: loadBrowserAudio,
    mediaPermissions: browserPermissions,
    WebView: BrowserWebView,
    PdfView: BrowserPdfView,
    DateTimePicker: BrowserDateTimePicker,
  };
}
