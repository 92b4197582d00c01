import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './src/components';
import './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import DataProvider from './src/store/DataProvider';

const App = () => (
  <GestureRoot>
    <SafeAreaProvider>
      <StatusBar barStyle="light-content" />
      <DataProvider>
        <RootNavigator />
      </DataProvider>
    </SafeAreaProvider>
  </GestureRoot>
);

export default App;
