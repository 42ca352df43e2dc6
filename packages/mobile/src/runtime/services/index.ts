import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { BillingService, PasskeyService } from './account';
import type { AudioPlayer } from './audio';
import type { ConnectivityService, DeviceService, HapticKind, KeyValueStorage } from './device';
import type { FileService, LocalFile } from './files';
import type { PermissionService } from './permissions';
import type { PushService } from './push';
import type { RealtimeListener } from './realtime';
import type { DateTimePickerProps, PdfViewProps, WebViewProps } from './views';

export type * from './account';
export type * from './audio';
export type * from './device';
export type * from './files';
export type * from './permissions';
export type * from './push';
export type * from './realtime';
export type * from './views';

/** Every outside capability. An entry point hands it to `<App>`. */
export interface Services {
  apiUrl: string;
  /** The start of a URL that opens this app. */
  appLinkPrefix: string;
  /** Defaults to the platform's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  /** Opens a connection that reconnects by itself, and returns the function that closes it. */
  connectRealtime(token: string, listener: RealtimeListener): () => void;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  connectivity: ConnectivityService;
  device: DeviceService;
  billing: BillingService;
  push: PushService;
  passkeys: PasskeyService;
  reportError(error: unknown): void;
  triggerHaptic(kind: HapticKind): void;
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  files: FileService;
  loadAudio(file: LocalFile): Promise<AudioPlayer>;
  mediaPermissions: PermissionService;
  WebView: ComponentType<WebViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

let providedServices: Services | undefined;

export function provideServices(services: Services): void {
  providedServices = services;
}

export function getServices(): Services {
  if (!providedServices) {
    throw new Error('getServices was called before <App> provided the services');
  }
  return providedServices;
}
