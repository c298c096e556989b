import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * True while another screen has the focus or the app is in the background. A department's lists pause then, or every
 * member would be billed for every colleague's activity all day.
 */
export function useIsScreenHidden(): boolean {
  const navigation = useNavigation();
  const [isHidden, setIsHidden] = useState(false);

  useEffect(() => {
    // Unlike `useIsFocused`, a transition keeps this screen's render out of the frame that responds to the tap.
    function updateState(): void {
      startTransition(() => setIsHidden(!navigation.isFocused() || AppState.currentState === 'background'));
    }
    updateState();
    const appStateSubscription = AppState.addEventListener('change', updateState);
    const unsubscribers = [navigation.addListener('focus', updateState), navigation.addListener('blur', updateState)];
    return () => {
      appStateSubscription.remove();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [navigation]);

  return isHidden;
}
