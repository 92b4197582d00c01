import Orders from './Orders';
import Reorder from './Reorder';
import Reschedule from './Reschedule';
import Reservation from './Reservation';

export default { Orders, Reorder, Reschedule, Reservation };
