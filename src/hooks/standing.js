import { useAllotment } from './allotment';

/** `{ isPatient, reason }` for today, or undefined until it is known. */
export function useStanding() {
  const { data } = useAllotment();
  return (
    data && {
      isPatient: data.program === 'medical',
      reason: data.programReason,
    }
  );
}
