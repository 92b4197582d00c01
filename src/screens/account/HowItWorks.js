import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Header, IconTile, Screen, Text } from '../../components';
import { space, usePalette } from '../../theme';

const STEPS = [
  { name: 'verify', icon: 'card-account-details-outline' },
  { name: 'browse', icon: 'storefront-outline' },
  { name: 'reserve', icon: 'calendar-clock-outline' },
  { name: 'follow', icon: 'truck-delivery-outline' },
  { name: 'pay', icon: 'door-open' },
];

const HowItWorks = () => {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Screen
      header={
        <Header
          eyebrow={t('account.howItWorks.eyebrow')}
          title={t('account.rows.HowItWorks')}
        />
      }
    >
      <Card style={styles.steps}>
        {STEPS.map(({ name, icon }, index) => (
          <View key={name} style={styles.step}>
            <View style={styles.rail}>
              <IconTile round icon={icon} size={52} />
              {index < STEPS.length - 1 && (
                <View
                  style={[styles.line, { backgroundColor: palette.border }]}
                />
              )}
            </View>
            <View style={styles.words}>
              <Text role="heading" aria-level={2} variant="heading">
                {t('account.howItWorks.numbered', {
                  number: index + 1,
                  title: t(`account.howItWorks.${name}`),
                })}
              </Text>
              <Text variant="caption" color="muted">
                {t(`account.howItWorks.${name}Text`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Screen>
  );
};

export default HowItWorks;

const styles = StyleSheet.create({
  steps: { gap: 0, paddingBottom: 0 },
  step: { flexDirection: 'row', gap: space.lg },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  words: { flex: 1, gap: space.xs, paddingBottom: space.xxl },
});
