import { useImperativeHandle, useRef } from 'react';

/** HtmlView for the preview: an iframe with the bridge that react-native-webview gives a page. */
export default function BrowserHtmlView({ html, backgroundColor, onMessage, ref }) {
  const frameRef = useRef(null);

  function injectJavaScript(script) {
    const { contentDocument } = frameRef.current;
    const scriptElement = contentDocument.createElement('script');
    scriptElement.textContent = script;
    contentDocument.body.append(scriptElement);
  }

  function addBridge() {
    frameRef.current.contentWindow.ReactNativeWebView = { postMessage: onMessage };
  }

  useImperativeHandle(ref, () => ({ injectJavaScript }));

  return (
    <iframe
      ref={frameRef}
      title="Guide"
      srcDoc={html}
      onLoad={addBridge}
      style={{ flex: 1, border: 0, backgroundColor }}
    />
  );
}
