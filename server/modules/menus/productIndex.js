// Finds products by the starts of their words. Every list is kept in the order results are shown,
// so a search stops when its page is full, however many products match.
import { foldText } from '../../../rules/searchText.js';

const PREFIX_LENGTH = 4;

const byPosition = (a, b) => (a.position < b.position ? -1 : 1);
const categoryList = category => `#${category}`;
const keyList = productKey => `=${productKey}`;

function listsFor({ product, words }) {
  const names = new Set([
    '',
    categoryList(product.category),
    keyList(product.productKey),
  ]);
  for (const word of words.split(' ')) {
    for (let end = 1; end <= Math.min(word.length, PREFIX_LENGTH); end += 1) {
      names.add(word.slice(0, end));
    }
  }
  return names;
}

function firstAfter(listings, position) {
  let [low, high] = [0, listings.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] =
      listings[middle].position > position ? [low, middle] : [middle + 1, high];
  }
  return low;
}

export function createProductIndex() {
  const listingOf = new Map();
  const lists = new Map();
  // Reading one menu should not pay for indexing it, so products wait here for the first search.
  const waiting = new Set();
  const untidy = new Set();

  function indexWaiting() {
    for (const product of waiting) {
      const { name, brand, category, form, strainType, id } = product;
      const foldedName = foldText(name);
      const rest = foldText(
        [brand, category, form, strainType === 'none' ? '' : strainType].join(
          ' ',
        ),
      );
      const listing = {
        product,
        words: ['', foldedName, rest].join(' '),
        position: [foldedName, id].join(' '),
      };
      listingOf.set(product, listing);
      for (const listName of listsFor(listing)) {
        if (!lists.has(listName)) {
          lists.set(listName, []);
        }
        lists.get(listName).push(listing);
        untidy.add(listName);
      }
    }
    waiting.clear();
  }

  function tidyList(name) {
    indexWaiting();
    if (untidy.delete(name)) {
      lists.set(
        name,
        lists
          .get(name)
          .filter(({ product }) => listingOf.has(product))
          .sort(byPosition),
      );
    }
    return lists.get(name) ?? [];
  }

  return {
    add: product => waiting.add(product),

    remove(product) {
      waiting.delete(product);
      const listing = listingOf.get(product);
      if (listing) {
        listingOf.delete(product);
        listsFor(listing).forEach(name => untidy.add(name));
      }
    },

    withKey: productKey =>
      tidyList(keyList(productKey)).map(listing => listing.product),

    /** Up to `limit` listings `{product, position}` that follow `after` and pass `accepts`. */
    search({ text, category, after = '', accepts, limit }) {
      const terms = foldText(text).split(' ').filter(Boolean);
      const names = [
        category ? categoryList(category) : '',
        ...terms.map(term => term.slice(0, PREFIX_LENGTH)),
      ];
      const shortest = names
        .map(tidyList)
        .reduce((a, b) => (b.length < a.length ? b : a));
      const starts = terms.map(term => ` ${term}`);
      const matches = [];
      for (
        let at = firstAfter(shortest, after);
        at < shortest.length && matches.length < limit;
        at += 1
      ) {
        const listing = shortest[at];
        if (
          starts.every(start => listing.words.includes(start)) &&
          accepts(listing.product)
        ) {
          matches.push(listing);
        }
      }
      return matches;
    },
  };
}
