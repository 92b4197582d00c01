import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, radius, usePalette } from '../theme';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

const KINDS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  secondary: { ground: 'tint', ink: 'primary' },
  quiet: { ink: 'muted' },
  glass: { ground: 'glass', ink: 'onHeader' },
};

const IconButton = ({
  icon,
  label,
  kind = 'secondary',
  count,
  style,
  ...props
}) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { ground, ink } = KINDS[kind];
  return (
    <Touchable
      label={count ? t('common.withCount', { label, count }) : label}
      style={[styles.button, { backgroundColor: palette[ground] }, style]}
      {...props}
    >
      <Icon name={icon} color={ink} />
      <CountBadge count={count} />
    </Touchable>
  );
};

export default IconButton;

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
