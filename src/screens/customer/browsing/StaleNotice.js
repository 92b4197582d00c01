import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';

const StaleNotice = () => {
  const { t } = useTranslation();
  return (
    <Pill
      tone="warning"
      icon="clock-alert-outline"
      label={t('browsing.store.stale')}
    />
  );
};

export default StaleNotice;
