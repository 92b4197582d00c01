import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A View whose background runs through `colors`, from corner to corner. */
const Gradient = ({ colors, style, children }) => (
  <View style={[styles.frame, { backgroundColor: colors[0] }, style]}>
    {/* It holds nothing itself: iOS would shrink it by any padding. */}
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
    {children}
  </View>
);

export default Gradient;

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
