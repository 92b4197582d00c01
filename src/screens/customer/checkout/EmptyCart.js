import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';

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
        onPress: () =>
          navigation.navigate('HomeTab', { screen: 'Home', pop: true }),
      }}
    />
  );
};

export default EmptyCart;
