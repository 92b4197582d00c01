import screens from '../screens/driver/screens';
import RoleTabs from './RoleTabs';

const TABS = [
  { name: 'JobsTab', root: 'Jobs', icon: 'truck-delivery' },
  { name: 'ReturnsTab', root: 'Returns', icon: 'archive-arrow-down' },
];

const DriverTabs = () => <RoleTabs tabs={TABS} screens={screens} />;

export default DriverTabs;
