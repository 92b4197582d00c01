import Home from './home/Home';
import Compare from './product/Compare';
import Product from './product/Product';
import WriteReview from './product/WriteReview';
import Search from './search/Search';
import Store from './store/Store';
import StoreInfo from './store/StoreInfo';

export default {
  Compare,
  Home,
  Product,
  Search,
  Store,
  StoreInfo,
  WriteReview,
};
