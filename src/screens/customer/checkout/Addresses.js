import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  ListRow,
  Pill,
  QueryState,
  Row,
  Screen,
} from '../../../components';
import { useAddresses } from '../../../hooks/addresses';
import { useOnline } from '../../../hooks/connection';
import { space } from '../../../theme';
import { addressLine } from '../shared/addressText';

const Addresses = ({ navigation }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const addresses = useAddresses();

  const renderItem = ({ item }) => (
    <ListRow
      icon="map-marker-outline"
      title={item.label}
      subtitle={addressLine(item)}
      onPress={() => navigation.navigate('AddressForm', { addressId: item.id })}
    >
      {(item.isDefault || item.unchecked) && (
        <Row wrap style={styles.pills}>
          {item.isDefault && <Pill label={t('checkout.address.default')} />}
          {item.unchecked && (
            <Pill tone="warning" label={t('checkout.address.unchecked')} />
          )}
        </Row>
      )}
    </ListRow>
  );

  return (
    <Screen
      header={
        <Header
          eyebrow={t('checkout.address.listEyebrow')}
          title={t('checkout.address.listTitle')}
        />
      }
      onRefresh={addresses.refetch}
      list={{
        data: addresses.data,
        renderItem,
        ListEmptyComponent: (
          <QueryState query={addresses} rows={2}>
            <EmptyState
              icon="map-marker-outline"
              title={t('checkout.address.none')}
              message={t('checkout.address.noneHint')}
            />
          </QueryState>
        ),
      }}
      footer={
        <Button
          icon="plus"
          label={t('checkout.address.add')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('AddressForm')}
        />
      }
    />
  );
};

export default Addresses;

const styles = StyleSheet.create({ pills: { marginTop: space.xs } });
