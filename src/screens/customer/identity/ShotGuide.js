import { useTranslation } from 'react-i18next';
import { Card, PrivatePhoto, Text } from '../../../components';
import Points from './Points';
import ShotFrame from './ShotFrame';

/** What to aim for, and once there is a `photo`, what to check in it. */
const ShotGuide = ({ side, photo }) => {
  const { t } = useTranslation();
  const shot = t(`identity.shots.${side}`, { returnObjects: true });
  return (
    <>
      {photo ? (
        <PrivatePhoto uri={photo.uri} label={shot.title} height={224} />
      ) : (
        <ShotFrame side={side} />
      )}
      <Card>
        <Text variant="heading">{photo ? shot.question : shot.lead}</Text>
        <Points lines={shot.tips} />
      </Card>
      <Points quiet icon="lock-outline" lines={[t('identity.id.privacy')]} />
    </>
  );
};

export default ShotGuide;
