export default {
  notificationChannel: 'Orders and account',
  date: {
    choose: 'Choose a date',
    done: 'Done',
  },
  map: {
    store: 'Map of {{name}}',
    storeAndArea: 'Map of {{name}}, which delivers within {{miles}} miles',
    home: 'Your address',
    scale: '{{miles}} mi',
  },
  zoom: {
    close: 'Close',
    in: 'Zoom in',
    out: 'Zoom out',
  },
};
