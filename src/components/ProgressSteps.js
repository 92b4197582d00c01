import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '../theme';
import Row from './Row';

/** `step` counts from 1. Pass `onHeader` inside a Header. */
const ProgressSteps = ({ step, total, onHeader }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const [done, ahead] = onHeader
    ? [palette.highlight, palette.glass]
    : [palette.primary, palette.border];
  return (
    <Row
      accessible
      gap={6}
      role="progressbar"
      aria-label={t('common.step', { step, total })}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={step}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.step,
            { backgroundColor: index < step ? done : ahead },
          ]}
        />
      ))}
    </Row>
  );
};

export default ProgressSteps;

const styles = StyleSheet.create({
  step: { flex: 1, height: 6, borderRadius: radius.pill },
});
