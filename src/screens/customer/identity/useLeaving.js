import { confirmLoss } from '../../../components';
import { useLeaveGuard } from '../../../hooks/leaveGuard';

const QUESTION = 'identity.leave';

/**
 * Asks before unsent work is lost, however the screen is left. Returns the
 * header's Back: `onCancel` after the same question, or else the usual one.
 */
export function useLeaving(hasUnsentWork, onCancel) {
  useLeaveGuard(hasUnsentWork, QUESTION);
  async function cancel() {
    if (!hasUnsentWork || (await confirmLoss(QUESTION))) {
      onCancel();
    }
  }
  return onCancel ? cancel : undefined;
}
