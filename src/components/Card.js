import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '../theme';
import Touchable from './Touchable';

/** With `onPress` the whole card is one button, so put no other control in it. */
const Card = ({ style, ...props }) => {
  const palette = usePalette();
  const Container = props.onPress ? Touchable : View;
  const colors = {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    boxShadow: `0 3px 12px ${palette.shadow}`,
  };
  return <Container style={[styles.card, colors, style]} {...props} />;
};

export default Card;

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    padding: space.lg,
    gap: space.md,
  },
});
