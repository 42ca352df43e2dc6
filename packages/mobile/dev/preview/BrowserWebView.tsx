import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from '../../src/runtime/services';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, "*") };</script>';

export function BrowserWebView({ source, label, onMessage, style, ref }: WebViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => frameRef.current?.contentWindow?.postMessage(data, '*'),
    requestFocus: () => frameRef.current?.focus(),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage?.(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  const sourceAttributes =
    'html' in source
      ? {
          srcDoc: source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`),
          sandbox: 'allow-scripts',
        }
      : { src: source.uri, allow: 'camera; microphone; autoplay' };
  return (
    <View style={style}>
      <iframe
        ref={frameRef}
        title={label}
        style={{ flex: 1, minHeight: 0, border: 0, colorScheme: 'normal' }}
        {...sourceAttributes}
      />
    </View>
  );
}
