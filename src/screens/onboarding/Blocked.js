import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Notice, Screen } from '../../components';

const Blocked = ({ route }) => {
  const { t } = useTranslation();
  const { minimumAge } = route.params;
  return (
    <Screen
      header={
        <Header
          eyebrow={t('onboarding.blocked.eyebrow')}
          title={t('onboarding.blocked.title')}
        />
      }
    >
      <EmptyState
        icon="sprout-outline"
        title={t('onboarding.blocked.heading', { minimumAge })}
        message={t('onboarding.blocked.message', { minimumAge })}
      />
      <Notice
        icon="hand-heart-outline"
        title={t('onboarding.blocked.patientTitle')}
        message={t('onboarding.blocked.patientMessage')}
      />
    </Screen>
  );
};

export default Blocked;
