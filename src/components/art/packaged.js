import { Circle, Path } from 'react-native-svg';
import { MATERIALS } from './colorways';
import { Box, Gummy, Leaf, Placed, Shine } from './parts';

// Each drawing fits 100 by 100 around the origin and stands on y = 44.
const { cocoa, gold, ink, milkCocoa, oil, paper, steel } = MATERIALS;

export const GummyPouch = ({ colors }) => (
  <>
    <Placed x={-10} turn={-5}>
      <Path
        d="M-30-42H30L27 38Q27 44 21 44H-21Q-27 44-27 38Z"
        fill={colors.body}
      />
      <Box y={-42} w={60} h={10} r={2} fill={colors.deep} />
      <Circle cy={0} r={18} fill={paper} />
      <Leaf y={7} size={20} fill={colors.deep} />
      <Box x={-4} y={26} w={26} h={4} r={2} fill={paper} />
    </Placed>
    <Gummy x={32} y={12} turn={22} scale={0.8} fill={oil} />
    <Gummy x={27} y={33} turn={-8} scale={0.9} fill={colors.deep} />
  </>
);

export const GummyStack = ({ colors }) => (
  <>
    <Leaf x={14} y={0} turn={32} size={44} fill={colors.budMid} />
    <Gummy x={-19} y={27} turn={-5} scale={1.4} fill={colors.body} />
    <Gummy x={19} y={27} turn={7} scale={1.4} fill={colors.deep} />
    <Gummy x={-3} y={-7} turn={-14} scale={1.4} fill={oil} />
  </>
);

const SQUARES =
  'M-21-40h19v15h-19ZM2-40h19v15H2ZM-21-21h19v15h-19ZM2-21h19v15H2Z';

export const Chocolate = ({ colors }) => (
  <Placed turn={12} scale={0.96}>
    <Box y={-44} w={50} h={60} r={4} fill={cocoa} />
    <Path d={SQUARES} fill={milkCocoa} />
    <Path d="M-27-6L-15-13L-3-7L12-16L27-10V4H-27Z" fill={gold} />
    <Box y={-2} w={54} h={46} r={3} fill={colors.body} />
    <Leaf y={28} size={22} fill={paper} />
  </Placed>
);

export const Can = ({ colors }) => (
  <>
    <Circle cx={26} cy={28} r={14} fill={paper} stroke={oil} strokeWidth={4} />
    <Path d="M26 18V38M17 23L35 33M35 23L17 33" stroke={gold} strokeWidth={2} />
    <Placed x={-6}>
      <Box y={-44} w={36} h={88} r={4} fill={steel} />
      <Box y={-39} w={44} h={79} r={7} fill={colors.body} />
      <Path
        d="M-22 12Q-11 2 0 12T22 12V33Q22 40 15 40H-15Q-22 40-22 33Z"
        fill={colors.deep}
      />
      <Leaf y={-7} size={21} fill={paper} />
      <Shine x={-17} y={-30} h={58} />
    </Placed>
    <Circle cx={27} cy={-12} r={4} fill={colors.light} />
    <Circle cx={33} cy={-27} r={2.5} fill={colors.body} />
  </>
);

export const Bottle = ({ colors }) => (
  <>
    <Path
      d="M-6-42H6L8-22Q18-12 18 0V38Q18 44 12 44H-12Q-18 44-18 38V0Q-18-12-8-22Z"
      fill={colors.body}
    />
    <Box y={-47} w={15} h={7} r={2} fill={gold} />
    <Box y={2} w={36} h={30} fill={paper} />
    <Leaf y={23} size={17} fill={colors.deep} />
    <Shine x={-2} y={-36} h={24} />
    <Circle cx={27} cy={-14} r={4.5} fill={colors.light} />
    <Circle cx={-26} cy={-24} r={3} fill={colors.body} />
  </>
);

export const BalmJar = ({ colors }) => (
  <>
    <Leaf x={12} y={-2} turn={28} size={42} fill={colors.budMid} />
    <Path
      d="M-28 2C-28-12-12-10-8-26C4-20 2-14 14-11Q28-8 28 2Z"
      fill={paper}
    />
    <Box y={0} w={62} h={9} r={2} fill={gold} />
    <Box y={7} w={72} h={37} r={10} fill={colors.deep} />
    <Leaf y={32} size={18} fill={paper} />
    <Shine x={-29} y={14} h={22} />
  </>
);

export const LotionTube = ({ colors }) => (
  <>
    <Leaf x={-10} y={32} turn={-48} size={42} fill={colors.budMid} />
    <Placed x={6} turn={6}>
      <Path d="M-23-42H23L15 28H-15Z" fill={paper} />
      <Path d="M-18 2H18L15 28H-15Z" fill={colors.body} />
      <Box y={-44} w={47} h={6} r={1.5} fill={colors.body} />
      <Box y={28} w={28} h={16} r={3} fill={colors.deep} />
      <Leaf y={-11} size={19} fill={colors.deep} />
    </Placed>
  </>
);

export const Dropper = ({ colors }) => (
  <>
    <Leaf x={-14} y={34} turn={-46} size={40} fill={colors.budMid} />
    <Box y={-46} w={12} h={26} r={6} fill={ink} />
    <Box y={-26} w={21} h={15} r={2} fill={gold} />
    <Box y={-12} w={40} h={56} r={10} fill={colors.deep} />
    <Box y={4} w={40} h={29} fill={paper} />
    <Leaf y={24} size={16} fill={colors.body} />
    <Path d="M33 4Q42 18 41 23A8 8 0 0 1 25 23Q24 18 33 4Z" fill={oil} />
  </>
);

export const Capsules = ({ colors }) => (
  <>
    <Placed x={-10}>
      <Box y={-26} w={52} h={70} r={11} fill={colors.body} />
      <Box y={-40} w={42} h={16} r={4} fill={colors.deep} />
      <Box y={-8} w={52} h={38} fill={paper} />
      <Leaf y={18} size={20} fill={colors.deep} />
    </Placed>
    <Placed x={30} y={30} turn={35}>
      <Box y={-14} w={12} h={28} r={6} fill={oil} />
      <Shine x={-2} y={-9} h={12} />
    </Placed>
  </>
);
