import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

/** Coming back to the tab then shows its first screen, and not a checkout long since left. */
export function useCloseOnTabChange(enabled = true) {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        if (enabled && navigation.getState().routes.at(-1).key === key) {
          navigation.popToTop();
        }
      }),
    [navigation, key, enabled],
  );
}
