import { Text as NativeText, StyleSheet } from 'react-native';
import { typography, usePalette } from '../theme';

/** `variant` names a type style and `color` a palette key. */
const Text = ({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...props
}) => {
  const palette = usePalette();
  return (
    <NativeText
      style={[
        styles[variant],
        { color: palette[color] },
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
};

export default Text;

const styles = StyleSheet.create({
  ...typography,
  center: { textAlign: 'center' },
});
