import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Text from '../Text';
import {
  currentDialog,
  dismissDialogs,
  settleDialog,
  watchDialogs,
} from './dialogs';
import Sheet from './Sheet';

const Dialog = ({ dialog }) => {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState(null);
  const answerWith = value => () => setAnswer({ value });

  const buttons = !dialog.options && (
    <>
      <Button
        kind={dialog.destructive ? 'danger' : 'primary'}
        label={dialog.confirmLabel}
        onPress={answerWith(true)}
      />
      <Button
        kind="quiet"
        label={dialog.cancelLabel ?? t('common.cancel')}
        onPress={answerWith(false)}
      />
    </>
  );

  // The answer waits for the sheet to leave, since iOS presents one modal at a time.
  return (
    <Sheet
      visible={!answer}
      title={dialog.title}
      footer={buttons}
      onClose={() => settleDialog(dialog, answer?.value)}
    >
      {Boolean(dialog.message) && <Text color="muted">{dialog.message}</Text>}
      {dialog.options?.map(({ value, label, description, ...row }) => (
        <ListRow
          key={String(value)}
          title={label}
          subtitle={description}
          trailing={
            value === dialog.value ? (
              <Icon name="check-circle" color="primary" />
            ) : undefined
          }
          onPress={answerWith(value)}
          {...row}
        />
      ))}
    </Sheet>
  );
};

/** Draws `confirm` and `choose`, one at a time. Unmounting dismisses what is left. */
const DialogHost = () => {
  const dialog = useSyncExternalStore(watchDialogs, currentDialog);
  useEffect(() => dismissDialogs, []);
  return dialog ? <Dialog key={dialog.id} dialog={dialog} /> : null;
};

export default DialogHost;
