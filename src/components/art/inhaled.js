import { Path } from 'react-native-svg';
import { MATERIALS } from './colorways';
import { Box, Bud, Cone, Leaf, Placed, Shine } from './parts';

// Each drawing fits 100 by 100 around the origin and stands on y = 44.
const { gold, ink, oil, paper, steel, white } = MATERIALS;

export const LooseBud = ({ colors }) => (
  <>
    <Leaf x={-8} y={24} turn={-38} size={56} fill={colors.body} />
    <Bud colors={colors} x={-2} y={1} turn={8} scale={1.08} />
    <Bud colors={colors} x={31} y={28} turn={48} scale={0.46} />
  </>
);

export const FlowerJar = ({ colors }) => (
  <>
    <Placed x={-9}>
      <Box y={-28} w={62} h={72} r={13} fill={white} opacity={0.6} />
      <Bud colors={colors} x={-9} y={6} turn={-12} scale={0.68} />
      <Bud colors={colors} x={11} y={9} turn={14} scale={0.62} />
      <Box y={12} w={62} h={22} fill={colors.body} />
      <Leaf y={28} size={14} fill={paper} />
      <Box y={-40} w={56} h={15} r={4} fill={colors.deep} />
      <Shine x={-25} y={-18} h={52} />
    </Placed>
    <Bud colors={colors} x={32} y={27} turn={24} scale={0.48} />
  </>
);

export const FlowerPouch = ({ colors }) => (
  <>
    <Placed x={-13} turn={-4}>
      <Path
        d="M-28-42H28L26 38Q26 44 20 44H-20Q-26 44-26 38Z"
        fill={colors.deep}
      />
      <Box y={-34} w={55} h={2} fill={colors.light} />
      <Leaf y={6} size={28} fill={gold} />
      <Box y={22} w={28} h={4} r={2} fill={paper} />
      <Box y={30} w={16} h={3} r={1.5} fill={colors.light} />
    </Placed>
    <Bud colors={colors} x={25} y={18} turn={16} scale={0.7} />
  </>
);

export const ConeAndTube = ({ colors }) => (
  <>
    <Placed x={-17} turn={-6}>
      <Box y={-40} w={23} h={84} r={9} fill={colors.body} />
      <Box y={-44} w={26} h={14} r={4} fill={colors.deep} />
      <Box y={-10} w={23} h={32} fill={paper} />
      <Leaf y={10} size={14} fill={colors.deep} />
      <Shine x={-7} y={-26} h={12} />
    </Placed>
    <Cone colors={colors} x={11} y={3} turn={8} />
    <Cone colors={colors} x={27} y={8} turn={22} scale={0.95} />
  </>
);

export const ConePack = ({ colors }) => (
  <>
    <Cone colors={colors} x={-13} y={-2} turn={-7} scale={0.85} />
    <Cone colors={colors} y={-9} scale={0.85} />
    <Cone colors={colors} x={13} y={-4} turn={7} scale={0.85} />
    <Box y={-10} w={54} h={54} r={6} fill={colors.deep} />
    <Path d="M-27-12L0-4L27-12V0L0 8L-27 0Z" fill={colors.body} />
    <Leaf y={32} size={19} fill={gold} />
  </>
);

export const VapePen = ({ colors }) => (
  <>
    <Path
      d="M-14-8C-34-10-20-26-34-32M-26 6C-42 2-32-10-44-16"
      fill="none"
      stroke={colors.body}
      strokeWidth={3}
      strokeLinecap="round"
    />
    <Placed x={6} turn={18}>
      <Path d="M-10-28L-7-44Q0-48 7-44L10-28Z" fill={ink} />
      <Box y={-29} w={24} h={73} r={8} fill={colors.body} />
      <Box
        y={-22}
        w={12}
        h={20}
        r={5}
        fill={oil}
        stroke={colors.deep}
        strokeWidth={2}
      />
      <Leaf y={22} size={13} fill={paper} />
      <Box y={35} w={6} h={2.5} r={1} fill={paper} />
      <Shine x={-8.5} y={2} h={30} w={2} />
    </Placed>
  </>
);

export const Cartridge = ({ colors }) => (
  <>
    <Placed x={-14}>
      <Box y={-40} w={44} h={84} r={5} fill={colors.deep} />
      <Path
        d="M-22 14Q0 0 22 14V39Q22 44 17 44H-17Q-22 44-22 39Z"
        fill={colors.body}
      />
      <Leaf y={-8} size={22} fill={gold} />
      <Box y={26} w={22} h={4} r={2} fill={paper} />
    </Placed>
    <Placed x={24} y={2} turn={8}>
      <Path d="M-8-16L-5-34Q0-37 5-34L8-16Z" fill={paper} />
      <Box y={-14} w={16} h={42} fill={oil} />
      <Box y={-14} w={3} h={42} fill={paper} opacity={0.7} />
      <Box y={-18} w={17} h={5} r={1} fill={ink} />
      <Box y={26} w={17} h={10} r={2} fill={ink} />
      <Box y={36} w={9} h={6} r={1} fill={steel} />
    </Placed>
  </>
);
