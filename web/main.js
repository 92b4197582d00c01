import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import appConfig from '../app.json';
import '../index';

// Takes inactive tabs out of the layout and the keyboard's order.
enableScreens();

AppRegistry.runApplication(appConfig.name, {
  rootTag: document.getElementById('root'),
});

// Browsers offer service workers only over HTTPS and on localhost.
window.addEventListener('load', () =>
  navigator.serviceWorker?.register('/service-worker.js'),
);
