import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET, radius, toneColors, usePalette } from '../theme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'primary', size = TOUCH_TARGET, round }) => {
  const { ink, ground } = toneColors(usePalette(), tone);
  const shape = { width: size, height: size, backgroundColor: ground };
  return (
    <View style={[styles.tile, shape, round && styles.round]}>
      <Icon name={icon} size={size / 2} color={ink} />
    </View>
  );
};

export default IconTile;

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.pill },
});
