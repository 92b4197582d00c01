// What the browser's map draws over the land.
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { fonts, space, usePalette } from '../../theme';
import { pathOf, projection, regionAround, scaleBar } from './geometry';

const LOCATOR = { width: 72, height: 56 };

const moveTo = ({ x, y }) => `translate(${x} ${y})`;

export const DeliveryArea = ({ at, reach }) => {
  const { primary } = usePalette();
  return (
    <G transform={moveTo(at)} fill={primary}>
      {[1, 2 / 3, 1 / 3].map(share => (
        <Circle key={share} r={reach * share} fillOpacity={0.09} />
      ))}
      <Circle r={reach} fill="none" stroke={primary} strokeWidth={1.5} />
    </G>
  );
};

export const StorePin = ({ at }) => {
  const { primary, onPrimary, surface } = usePalette();
  return (
    <G transform={moveTo(at)}>
      <Path
        d="M0 0C-5 -8 -15 -14 -15 -25a15 15 0 0 1 30 0C15 -14 5 -8 0 0Z"
        fill={primary}
        stroke={surface}
        strokeWidth={2}
      />
      <Path
        d="M-6.5 -32h13l2 5.5h-17ZM-6.5 -25h13v7h-4v-4.5h-5v4.5h-4Z"
        fill={onPrimary}
      />
    </G>
  );
};

export const HomePin = ({ at }) => {
  const { info, surface } = usePalette();
  return (
    <G transform={moveTo(at)}>
      <Circle r={11} fill={info} stroke={surface} strokeWidth={2} />
      <Path
        d="M0 -6l6.5 5.5h-2v5.5h-3v-3.5h-3v3.5h-3v-5.5h-2Z"
        fill={surface}
      />
    </G>
  );
};

export const Scale = ({ at, pixelsPerKm }) => {
  const { t } = useTranslation();
  const { text } = usePalette();
  const { miles, length } = scaleBar(pixelsPerKm, 64);
  return (
    <G transform={moveTo(at)}>
      <Path
        d={`M0 -4V0H${length}V-4`}
        fill="none"
        stroke={text}
        strokeWidth={1.5}
      />
      <Text y={-9} fill={text} fontFamily={fonts.bold} fontSize={11}>
        {t('device.map.scale', { miles })}
      </Text>
    </G>
  );
};

/** The whole state, small, with the store on it. `onLeft` keeps it clear of a pin. */
export const Locator = ({ mapWidth, onLeft, rings, store }) => {
  const { surface, border, tint, outline, primary } = usePalette();
  const { place } = projection(
    regionAround(rings.flat()),
    LOCATOR.width,
    LOCATOR.height,
  );
  const { x, y } = place(store);
  const left = onLeft ? space.sm : mapWidth - space.sm - LOCATOR.width;
  return (
    <G transform={moveTo({ x: left, y: space.sm })}>
      <Rect {...LOCATOR} rx={12} fill={surface} stroke={border} />
      <Path
        d={pathOf(rings, place)}
        fill={tint}
        stroke={outline}
        strokeLinejoin="round"
      />
      <Circle cx={x} cy={y} r={3} fill={primary} />
    </G>
  );
};
