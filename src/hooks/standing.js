import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client';

const standingOf = ({ program, programReason }) => ({
  isPatient: program === 'medical',
  reason: programReason,
});

/** `{ isPatient, reason }` for today, or undefined until it is known. */
export const useStanding = () =>
  useQuery({
    queryKey: ['allotment'],
    queryFn: ({ signal }) => api.get('/allotment', { signal }),
    select: standingOf,
    meta: { keepOffline: true },
  }).data;
