import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, usePalette } from '../../theme';
import { KM_PER_MILE } from './geometry';

export const MAP_HEIGHT = 220;

/** A map's rounded box, which screen readers hear as one picture. */
const MapFrame = ({ store, radiusKm, style, ...props }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t(radiusKm ? 'device.map.storeAndArea' : 'device.map.store', {
    name: store.name,
    miles: Number((radiusKm / KM_PER_MILE).toFixed(1)),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.frame,
        { backgroundColor: palette.tint, borderColor: palette.border },
        style,
      ]}
      {...props}
    />
  );
};

export default MapFrame;

const styles = StyleSheet.create({
  frame: {
    height: MAP_HEIGHT,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
