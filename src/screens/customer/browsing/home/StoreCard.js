import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Divider,
  Icon,
  Pill,
  Row,
  Text,
  Touchable,
} from '../../../../components';
import { space } from '../../../../theme';
import DeliveryLine from '../DeliveryLine';
import OpenBadge from '../OpenBadge';
import StoreArt from '../StoreArt';
import { deliveryOf, licenseAndDistance } from '../storeText';

const StoreCard = ({ store, now, lacksCard, onSeeOthers }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const delivery = deliveryOf(store, now);
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Store', { dispensaryId: store.id })}
        style={styles.body}
      >
        <Row gap={space.md}>
          <StoreArt store={store} size={76} />
          <View style={styles.words}>
            <Text variant="heading" numberOfLines={2}>
              {store.name}
            </Text>
            <Text variant="caption" color="muted">
              {licenseAndDistance(store)}
            </Text>
            <Row wrap gap={space.xs} style={styles.marks}>
              <OpenBadge store={store} now={now} />
              {lacksCard && store.licenseType === 'medical' && (
                <Pill tone="info" label={t('browsing.patientsOnly')} />
              )}
            </Row>
          </View>
        </Row>
        <Divider />
        <Row>
          <DeliveryLine delivery={delivery} style={styles.words} />
          <Icon name="chevron-right" size={18} color="outline" />
        </Row>
      </Touchable>
      {delivery.isOutside && (
        <Button
          kind="secondary"
          small
          label={t('browsing.delivery.seeOthers')}
          onPress={onSeeOthers}
          style={styles.others}
        />
      )}
    </Card>
  );
};

export default StoreCard;

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { padding: space.md, gap: 10 },
  words: { flex: 1 },
  marks: { marginTop: 6 },
  others: { margin: space.md, marginTop: 0 },
});
