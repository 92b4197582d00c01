import { useState } from 'react';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { space, usePalette } from '../theme';
import { pathOf, projection, ringsOf, storeRegion } from './map/geometry';
import MapFrame, { MAP_HEIGHT } from './map/MapFrame';
import { DeliveryArea, HomePin, Locator, Scale, StorePin } from './map/marks';

const GRID_STEP = 28;

const gridOf = (width, height) => {
  const steps = length =>
    Array.from({ length: length / GRID_STEP }, (_, i) => (i + 1) * GRID_STEP);
  return [
    ...steps(width).map(x => `M${x} 0V${height}`),
    ...steps(height).map(y => `M0 ${y}H${width}`),
  ].join('');
};

/** Drawn from the state's `outline` (GeoJSON coordinates), with no tile service. */
const StoreMap = ({ store, radiusKm, home, outline, style }) => {
  const palette = usePalette();
  const [{ width, height }, setSize] = useState({
    width: 320,
    height: MAP_HEIGHT,
  });
  const { pixelsPerKm, place } = projection(
    storeRegion({ store, radiusKm, home }),
    width,
    height,
  );
  const rings = ringsOf(outline ?? []);
  const storeAt = place(store);
  const homeAt = home && place(home);

  return (
    <MapFrame
      store={store}
      radiusKm={radiusKm}
      style={style}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      <Svg aria-hidden width={width} height={height}>
        {rings.length > 0 && (
          <>
            <Rect width={width} height={height} fill={palette.page} />
            <Path
              d={pathOf(rings, place)}
              fill={palette.tint}
              fillRule="evenodd"
              stroke={palette.outline}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </>
        )}
        <Path
          d={gridOf(width, height)}
          stroke={palette.outline}
          strokeOpacity={0.14}
        />
        {radiusKm > 0 && (
          <DeliveryArea at={storeAt} reach={radiusKm * pixelsPerKm} />
        )}
        {homeAt && (
          <Line
            x1={storeAt.x}
            y1={storeAt.y}
            x2={homeAt.x}
            y2={homeAt.y}
            stroke={palette.primary}
            strokeWidth={2}
            strokeDasharray="0.1 6"
            strokeLinecap="round"
          />
        )}
        <Scale
          at={{ x: space.lg, y: height - space.lg }}
          pixelsPerKm={pixelsPerKm}
        />
        {rings.length > 0 && (
          <Locator
            mapWidth={width}
            onLeft={homeAt?.x > storeAt.x}
            rings={rings}
            store={store}
          />
        )}
        {homeAt && <HomePin at={homeAt} />}
        <StorePin at={storeAt} />
      </Svg>
    </MapFrame>
  );
};

export default StoreMap;
