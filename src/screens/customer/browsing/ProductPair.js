import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import ProductCard from '../shared/ProductCard';

/** List rows `{ key, left, right }`, two products to a row. */
export const inPairs = products =>
  Array.from({ length: Math.ceil(products.length / 2) }, (_, row) => ({
    key: products[2 * row].id,
    left: products[2 * row],
    right: products[2 * row + 1],
  }));

const ProductPair = ({
  left,
  right,
  isPatient,
  boughtKeys,
  readOnly,
  showStore,
}) => (
  <View style={styles.pair}>
    {[left, right].map(product =>
      product ? (
        <ProductCard
          key={product.id}
          product={product}
          canAdd={!readOnly && (isPatient || !product.medicalOnly)}
          isBoughtBefore={boughtKeys?.includes(product.productKey)}
          showStore={showStore}
          style={styles.half}
        />
      ) : (
        <View key="gap" style={styles.half} />
      ),
    )}
  </View>
);

export default memo(ProductPair);

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1, minWidth: 0 },
});
