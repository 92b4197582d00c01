// Runs before every Jest file: a new phone for each test.
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import './appNetwork';
import { device } from './device';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// On a fresh clone, React Native's parts are compiled as a test first draws them.
configure({ asyncUtilTimeout: 45_000 });

beforeEach(() => {
  device.reset();
  // A real server answers when it likes, so no `act` can wrap those updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
