import { useTranslation } from 'react-i18next';
import { openSettings } from '../services/camera';
import Notice from './Notice';

/** Explains a `problem` from useCamera, and draws nothing without one. */
const CameraNotice = ({ problem }) => {
  const { t } = useTranslation();
  const settings = {
    label: t('device.camera.settings'),
    onPress: openSettings,
  };
  return problem ? (
    <Notice
      tone="error"
      icon="camera-off-outline"
      title={t(`device.camera.${problem}.title`)}
      message={t(`device.camera.${problem}.message`)}
      action={problem === 'denied' ? settings : undefined}
    />
  ) : null;
};

export default CameraNotice;
