/** Stand-ins for native views. Tests find them by label and fire the events in their props. */

import { type ReactNode, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps, PdfViewProps, WebViewProps } from '../../src/runtime/services';

export function FakeWebView({ label, ref, ...props }: WebViewProps): ReactNode {
  useImperativeHandle(ref, () => ({ postMessage: jest.fn(), requestFocus: jest.fn() }));
  return <View aria-label={label} {...props} />;
}

export function FakePdfView({ file }: PdfViewProps): ReactNode {
  return <View aria-label={file.name} />;
}

export function FakeDateTimePicker({ title }: DateTimePickerProps): ReactNode {
  return <View testID="date-time-picker" aria-label={title} />;
}
