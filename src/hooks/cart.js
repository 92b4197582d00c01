import { useSelector } from 'react-redux';
import { selectCartCount } from '../store/cart';

/** How many units are in the cart. */
export const useCartCount = () => useSelector(selectCartCount);
