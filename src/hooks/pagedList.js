import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../api/client';

const allItems = ({ pages }) => ({
  ...pages[0],
  items: pages.flatMap(page => page.items),
  next: pages[pages.length - 1].next,
});

/**
 * Reads a list of `{ items, next }` pages. The result is a query whose
 * `data.items` holds every item so far, with `loadMore` for `onEndReached`.
 * `params` are added to the key; other options go to react-query.
 */
export function usePagedList({ queryKey, path, params = {}, ...options }) {
  const query = useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    select: allItems,
    ...options,
  });
  const loadMore = () => {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  };
  return { ...query, loadMore };
}
