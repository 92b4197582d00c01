import { inPairs } from '../ProductPair';

/** One flat list: each section's heading, then its products in pairs. */
export const menuRows = sections =>
  sections.flatMap(({ category, products }) => [
    { key: category, category, count: products.length },
    ...inPairs(products),
  ]);
