import Dispatch from './Dispatch';
import DispatchOrder from './DispatchOrder';
import Feeds from './Feeds';
import RecordOutcome from './RecordOutcome';

export default { Dispatch, DispatchOrder, RecordOutcome, Feeds };
