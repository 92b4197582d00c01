export const FLAG_LOOKS = {
  door_conflict: { tone: 'error', icon: 'alert-decagram-outline' },
  left_at_door: { tone: 'error', icon: 'door' },
  late: { tone: 'error', icon: 'clock-alert-outline' },
  stock_short: { tone: 'warning', icon: 'package-variant-remove' },
  address_unchecked: { tone: 'warning', icon: 'map-marker-question-outline' },
  store_closed: { tone: 'warning', icon: 'store-off-outline' },
  driver_disabled: { tone: 'warning', icon: 'account-off-outline' },
  to_return: { tone: 'info', icon: 'archive-arrow-down-outline' },
};
