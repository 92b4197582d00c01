import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme';
import Chip from './Chip';
import Row from './Row';

/**
 * Chips that scroll sideways through the page's gutters, or `wrap`.
 * Give `options` ({ value, label, icon }), `value` and `onChange` to choose one, or Chip children.
 */
const ChipRow = ({
  label,
  options,
  value,
  onChange,
  wrap,
  style,
  children,
}) => {
  const group = { role: options ? 'radiogroup' : 'group', 'aria-label': label };
  const chips =
    options?.map(({ value: own, ...chip }) => (
      <Chip
        key={String(own)}
        role="radio"
        selected={own === value}
        onPress={() => onChange(own)}
        {...chip}
      />
    )) ?? children;

  if (wrap) {
    return (
      <Row wrap style={style} {...group}>
        {chips}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
      contentContainerStyle={styles.chips}
      {...group}
    >
      {chips}
    </ScrollView>
  );
};

export default ChipRow;

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg, gap: space.sm },
});
