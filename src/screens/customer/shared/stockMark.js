import i18next from '../../../i18n';

export const FEW_LEFT = 5;

/** A product's stock, as Pill props. */
export function stockMark({ stock: count }) {
  if (count === 0) {
    return { tone: 'neutral', label: i18next.t('browsing.stock.soldOut') };
  }
  return count <= FEW_LEFT
    ? { tone: 'warning', label: i18next.t('browsing.stock.few', { count }) }
    : { tone: 'success', label: i18next.t('browsing.stock.plenty', { count }) };
}
