import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, PrivatePhoto, Row, Text } from '../../../components';
import { space } from '../../../theme';
import DetailsCard from './DetailsCard';

const IdSummary = ({ photos, details, disabled, onRetake, onDetails }) => {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        {Object.entries(photos).map(([side, { uri }]) => (
          <Row key={side} gap={space.md}>
            <PrivatePhoto
              uri={uri}
              label={t(`identity.shots.${side}.title`)}
              height={80}
              style={styles.thumbnail}
            />
            <View style={styles.words}>
              <Text variant="strong">{t(`identity.shots.${side}.title`)}</Text>
              <Button
                small
                kind="secondary"
                icon="camera-retake-outline"
                label={t('identity.shots.retake')}
                aria-label={t(`identity.shots.${side}.retake`)}
                disabled={disabled}
                onPress={() => onRetake(side)}
              />
            </View>
          </Row>
        ))}
      </Card>
      <DetailsCard details={details} disabled={disabled} onSave={onDetails} />
    </>
  );
};

export default IdSummary;

const styles = StyleSheet.create({
  thumbnail: { width: 116 },
  words: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
