import type { FileService, KeyValueStorage, Services } from '../../src/runtime/services';
import { FakePushService } from '../fakes/push';
import { createFakePasskeys, createMemoryBilling } from './fakeAccountServices';
import { FakeRealtime } from './fakeRealtime';
import { FakeDateTimePicker, FakePdfView, FakeWebView } from './fakeViews';
import { buildUser } from './fixtures/user';
import { InMemoryServer } from './inMemoryServer';

export interface FakeServices extends Services {
  server: InMemoryServer;
  realtime: FakeRealtime;
  push: FakePushService;
  setOnline(isOnline: boolean): void;
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createFakeFiles(): FileService {
  return {
    pickFiles: async () => [],
    createUploadPart: async (file) => new Blob([file.name]),
    downloadFile: async ({ name, contentType }) => ({
      uri: `file:///${name}`,
      name,
      contentType,
      size: 1,
    }),
    shareFile: jest.fn(async () => undefined),
    deleteFile: jest.fn(async () => undefined),
    deleteAllFiles: jest.fn(async () => undefined),
  };
}

export function createFakeServices(): FakeServices {
  const server = new InMemoryServer();
  server.on('GET /user', () => buildUser());
  const realtime = new FakeRealtime();
  let connectivityListener: ((isOnline: boolean) => void) | undefined;

  return {
    server,
    realtime,
    setOnline(isOnline) {
      server.isReachable = isOnline;
      connectivityListener?.(isOnline);
    },
    apiUrl: 'https://api.courlis.example',
    appLinkPrefix: 'courlis://',
    httpAdapter: server.adapter,
    connectRealtime: realtime.connect,
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    connectivity: {
      subscribe(listener) {
        connectivityListener = listener;
        listener(server.isReachable);
        return () => {
          connectivityListener = undefined;
        };
      },
    },
    device: {
      getId: async () => 'device-1',
      getName: () => 'Test phone',
      getLanguageTag: () => 'en-GB',
    },
    billing: createMemoryBilling(),
    push: new FakePushService(),
    passkeys: createFakePasskeys(),
    reportError: jest.fn(),
    triggerHaptic: jest.fn(),
    copyText: jest.fn(),
    shareText: jest.fn(async () => undefined),
    files: createFakeFiles(),
    loadAudio: async () => ({
      play: jest.fn(),
      pause: jest.fn(),
      seek: jest.fn(),
      getPositionSeconds: async () => 0,
      release: jest.fn(),
    }),
    mediaPermissions: { request: async () => true, openSettings: jest.fn(async () => undefined) },
    WebView: FakeWebView,
    PdfView: FakePdfView,
    DateTimePicker: FakeDateTimePicker,
  };
}
