import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../../rules/calendar.js';
import { canChangeSlot } from '../../../../rules/statusMoves.js';
import { Button, IconButton, ListRow, Text, toast } from '../../../components';
import { useOnline } from '../../../hooks/connection';
import { callPhone } from '../../../services/sharing';
import { addressLine } from '../shared/addressText';

/** When, where to and from which store. */
const DeliveryDetails = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const { slot, address, store } = order;

  const call = async () => {
    if (!(await callPhone(store.phone))) {
      toast.info(t('orders.detail.dial', { phone: store.phone }));
    }
  };

  return (
    <>
      <ListRow
        icon="clock-outline"
        title={slot.timeLabel}
        subtitle={formatDate(slot.date)}
        trailing={
          canChangeSlot(order.status) ? (
            <Button
              small
              kind="secondary"
              label={t('orders.move.action')}
              disabled={!isOnline}
              onPress={() =>
                navigation.navigate('Reschedule', { reservationId: order.id })
              }
            />
          ) : null
        }
      />
      {address && (
        <ListRow
          icon="map-marker-outline"
          title={addressLine(address)}
          subtitle={address.instructions}
        />
      )}
      <ListRow
        icon="storefront-outline"
        title={store.name}
        subtitle={store.address}
        trailing={
          store.phone ? (
            <IconButton
              icon="phone-outline"
              label={t('orders.detail.call', { name: store.name })}
              onPress={call}
            />
          ) : null
        }
      >
        <Text variant="caption" color="muted">
          {t('orders.receipt.license', { licenseNumber: store.licenseNumber })}
        </Text>
      </ListRow>
    </>
  );
};

export default DeliveryDetails;
