import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryState, Screen } from '../../components';
import OutboxNotices from './OutboxNotices';

/** Stands in for a job that is still loading, or has left this driver's list. */
const JobMissing = ({ query, jobId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('driver.job.untitled')} />}>
      <OutboxNotices jobId={jobId} />
      <QueryState query={query}>
        <EmptyState
          icon="account-switch-outline"
          title={t('driver.job.gone')}
          message={t('driver.job.goneHint')}
          action={{
            label: t('driver.job.toJobs'),
            onPress: () => navigation.popToTop(),
          }}
        />
      </QueryState>
    </Screen>
  );
};

export default JobMissing;
