/** The seven categories, in menu order. Their names are `common.category.*`. */
export const CATEGORY_ICONS = {
  flower: 'cannabis',
  preroll: 'cigar',
  edible: 'candy-outline',
  vape: 'weather-windy',
  topical: 'lotion-outline',
  beverage: 'bottle-soda-classic-outline',
  cbd: 'eyedropper',
};
