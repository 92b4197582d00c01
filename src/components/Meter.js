import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '../theme';

/**
 * A bar filled to `value` of `max`, or by `segments` ({ value, color }) side by side.
 * It turns to the error color past `max`. `label` says the same in words.
 */
const Meter = ({
  label,
  value,
  max,
  color = 'primary',
  segments = [{ value, color }],
  style,
}) => {
  const palette = usePalette();
  const total = segments.reduce((sum, segment) => sum + segment.value, 0);
  // Sums of decimals carry noise, and exactly the limit is not over it.
  const isOver = total - max > 1e-6;
  const percentOf = amount => (100 * amount) / (Math.max(max, total) || 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentOf(total))}
      style={[styles.track, { backgroundColor: palette.border }, style]}
    >
      {segments.map((segment, index) => (
        <View
          key={index}
          style={{
            width: `${percentOf(segment.value)}%`,
            backgroundColor: palette[isOver ? 'error' : segment.color],
          }}
        />
      ))}
    </View>
  );
};

export default Meter;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 10,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
