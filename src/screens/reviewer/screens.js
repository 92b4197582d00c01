import dispatch from './dispatch/screens';
import review from './review/screens';

export default { ...review, ...dispatch };
