import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  Header,
  KeyValue,
  Notice,
  Pill,
  QueryState,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useFeeds } from '../../../hooks/dispatch';

const LOOKS = {
  failing: { tone: 'error', icon: 'alert-circle-outline' },
  stale: { tone: 'warning', icon: 'clock-alert-outline' },
  waiting: { tone: 'info', icon: 'timer-sand' },
  ok: { tone: 'success', icon: 'check' },
  none: { tone: 'neutral', icon: 'file-import-outline' },
};

const FeedCard = ({ feed }) => {
  const { t } = useTranslation();
  const say = (key, values) => t(`reviewer.dispatch.feeds.${key}`, values);
  return (
    <Card>
      <Text variant="heading">{feed.dispensaryName}</Text>
      <Row spread wrap>
        <Pill label={say(`status.${feed.status}`)} {...LOOKS[feed.status]} />
        <Text variant="caption" color="muted">
          {feed.licenseNumber}
        </Text>
      </Row>
      {feed.status !== 'none' && (
        <KeyValue
          label={say('lastSuccess')}
          value={feed.lastSuccessLabel ?? say('never')}
        />
      )}
      {Boolean(feed.lastError) && (
        <Notice
          tone={feed.status === 'failing' ? 'error' : 'neutral'}
          title={say('lastError', { when: feed.lastErrorLabel })}
          message={feed.lastError}
        />
      )}
      {feed.rejectedRows > 0 && (
        <Notice
          tone="warning"
          title={say('rejected', { count: feed.rejectedRows })}
          message={feed.firstRejection}
        />
      )}
    </Card>
  );
};

const renderItem = ({ item }) => <FeedCard feed={item} />;

const Feeds = () => {
  const { t } = useTranslation();
  const feeds = useFeeds();
  return (
    <Screen
      header={
        <Header
          eyebrow={t('reviewer.dispatch.feeds.eyebrow')}
          title={t('reviewer.dispatch.feeds.title')}
        />
      }
      onRefresh={feeds.refetch}
      list={{
        data: feeds.data?.items,
        keyExtractor: feed => feed.dispensaryId,
        renderItem,
        ListEmptyComponent: (
          <QueryState query={feeds}>
            <EmptyState
              icon="cloud-sync-outline"
              title={t('reviewer.dispatch.feeds.empty')}
              message={t('reviewer.dispatch.feeds.emptyHint')}
            />
          </QueryState>
        ),
      }}
    />
  );
};

export default Feeds;
