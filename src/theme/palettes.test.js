import { palettes, toneColors } from './palettes';

const channels = hex =>
  hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

const luminance = rgb => {
  const [r, g, b] = rgb.map(c =>
    c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
};

const contrast = (ink, ground) => {
  const [low, high] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
};

const over = (top, bottom) =>
  bottom.map((c, i) => top[i] * top[3] + c * (1 - top[3]));

const TONES = ['primary', 'neutral', 'success', 'warning', 'error', 'info'];
const cross = (inks, grounds) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));

const TEXT_PAIRS = [
  ...cross(
    ['text', 'muted', 'primary', 'success', 'warning', 'error', 'info'],
    ['page', 'surface', 'tint'],
  ),
  ...cross(
    ['text', 'muted'],
    ['successTint', 'warningTint', 'errorTint', 'infoTint'],
  ),
  ...cross(
    ['onHeader', 'onHeaderMuted', 'highlight'],
    ['headerFrom', 'headerTo'],
  ),
  ...cross(['onPrimary'], ['primary', 'error']),
  ['onHighlight', 'highlight'],
];
const SHAPE_PAIRS = cross(['outline', 'star'], ['page', 'surface']);

const everyPalette = Object.entries(palettes).flatMap(([role, schemes]) =>
  Object.entries(schemes).map(([scheme, palette]) => [role, scheme, palette]),
);

describe.each(everyPalette)('the %s palette, %s', (_role, _scheme, palette) => {
  const pairsUnder = (least, pairs) =>
    pairs.filter(
      ([ink, ground]) =>
        contrast(channels(palette[ink]), channels(palette[ground])) < least,
    );

  test('has the same keys as the others', () => {
    expect(Object.keys(palette).sort()).toEqual(
      Object.keys(palettes.customer.light).sort(),
    );
  });

  test('text meets WCAG AA on every ground', () => {
    expect(pairsUnder(4.5, TEXT_PAIRS)).toEqual([]);
  });

  test('field outlines and stars meet WCAG AA for shapes', () => {
    expect(pairsUnder(3, SHAPE_PAIRS)).toEqual([]);
  });

  test.each(TONES)('a %s pill meets WCAG AA', tone => {
    const { ink, ground } = toneColors(palette, tone);
    expect(contrast(channels(ink), channels(ground))).toBeGreaterThanOrEqual(
      4.5,
    );
  });

  test("text on the header's translucent buttons meets WCAG AA", () => {
    const glass = over(channels(palette.glass), channels(palette.headerTo));
    expect(contrast(channels(palette.onHeader), glass)).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
