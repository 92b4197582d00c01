import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Header, Icon, Pill, Row, Screen, Text } from '../../components';
import { radius, space, toneColors, usePalette } from '../../theme';

const FEATURES = [
  {
    name: 'merchandise',
    tone: 'warning',
    icons: ['hat-fedora', 'tshirt-crew', 'shopping'],
  },
  {
    name: 'deliveryHistory',
    tone: 'info',
    icons: ['storefront', 'map-marker-path', 'home-variant'],
  },
];

const Feature = ({ name, tone, icons }) => {
  const { t } = useTranslation();
  const { ink, ground } = toneColors(usePalette(), tone);
  return (
    <Card>
      <Row gap={space.xl} style={[styles.picture, { backgroundColor: ground }]}>
        {icons.map((icon, index) => (
          <Icon
            key={icon}
            name={icon}
            size={index === 1 ? 72 : 36}
            color={ink}
          />
        ))}
      </Row>
      <View style={styles.words}>
        <Row spread wrap>
          <Text role="heading" aria-level={2} variant="heading">
            {t(`account.comingSoon.${name}`)}
          </Text>
          <Pill label={t('account.comingSoon.tag')} />
        </Row>
        <Text color="muted">{t(`account.comingSoon.${name}Text`)}</Text>
      </View>
    </Card>
  );
};

const ComingSoon = () => {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <Header
          eyebrow={t('account.comingSoon.eyebrow')}
          title={t('account.rows.ComingSoon')}
        />
      }
    >
      {FEATURES.map(feature => (
        <Feature key={feature.name} {...feature} />
      ))}
    </Screen>
  );
};

export default ComingSoon;

const styles = StyleSheet.create({
  picture: {
    height: 128,
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  words: { gap: space.xs },
});
