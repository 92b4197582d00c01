const HUES = {
  indica: [262, 282, 238, 318],
  sativa: [22, 38, 6, 346],
  hybrid: [148, 96, 170, 124],
  none: [196, 212, 178, 32],
};

const hsl = (hue, saturation, lightness) =>
  `hsl(${hue % 360}, ${saturation}%, ${lightness}%)`;

/** The same name always gives the same number. */
export const seedOf = name =>
  [...name].reduce(
    (seed, letter) => (seed * 31 + letter.codePointAt(0)) % 1000003,
    7,
  );

/** Indica is violet, sativa warm, hybrid green and the rest blue; the seed picks the shade. */
export const colorwayOf = (strainType, seed, isDark) => {
  const hues = HUES[strainType] ?? HUES.none;
  const hue = hues[seed % hues.length];
  const isWarm = hue < 60 || hue > 330;
  return {
    ground: isDark ? hsl(hue, 26, 17) : hsl(hue, isWarm ? 85 : 50, 92),
    halo: isDark ? hsl(hue, 28, 25) : hsl(hue, isWarm ? 85 : 50, 85),
    shadow: isDark ? hsl(hue, 30, 10) : hsl(hue, 35, 72),
    deep: hsl(hue, 48, isDark ? 33 : 25),
    body: isWarm ? hsl(hue, 78, 56) : hsl(hue, 42, 47),
    light: hsl(hue, 66, 74),
    // Indica buds run purple in their shadows.
    budDark: strainType === 'indica' ? hsl(hue, 32, 29) : hsl(135, 42, 23),
    budMid: hsl(strainType === 'sativa' ? 88 : 112, 36, 39),
    budLight: hsl(84, 48, 60),
  };
};

export const MATERIALS = {
  paper: '#FFFAEE',
  kraft: '#E9D2A6',
  gold: '#E8B04A',
  oil: '#F2A92B',
  steel: '#C9D0D4',
  ink: '#2B3033',
  cocoa: '#5A3423',
  milkCocoa: '#7A4A32',
  pistil: '#F08A2C',
  white: '#FFFFFF',
};
