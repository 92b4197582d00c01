import { api } from './client';
import { fetchPrivateImage } from './images';

export const jobsQuery = {
  queryKey: ['jobs'],
  queryFn: async ({ signal }) =>
    (await api.get('/reservations', { signal })).items,
  meta: { keepOffline: true },
};

export const DOOR_PHOTO = 'doorPhoto';

/** The customer's ID photo as a data URI, or null when there is none to show. */
export const doorPhotoQuery = jobId => ({
  queryKey: [DOOR_PHOTO, jobId],
  queryFn: ({ signal }) =>
    fetchPrivateImage(`/reservations/${jobId}/id-photo`, signal).catch(error =>
      error.status === 404 ? null : Promise.reject(error),
    ),
  // Each fetch is an audited view, so only a failed one is repeated.
  staleTime: ({ state }) => (state.data === undefined ? 0 : 'static'),
  gcTime: 0,
  meta: { keepOffline: true },
});
