export default {
  notificationChannel: 'Orders and account',
  date: {
    choose: 'Choose a date',
    done: 'Done',
  },
  map: {
    store: 'Map of {{name}}',
    radius: 'It delivers within {{miles}} miles.',
    home: 'Your address',
    deliveryArea: 'Delivery area',
    scale: '{{miles}} mi',
  },
  zoom: {
    close: 'Close',
    in: 'Zoom in',
    out: 'Zoom out',
  },
};
