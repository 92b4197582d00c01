import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { usePalette } from '../theme';
import { storeRegion } from './map/geometry';
import MapFrame from './map/MapFrame';

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/**
 * A still map of `store` ({ name, lat, lng }), its `radiusKm` and the
 * customer's `home` ({ lat, lng }). Only the browser's twin needs `outline`.
 * Android has no map without a Google key, so there it draws nothing.
 */
const StoreMap = ({ store, radiusKm, home, style }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  if (Platform.OS === 'android' && !globalThis.buildSettings.hasMapsKey) {
    return null;
  }
  return (
    <MapFrame store={store} radiusKm={radiusKm} style={style}>
      <MapView
        region={storeRegion({ store, radiusKm, home })}
        toolbarEnabled={false}
        userInterfaceStyle={palette.isDark ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
      >
        {radiusKm > 0 && (
          <Circle
            center={coordinateOf(store)}
            radius={radiusKm * 1000}
            strokeColor={palette.primary}
            strokeWidth={1.5}
            fillColor={`${palette.primary}22`}
          />
        )}
        <Marker
          coordinate={coordinateOf(store)}
          title={store.name}
          pinColor={palette.primary}
        />
        {home && (
          <Marker
            coordinate={coordinateOf(home)}
            title={t('device.map.home')}
            pinColor={palette.info}
          />
        )}
      </MapView>
    </MapFrame>
  );
};

export default StoreMap;
