import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

const FIT_WIDTH = 0;
// Enough to read the small print of a letter-size form on a phone.
const MAX_SCALE = 6;

/**
 * @param {object} props
 * @param {string} props.uri - a file URI
 * @param {string} props.backgroundColor
 * @param {(position: {pageNumber: number, pageCount: number}) => void} props.onPageChange
 * @param {(error: Error) => void} props.onError
 */
export default function PdfView({ uri, backgroundColor, onPageChange, onError }) {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      onPageChanged={(pageNumber, pageCount) => onPageChange({ pageNumber, pageCount })}
      onError={onError}
      style={[styles.pdf, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
