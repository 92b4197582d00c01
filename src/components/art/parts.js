import { G, Path, Rect } from 'react-native-svg';
import { MATERIALS } from './colorways';
import { BUD, LEAF, SUGAR } from './shapes';

const place = (x, y, turn, scale) =>
  `translate(${x} ${y}) rotate(${turn}) scale(${scale})`;

export const Placed = ({ x = 0, y = 0, turn = 0, scale = 1, children }) => (
  <G transform={place(x, y, turn, scale)}>{children}</G>
);

export const Leaf = ({ x = 0, y = 0, turn = 0, size, ...paint }) => (
  <Path d={LEAF} transform={place(x, y, turn, size / 100)} {...paint} />
);

/** A rounded box, centered on `x`. */
export const Box = ({ x = 0, y, w, h, r = 0, ...paint }) => (
  <Rect x={x - w / 2} y={y} width={w} height={h} rx={r} {...paint} />
);

export const Shine = ({ w = 3, ...box }) => (
  <Box w={w} r={w / 2} fill={MATERIALS.white} opacity={0.35} {...box} />
);

export const Bud = ({ colors, ...position }) => (
  <Placed {...position}>
    <Path d={BUD.mass} fill={colors.budDark} />
    <Path d={BUD.calyxes} fill={colors.budMid} />
    <Path d={BUD.tips} fill={colors.budLight} />
    <Path
      d={BUD.pistils}
      fill="none"
      stroke={MATERIALS.pistil}
      strokeWidth={1.4}
      strokeLinecap="round"
    />
    <Path d={BUD.frost} fill={MATERIALS.paper} />
  </Placed>
);

export const Cone = ({ colors, ...position }) => (
  <Placed {...position}>
    <Path
      d="M-7-34Q-6-40-1-42L-2-47H2L1-42Q6-40 7-34L3 40H-3Z"
      fill={MATERIALS.paper}
    />
    <Path d="M2-41Q6-40 7-34L3 40H1Z" fill={MATERIALS.kraft} opacity={0.7} />
    <Path d="M-4 22H4L3 40H-3Z" fill={MATERIALS.gold} />
    <Path d="M-4.5 14H4.5L4 22H-4Z" fill={colors.deep} />
  </Placed>
);

export const Gummy = ({ fill, ...position }) => (
  <Placed {...position}>
    <Box y={-12} w={24} h={24} r={7} fill={fill} />
    <Shine y={-9} w={17} h={12} r={5} />
    <Path d={SUGAR} fill={MATERIALS.white} opacity={0.8} />
  </Placed>
);
