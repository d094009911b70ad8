import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's Back button while the calling component is mounted. */
export function useBackAction(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
