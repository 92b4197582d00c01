const SAMPLE_EVERY = 3;
const STRONG_EDGE = 400;

/**
 * How far a grayscale picture's strong edges lean from level or upright, in whole degrees
 * clockwise. A barcode has far more such edges than anything else on a card.
 */
export function tiltOf({ data, info: { width, height } }) {
  // The Scharr kernel: it favors no direction, which matters at a few degrees.
  const slope = (at, along, across) => {
    const step = side => data[at + side + along] - data[at + side - along];
    return 3 * step(-across) + 10 * step(0) + 3 * step(across);
  };
  let [sines, cosines] = [0, 0];
  for (let y = 1; y < height - 1; y += SAMPLE_EVERY) {
    for (let x = 1; x < width - 1; x += SAMPLE_EVERY) {
      const dx = slope(y * width + x, 1, width);
      const dy = slope(y * width + x, width, 1);
      const strength = Math.hypot(dx, dy);
      if (strength > STRONG_EDGE) {
        // Four times the angle is the same for edges a quarter turn apart.
        const angle = 4 * Math.atan2(dy, dx);
        sines += strength * Math.sin(angle);
        cosines += strength * Math.cos(angle);
      }
    }
  }
  return Math.round((Math.atan2(sines, cosines) / 4) * (180 / Math.PI));
}
