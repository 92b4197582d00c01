import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme';

const Divider = () => (
  <View style={[styles.rule, { backgroundColor: usePalette().border }]} />
);

export default Divider;

const styles = StyleSheet.create({ rule: { height: 1 } });
