import { CATEGORIES } from '../../../../../rules/vocabulary.js';
import { inPairs } from '../ProductPair';

/**
 * `[{ category, products }]` in menu order. Stock plays no part in the order,
 * so a stock update moves nothing under the customer's thumb.
 */
export function menuSections(products) {
  const named = products
    .map(product => ({ product, name: product.name.toLowerCase() }))
    .sort((a, b) => (a.name > b.name) - (a.name < b.name));
  return CATEGORIES.map(category => ({
    category,
    products: named
      .filter(({ product }) => product.category === category)
      .map(({ product }) => product),
  })).filter(section => section.products.length > 0);
}

/** One flat list: each section's heading, then its products in pairs. */
export const menuRows = sections =>
  sections.flatMap(({ category, products }) => [
    { key: category, category, count: products.length },
    ...inPairs(products),
  ]);
