import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Header,
  Pill,
  QueryState,
  Row,
  Screen,
} from '../../../components';
import JobCard from '../../../components/orders/JobCard';
import { useBoard } from '../../../hooks/dispatch';
import { FLAG_LOOKS } from './flagLooks';

const Dispatch = ({ navigation }) => {
  const { t } = useTranslation();
  const board = useBoard();
  const count = board.data?.total;

  const renderItem = ({ item: order }) => (
    <JobCard
      order={order}
      when={t('driver.slot', order.slot)}
      note={order.driverName ?? t('reviewer.dispatch.noDriver')}
      onPress={() =>
        navigation.navigate('DispatchOrder', { reservationId: order.id })
      }
    >
      {order.flags.length > 0 && (
        <Row wrap>
          {order.flags.map(flag => (
            <Pill
              key={flag}
              label={t(`reviewer.dispatch.flags.${flag}.title`)}
              {...FLAG_LOOKS[flag]}
            />
          ))}
        </Row>
      )}
    </JobCard>
  );

  return (
    <Screen
      header={
        <Header
          eyebrow={t('reviewer.dispatch.eyebrow')}
          title={
            count
              ? t('reviewer.dispatch.orders', { count })
              : t('reviewer.dispatch.title')
          }
        />
      }
      onRefresh={board.refetch}
      list={{
        data: board.data?.items,
        renderItem,
        onEndReached: board.loadMore,
        ListEmptyComponent: (
          <QueryState query={board}>
            <EmptyState
              icon="clipboard-check-outline"
              title={t('reviewer.dispatch.empty')}
              message={t('reviewer.dispatch.emptyHint')}
            />
          </QueryState>
        ),
      }}
    />
  );
};

export default Dispatch;
