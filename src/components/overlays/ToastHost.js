import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import { TONE_ICONS } from '../Notice';

const Toast = ({ message: toast }) => {
  const { message, description, tone = 'info' } = toast;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  // The library's own timer starts after its animation, so it can outlive the host.
  useEffect(() => {
    const timer = setTimeout(hideMessage, toast.duration);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="alert" style={[styles.toast, { marginTop: top + space.sm }]}>
      <ListRow
        icon={TONE_ICONS[tone]}
        tone={tone}
        title={message}
        subtitle={description}
        trailing={
          <IconButton
            kind="quiet"
            icon="close"
            label={t('common.dismiss')}
            onPress={() => hideMessage()}
          />
        }
      />
    </View>
  );
};

const ToastHost = () => (
  <FlashMessage position="top" autoHide={false} MessageComponent={Toast} />
);

export default ToastHost;

const styles = StyleSheet.create({ toast: { marginHorizontal: space.md } });
