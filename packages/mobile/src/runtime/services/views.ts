import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from './files';

export interface WebViewHandle {
  /** Dispatches a `message` event on the page's `window`. */
  postMessage(data: string): void;
  requestFocus(): void;
}

/** A view that stays on its source: it blocks every other navigation. */
export interface WebViewProps {
  source: { html: string } | { uri: string };
  label: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage?: (data: string) => void;
  onError?: () => void;
  scrollEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<WebViewHandle>;
}

export interface PdfViewProps {
  file: LocalFile;
  onError: () => void;
}

/** A picker that is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  minimumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
