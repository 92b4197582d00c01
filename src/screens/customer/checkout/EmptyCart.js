import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { showStores } from '../shared/tabs';

const EmptyCart = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="shopping-outline"
      title={t('checkout.cart.emptyTitle')}
      message={t('checkout.cart.emptyMessage')}
      action={{
        label: t('checkout.cart.browse'),
        onPress: () => showStores(navigation),
      }}
    />
  );
};

export default EmptyCart;
