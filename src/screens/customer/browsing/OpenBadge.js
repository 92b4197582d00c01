import { useTranslation } from 'react-i18next';
import { openState } from '../../../../rules/openState.js';
import { Pill } from '../../../components';

const OpenBadge = ({ store, now }) => {
  const { t } = useTranslation();
  const { kind, isOpen, time, day, minutes } = openState(store.schedule, now);
  const openTone = kind === 'closes_soon' ? 'warning' : 'success';
  return (
    <Pill
      tone={isOpen ? openTone : 'neutral'}
      icon={isOpen ? 'clock-outline' : 'weather-night'}
      label={t(`browsing.open.${kind}`, { time, day, minutes })}
    />
  );
};

export default OpenBadge;
