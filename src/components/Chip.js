import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, radius, space, usePalette } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A button, or a checkbox once it is given `selected`. Pass role="radio" for one of a set. */
const Chip = ({ label, icon, selected, style, ...props }) => {
  const palette = usePalette();
  const colors = selected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      label={label}
      aria-checked={selected}
      style={[styles.chip, colors, style]}
      {...props}
    >
      {icon && (
        <Icon
          name={icon}
          size={18}
          color={selected ? 'onPrimary' : 'primary'}
        />
      )}
      <Text
        variant="label"
        color={selected ? 'onPrimary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

export default Chip;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
