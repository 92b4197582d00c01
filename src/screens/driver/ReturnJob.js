import ReturnButton from '../../components/orders/ReturnButton';
import { useReturnJob } from '../../hooks/jobs';
import { useOutbox } from '../../hooks/outbox';
import { isWaiting } from '../../store/outbox';

/** The server must hear of a refusal before it can take the goods back. */
const ReturnJob = ({ job }) => {
  const handBack = useReturnJob(job.id);
  const isUnsent = useOutbox().entries.some(
    entry => isWaiting(entry) && entry.reservationId === job.id,
  );
  return <ReturnButton order={job} handBack={handBack} disabled={isUnsent} />;
};

export default ReturnJob;
