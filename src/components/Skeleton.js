import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '../theme';
import Card from './Card';

/** Blank cards that hold the place of a list while it loads. */
const Skeleton = ({ rows = 3 }) => {
  const { t } = useTranslation();
  const blank = { backgroundColor: usePalette().tint };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.rows}
    >
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.picture, blank]} />
          <View style={styles.lines}>
            <View style={[styles.line, blank]} />
            <View style={[styles.line, styles.short, blank]} />
          </View>
        </Card>
      ))}
    </View>
  );
};

export default Skeleton;

const styles = StyleSheet.create({
  rows: { gap: space.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: 60, height: 60, borderRadius: radius.tile },
  lines: { flex: 1, gap: space.md },
  line: { width: '80%', height: 12, borderRadius: radius.pill },
  short: { width: '45%' },
});
