import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { space } from '../../../theme';

/** Short `lines`, each after an icon. `quiet` makes them small print. */
const Points = ({ lines, icon = 'check-circle-outline', quiet }) =>
  lines.map(line => (
    <Row key={line} gap={space.md} style={styles.point}>
      <Icon name={icon} size={20} color={quiet ? 'muted' : 'primary'} />
      <Text
        variant={quiet ? 'caption' : 'body'}
        color={quiet ? 'muted' : 'text'}
        style={styles.words}
      >
        {line}
      </Text>
    </Row>
  ));

export default Points;

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
