import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useCartCount } from '../../../../hooks/cart';
import { showCart } from '../../shared/tabs';

const CartFooter = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="shopping-outline"
      label={t('browsing.store.viewCart', { count: useCartCount() })}
      onPress={() => showCart(navigation)}
    />
  );
};

export default CartFooter;
