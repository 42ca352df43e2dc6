import { type ComponentRef, type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../runtime/services';

const MAX_RESTART_COUNT = 5;

function removeFragment(url: string): string {
  return url.replace(/#.*/, '');
}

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
  const [restartCount, setRestartCount] = useState(0);
  const sourceUrl = 'uri' in source ? removeFragment(source.uri) : 'about:blank';

  /** The system can kill the page's process while the app is in the background. */
  function restartPage(): void {
    if (restartCount < MAX_RESTART_COUNT) {
      setRestartCount(restartCount + 1);
    } else {
      onError?.();
    }
  }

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
        key={restartCount}
        ref={webViewRef}
        source={source}
        accessibilityLabel={label}
        // A URL outside the whitelist would open in the browser without reaching the handler below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={(request) => removeFragment(request.url) === sourceUrl}
        onMessage={(event) => onMessage?.(event.nativeEvent.data)}
        onError={onError}
        onContentProcessDidTerminate={restartPage}
        onRenderProcessGone={restartPage}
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
