import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palettes, radius, usePalette } from '../../../theme';

// A card is pale plastic in any color scheme.
const { surface, tint, primary, border, star } = palettes.customer.light;
const BARS = [5, 2, 2, 6, 2, 4, 2, 2, 7, 3, 2, 5, 2, 2, 4, 6, 2, 3, 2, 5, 2, 4];
const CORNERS =
  'M40 52V36a14 14 0 0 1 14-14h16M250 22h16a14 14 0 0 1 14 14v16M280 148v16a14 14 0 0 1-14 14h-16M70 178H54a14 14 0 0 1-14-14v-16';

const Lines = ({ x, y, widths }) =>
  widths.map((width, row) => (
    <Rect
      key={row}
      x={x}
      y={y + row * 17}
      width={width}
      height={8}
      rx={4}
      fill={row === 0 ? primary : border}
    />
  ));

const Plastic = ({ children }) => (
  <G>
    <Rect x={56} y={36} width={208} height={128} rx={11} fill={surface} />
    <Path
      d="M56 60V47a11 11 0 0 1 11-11h186a11 11 0 0 1 11 11v13z"
      fill={tint}
    />
    {children}
  </G>
);

const Front = () => (
  <Plastic>
    <Rect x={70} y={74} width={60} height={76} rx={7} fill={tint} />
    <Circle cx={100} cy={103} r={14} fill={primary} />
    <Path d="M77 150a23 26 0 0 1 46 0z" fill={primary} />
    <Lines x={144} y={80} widths={[92, 104, 70, 84]} />
  </Plastic>
);

const Back = () => (
  <Plastic>
    {BARS.map((width, at) => (
      <Rect
        key={at}
        x={72 + at * 8.1}
        y={74}
        width={width}
        height={52}
        fill={primary}
      />
    ))}
    <Rect x={72} y={140} width={120} height={8} rx={4} fill={border} />
  </Plastic>
);

const Selfie = () => (
  <G>
    <Path d="M96 200c0-40 28-56 64-56s64 16 64 56z" fill={tint} />
    <Ellipse cx={160} cy={88} rx={38} ry={47} fill={surface} />
    <Path
      d="M120 86c-6-34 14-50 40-50s46 16 40 50c-5-8-9-16-11-25-16 8-40 9-58 3-2 8-6 15-11 22z"
      fill={star}
    />
    <Circle cx={146} cy={84} r={3.5} fill={primary} />
    <Circle cx={174} cy={84} r={3.5} fill={primary} />
    <Path
      d="M147 105q13 11 26 0"
      fill="none"
      stroke={primary}
      strokeWidth={3.5}
      strokeLinecap="round"
    />
  </G>
);

const Registry = () => (
  <Plastic>
    <Rect x={90} y={84} width={18} height={54} rx={4} fill={primary} />
    <Rect x={72} y={102} width={54} height={18} rx={4} fill={primary} />
    <Lines x={144} y={90} widths={[92, 104, 70]} />
  </Plastic>
);

const SUBJECTS = { front: Front, back: Back, selfie: Selfie, photo: Registry };

/** How the shot of `side` should look in the viewfinder. */
const ShotFrame = ({ side }) => {
  const palette = usePalette();
  const Subject = SUBJECTS[side];
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: palette.headerFrom }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 320 200">
        <Subject />
        <Path
          d={CORNERS}
          fill="none"
          stroke={palette.highlight}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

export default ShotFrame;

const styles = StyleSheet.create({
  frame: { aspectRatio: 1.6, borderRadius: radius.card, overflow: 'hidden' },
});
