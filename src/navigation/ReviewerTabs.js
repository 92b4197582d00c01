import screens from '../screens/reviewer/screens';
import RoleTabs from './RoleTabs';

const TABS = [
  { name: 'ReviewTab', root: 'ReviewQueue', icon: 'card-account-details' },
  { name: 'DispatchTab', root: 'Dispatch', icon: 'clipboard-list' },
  { name: 'FeedsTab', root: 'Feeds', icon: 'cloud-sync' },
];

const ReviewerTabs = () => <RoleTabs tabs={TABS} screens={screens} />;

export default ReviewerTabs;
