import dispatch from './reviewer/dispatch';
import review from './reviewer/review';

export default { review, dispatch };
