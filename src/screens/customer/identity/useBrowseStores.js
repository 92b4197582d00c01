import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Button props that end the paperwork and go to Home. */
export function useBrowseStores() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('identity.browse'),
    onPress() {
      navigation.popToTop();
      navigation.navigate('HomeTab');
    },
  };
}
