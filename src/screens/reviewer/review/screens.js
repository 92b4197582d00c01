import CardReview from './CardReview';
import CustomerSearch from './CustomerSearch';
import IdReview from './IdReview';
import ReviewQueue from './ReviewQueue';

export default { ReviewQueue, IdReview, CardReview, CustomerSearch };
