import ComingSoon from './ComingSoon';
import DeleteAccount from './DeleteAccount';
import HowItWorks from './HowItWorks';
import NotificationSettings from './NotificationSettings';
import Profile from './Profile';

export default {
  ComingSoon,
  DeleteAccount,
  HowItWorks,
  NotificationSettings,
  Profile,
};
