import { View } from 'react-native';

/** PdfView for screen tests, which read its `uri` prop and fire its `pageChange` and `error` events. */
export default function FakePdfView({ uri, onPageChange, onError }) {
  return <View testID="pdf-view" uri={uri} onPageChange={onPageChange} onError={onError} />;
}
