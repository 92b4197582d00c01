import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HeaderGround, ProductArt, Row, Text } from '../../components';
import { radius, space, usePalette } from '../../theme';

// Below this height the pictures would push the question off the screen.
const ROOMY_HEIGHT = 760;

const SHOWCASE = [
  {
    product: {
      category: 'edible',
      strainType: 'sativa',
      name: 'Mango gummies',
    },
    turn: '-8deg',
    size: 104,
  },
  {
    product: { category: 'flower', strainType: 'hybrid', name: 'Garden' },
    turn: '0deg',
    size: 128,
  },
  {
    product: { category: 'preroll', strainType: 'indica', name: 'Dusk' },
    turn: '8deg',
    size: 104,
  },
];

const Mark = () => {
  const { highlight, headerFrom } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={26} height={35} viewBox="37 31 34 46">
        <Path
          d="M37 48a17 17 0 0 1 34 0v26a3 3 0 0 1-3 3H40a3 3 0 0 1-3-3Z"
          fill={highlight}
        />
        <Path
          d="M54 39.5C64.5 47 67.5 60.5 54 68.5C40.5 60.5 43.5 47 54 39.5ZM53 66h2v12h-2Z"
          fill={headerFrom}
        />
        <Path
          d="M54 48V65M54 56l3.6-3.4M54 56l-3.6-3.4M54 62l5-4.6M54 62l-5-4.6"
          stroke={highlight}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

const Welcome = ({ action }) => {
  const { t } = useTranslation();
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <HeaderGround style={styles.hero}>
      <Row wrap spread>
        <Row gap={10}>
          <Mark />
          <Text variant="title" color="onHeader">
            {t('common.appName')}
          </Text>
        </Row>
        {action}
      </Row>
      {isRoomy && (
        <Row gap={space.md} style={styles.showcase}>
          {SHOWCASE.map(({ product, turn, size }) => (
            <ProductArt
              key={product.name}
              product={product}
              size={size}
              style={[styles.picture, { transform: [{ rotate: turn }] }]}
            />
          ))}
        </Row>
      )}
      <View style={styles.words}>
        <Text role="heading" variant="display" color="onHeader">
          {t('onboarding.ageGate.headline')}
        </Text>
        <Text color="onHeaderMuted">{t('onboarding.ageGate.pitch')}</Text>
      </View>
    </HeaderGround>
  );
};

export default Welcome;

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    paddingBottom: space.xxl,
  },
  showcase: { justifyContent: 'center' },
  picture: { borderRadius: radius.header },
  words: { gap: space.sm },
});
