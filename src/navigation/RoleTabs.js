import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import accountScreens from '../screens/account/screens';
import ScreenStack from './ScreenStack';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();
const OWN_HEADERS = { headerShown: false };
const PROFILE_TAB = { name: 'ProfileTab', root: 'Profile', icon: 'account' };

/** A role's `tabs` ({ name, root, icon, useCount }) and Profile. Each tab's stack holds all of its `screens`. */
const RoleTabs = ({ tabs, screens }) => {
  const allScreens = { ...screens, ...accountScreens };
  const allTabs = [...tabs, PROFILE_TAB];
  const drawTabBar = props => <TabBar tabs={allTabs} {...props} />;
  return (
    <Tabs.Navigator screenOptions={OWN_HEADERS} tabBar={drawTabBar}>
      {allTabs.map(({ name, root }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <ScreenStack screens={allScreens} root={root} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
};

export default RoleTabs;
