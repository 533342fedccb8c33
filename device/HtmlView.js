import { useState } from 'react';
import { WebView } from 'react-native-webview';

// An HTML string loads under this address.
const PAGE_URL = 'about:blank';

/**
 * Shows a self-contained HTML string, and never navigates away from it.
 *
 * @param {object} props
 * @param {string} props.html
 * @param {string} props.backgroundColor - shown until the page has loaded
 * @param {(message: string) => void} props.onMessage - for `window.ReactNativeWebView.postMessage` in the page
 * @param {import('react').Ref<{injectJavaScript: (script: string) => void}>} [props.ref]
 */
export default function HtmlView({ html, backgroundColor, onMessage, ref }) {
  // The system can end the web process to free memory, which leaves the view blank until it is mounted again.
  const [mountCount, setMountCount] = useState(0);
  const remountView = () => setMountCount(mountCount + 1);

  return (
    <WebView
      key={mountCount}
      ref={ref}
      source={{ html }}
      // An origin outside the whitelist would open in the browser, without reaching the callback below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => request.url === PAGE_URL}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={remountView}
      onRenderProcessGone={remountView}
      // The page applies the system's text size itself, and Android would apply it a second time.
      textZoom={100}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      style={{ backgroundColor }}
    />
  );
}
