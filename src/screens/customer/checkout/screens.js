import Addresses from './Addresses';
import AddressForm from './AddressForm';
import Cart from './Cart';
import Confirmation from './Confirmation';
import Schedule from './Schedule';

export default { Cart, Schedule, Confirmation, Addresses, AddressForm };
