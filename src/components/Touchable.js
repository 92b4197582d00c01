import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it dims while pressed and when disabled. */
const Touchable = ({ role = 'button', label, disabled, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
