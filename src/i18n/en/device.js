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
  directions: {
    choose: 'Open directions in',
    failed: 'No maps app opened',
    apps: {
      device: 'Your maps app',
      device_ios: 'Apple Maps',
      google: 'Google Maps',
      waze: 'Waze',
    },
  },
  copy: {
    action: 'Copy',
    done: 'Copied',
    failed: "That couldn't be copied",
  },
  zoom: {
    close: 'Close',
    in: 'Zoom in',
    out: 'Zoom out',
  },
};
