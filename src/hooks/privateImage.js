import { useQuery } from '@tanstack/react-query';
import { fetchPrivateImage } from '../api/images';

/**
 * A query whose `data` is the image as a data URI, which no image loader writes
 * to disk. It leaves memory with its screen. Without a path it waits.
 */
export const usePrivateImage = path =>
  useQuery({
    queryKey: ['privateImage', path],
    queryFn: ({ signal }) => fetchPrivateImage(path, signal),
    enabled: Boolean(path),
    // Each fetch is an audited view, so it is never repeated unasked.
    staleTime: 'static',
    gcTime: 0,
  });
