import { useTranslation } from 'react-i18next';
import { Button, Meter, Text } from '../../../components';

/** Sends an `upload` from hooks/documents, shows how far it is, and retries it. */
const SendButton = ({ upload, onPress }) => {
  const { t } = useTranslation();
  const percent = Math.floor(upload.progress * 100);
  const status = t(`identity.upload.${percent < 100 ? 'sending' : 'reading'}`, {
    percent,
  });
  return (
    <>
      {upload.isPending && (
        <>
          <Text variant="label" color="muted" center>
            {status}
          </Text>
          <Meter label={status} value={percent} max={100} />
        </>
      )}
      <Button
        label={t(upload.isUnanswered ? 'common.retry' : 'identity.upload.send')}
        busy={upload.isPending}
        onPress={onPress}
      />
    </>
  );
};

export default SendButton;
