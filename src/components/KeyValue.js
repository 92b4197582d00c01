import { StyleSheet } from 'react-native';
import { space } from '../theme';
import Row from './Row';
import Text from './Text';

/** A label and its value on one line. `strong` marks a total. */
const KeyValue = ({ label, value, strong, color }) => (
  <Row spread gap={space.md} style={styles.row}>
    <Text
      variant={strong ? 'strong' : 'body'}
      color={strong ? 'text' : 'muted'}
      style={styles.label}
    >
      {label}
    </Text>
    <Text
      variant={strong ? 'price' : 'strong'}
      color={color ?? (strong ? 'primary' : 'text')}
      style={styles.value}
    >
      {value}
    </Text>
  </Row>
);

export default KeyValue;

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 1 },
  value: { maxWidth: '62%', textAlign: 'right' },
});
