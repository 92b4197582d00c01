import DeviceInfo from 'react-native-device-info';

export const describeDevice = () => ({
  model: DeviceInfo.getModel(),
  osVersion: DeviceInfo.getSystemVersion(),
  appVersion: DeviceInfo.getVersion(),
});
