import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import { TONE_ICONS } from '../Notice';

const Toast = ({ message: { message, description, tone = 'info' } }) => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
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
  <FlashMessage position="top" MessageComponent={Toast} />
);

export default ToastHost;

const styles = StyleSheet.create({ toast: { marginHorizontal: space.md } });
