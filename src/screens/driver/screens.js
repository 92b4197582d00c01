import Handover from './Handover';
import Job from './Job';
import Jobs from './Jobs';
import Returns from './Returns';

export default { Jobs, Job, Handover, Returns };
