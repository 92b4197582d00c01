import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from '../api/client';
import { usePagedList } from './pagedList';

/** A paged list whose `data` also has `count`, `average`, `canReview` and `own`. */
export const useReviews = productId =>
  usePagedList({
    queryKey: ['reviews', productId],
    path: `/products/${productId}/reviews`,
  });

/** Takes `{ productId, rating, text }`, and replaces the customer's earlier review. */
export function useSaveReview() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: review => api.post('/reviews', review),
    // A review follows its product to every store and batch.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['reviews'] }),
  });
}
