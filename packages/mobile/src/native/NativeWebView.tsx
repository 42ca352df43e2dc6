import { type ComponentRef, type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../runtime/services';

export function NativeWebView({
  source,
  label,
  onMessage,
  onError,
  scrollEnabled = true,
  style,
  ref,
}: WebViewProps): ReactNode {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  const sourceUrl = 'uri' in source ? source.uri : 'about:blank';

  useImperativeHandle(ref, () => ({
    // The library's own postMessage targets `document` on Android and `window` on iOS.
    postMessage: (data) =>
      webViewRef.current?.injectJavaScript(
        `window.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(data)} })); true;`,
      ),
    requestFocus: () => webViewRef.current?.requestFocus(),
  }));

  return (
    <View style={style}>
      <WebView
        ref={webViewRef}
        source={source}
        accessibilityLabel={label}
        // A URL outside the whitelist would open in the browser without reaching the handler below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={(request) => request.url === sourceUrl}
        onMessage={(event) => onMessage?.(event.nativeEvent.data)}
        onError={onError}
        scrollEnabled={scrollEnabled}
        allowsInlineMediaPlayback
        allowsLinkPreview={false}
        hideKeyboardAccessoryView
        keyboardDisplayRequiresUserAction={false}
        mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
        mediaPlaybackRequiresUserAction={false}
        style={styles.webView}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
