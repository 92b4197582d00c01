import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

/** Children side by side. `spread` pushes them apart; `wrap` lets them break. */
const Row = ({ gap = space.sm, spread, wrap, style, ...props }) => (
  <View
    style={[
      styles.row,
      { gap },
      spread && styles.spread,
      wrap && styles.wrap,
      style,
    ]}
    {...props}
  />
);

export default Row;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
