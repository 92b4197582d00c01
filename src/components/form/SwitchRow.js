import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '../../theme';
import ListRow from '../ListRow';

/** The whole row is the switch: the platform's own is too small a target. */
const SwitchRow = ({ label, description, value, onChange, ...props }) => {
  const palette = usePalette();
  return (
    <ListRow
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.on,
            { backgroundColor: value ? palette.primary : palette.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: palette.surface }]} />
        </View>
      }
      {...props}
    />
  );
};

export default SwitchRow;

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
