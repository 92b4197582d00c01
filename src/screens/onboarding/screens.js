import AgeGate from './AgeGate';
import Blocked from './Blocked';
import ResetPassword from './ResetPassword';
import SignIn from './SignIn';
import SignUp from './SignUp';

export default { AgeGate, Blocked, ResetPassword, SignIn, SignUp };
