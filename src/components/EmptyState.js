import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Button from './Button';
import IconTile from './IconTile';
import Text from './Text';

/** `action` (Button props) is the way forward. */
const EmptyState = ({ icon, tone, title, message, action }) => (
  <View style={styles.state}>
    <IconTile round icon={icon} tone={tone} size={96} />
    <Text
      role="heading"
      aria-level={2}
      variant="heading"
      center
      style={styles.spaced}
    >
      {title}
    </Text>
    {Boolean(message) && (
      <Text color="muted" center>
        {message}
      </Text>
    )}
    {action && <Button style={styles.spaced} {...action} />}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  spaced: { marginTop: space.md },
});
