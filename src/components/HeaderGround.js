import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, usePalette } from '../theme';
import Gradient from './Gradient';

/** The role's gradient, reaching under the status bar. */
const HeaderGround = ({ style, children }) => {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <Gradient
      colors={[palette.headerFrom, palette.headerTo]}
      style={[styles.ground, { paddingTop: top + space.lg }, style]}
    >
      {children}
    </Gradient>
  );
};

export default HeaderGround;

const styles = StyleSheet.create({
  ground: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
