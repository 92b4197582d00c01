import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../../components';

/**
 * Asks before unsent work is lost, however the screen is left. Returns the
 * header's Back: `onCancel` after the same question, or else the usual one.
 */
export function useLeaving(hasUnsentWork, onCancel) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayLeave = async () =>
    !hasUnsentWork ||
    confirm({
      ...t('identity.leave', { returnObjects: true }),
      destructive: true,
    });

  usePreventRemove(hasUnsentWork, async ({ data }) => {
    if (await mayLeave()) {
      navigation.dispatch(data.action);
    }
  });
  return onCancel ? async () => (await mayLeave()) && onCancel() : undefined;
}
