import { createNativeStackNavigator } from '@react-navigation/native-stack';

const Stack = createNativeStackNavigator();
const OWN_HEADERS = { headerShown: false };

/** A stack of `screens` (route name to component) that starts at `root`. */
const ScreenStack = ({ screens, root }) => (
  <Stack.Navigator initialRouteName={root} screenOptions={OWN_HEADERS}>
    {Object.entries(screens).map(([name, component]) => (
      <Stack.Screen key={name} name={name} component={component} />
    ))}
  </Stack.Navigator>
);

export default ScreenStack;
