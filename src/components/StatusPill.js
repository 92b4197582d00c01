import { useTranslation } from 'react-i18next';
import Pill from './Pill';

export const STATUS_LOOKS = {
  requested: { tone: 'warning', icon: 'clock-outline' },
  confirmed: { tone: 'info', icon: 'check' },
  picked_up: { tone: 'info', icon: 'shopping-outline' },
  en_route: { tone: 'info', icon: 'car-outline' },
  arrived: { tone: 'success', icon: 'door-open' },
  completed: { tone: 'success', icon: 'check-circle' },
  refused: { tone: 'error', icon: 'hand-back-left-outline' },
  cancelled: { tone: 'neutral', icon: 'close' },
  expired: { tone: 'neutral', icon: 'timer-sand-complete' },
};

const StatusPill = ({ status, style }) => {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`common.status.${status}`)}
      style={style}
      {...STATUS_LOOKS[status]}
    />
  );
};

export default StatusPill;
