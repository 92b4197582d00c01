import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '../theme';
import Text from './Text';

/** Sits on an icon's corner. The control's own label announces the count. */
const CountBadge = ({
  count,
  ground = 'highlight',
  ink = 'onHighlight',
  style,
}) => {
  const palette = usePalette();
  if (!count) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: palette[ground] }, style]}
    >
      <Text variant="tag" color={ink} allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
};

export default CountBadge;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 19,
    minHeight: 19,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
