import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** HtmlView for screen tests, which read its `html` and `injectedScript` props and fire its `message` event. */
export default function FakeHtmlView({ html, onMessage, ref }) {
  const [injectedScript, setInjectedScript] = useState(null);
  useImperativeHandle(ref, () => ({ injectJavaScript: setInjectedScript }), []);

  return <View testID="html-view" html={html} injectedScript={injectedScript} onMessage={onMessage} />;
}
