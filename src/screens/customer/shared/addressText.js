/** The address on one line, with its unit after the street. */
export const addressLine = ({ line, unit }) =>
  unit ? line.replace(/,|$/, end => `, ${unit}${end}`) : line;
