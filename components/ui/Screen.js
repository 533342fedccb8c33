import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import Footer from './Footer.js';
import Header from './Header.js';

/**
 * A whole screen: header, content and an optional footer.
 *
 * @param {object} props - and any prop of Header
 * @param {import('react').ReactNode} [props.footer] - the main action
 */
export default function Screen({ footer, children, ...headerProps }) {
  const colors = useColors();

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Header {...headerProps} />
      <View style={styles.fill}>{children}</View>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
