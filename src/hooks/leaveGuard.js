import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmLoss } from '../components/overlays/dialogs';

/**
 * While `hasWork`, every way of leaving the screen (the header, a swipe, Android's
 * button) first asks the question at `questionKey`, or calls `stepBack` instead.
 */
export function useLeaveGuard(hasWork, questionKey, stepBack) {
  const navigation = useNavigation();
  usePreventRemove(hasWork, async ({ data }) => {
    if (stepBack) {
      stepBack();
    } else if (await confirmLoss(questionKey)) {
      navigation.dispatch(data.action);
    }
  });
}
