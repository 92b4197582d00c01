// Outlines are worked out once, so that a picture is a handful of ready paths.

const point = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A pointed leaflet that grows from (x, y), `degrees` clockwise from upright. */
const leaflet = (x, y, degrees, length, width) => {
  const sin = Math.sin((degrees * Math.PI) / 180);
  const cos = Math.cos((degrees * Math.PI) / 180);
  const at = (along, across) =>
    point(x + along * sin + across * cos, y - along * cos + across * sin);
  return `M${at(0, 0)}Q${at(length / 2, -width)} ${at(length, 0)}Q${at(length / 2, width)} ${at(0, 0)}Z`;
};

const dot = (x, y, r) =>
  `M${point(x - r, y)}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0Z`;

const FINGERS = [
  [0, 100],
  [-36, 86],
  [36, 86],
  [-72, 64],
  [72, 64],
  [-110, 38],
  [110, 38],
];

/** A seven-fingered leaf, 100 tall, with its base at the origin. */
export const LEAF =
  FINGERS.map(([degrees, length]) =>
    leaflet(0, 0, degrees, length, length * 0.22),
  ).join('') + leaflet(0, -6, 180, 34, 4);

// Steps of the golden ratio scatter points evenly, and the same way every time.
const scatter = (count, offset, draw) =>
  Array.from({ length: count }, (_, index) => {
    const height = (index + 0.5) / count;
    const side = 2 * (((index + offset) * 0.618034) % 1) - 1;
    const halfWidth = 22 * Math.sin(Math.PI * (0.1 + 0.76 * height ** 1.35));
    return draw(side * halfWidth, -30 + height * 62, side, index);
  }).join('');

/** The layers of a bud, about 56 by 80, around the origin. */
export const BUD = {
  mass:
    scatter(46, 0, (x, y) => dot(x, y, 7.5)) +
    scatter(26, 3, (x, y, side) => leaflet(x, y, side * 85, 17, 7)),
  calyxes: scatter(34, 1, (x, y, side) => leaflet(x, y + 5, side * 60, 14, 8)),
  tips: scatter(19, 7, (x, y, side) =>
    leaflet(x * 0.9 - 1, y + 1, side * 55, 10, 5),
  ),
  pistils: scatter(
    15,
    4,
    (x, y, side, index) =>
      `M${point(x, y)}${index % 2 ? 'q1-4 5-4' : 'q-4 0-4-5'}`,
  ),
  frost: scatter(37, 9, (x, y, side, index) => dot(x, y - (index % 4), 0.7)),
};

export const SUGAR = scatter(14, 2, (x, y) => dot(x * 0.42, y * 0.3, 0.7));
