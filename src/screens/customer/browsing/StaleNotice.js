import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

const StaleNotice = () => {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      message={t('browsing.store.stale')}
    />
  );
};

export default StaleNotice;
