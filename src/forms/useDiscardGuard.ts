import { usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '@/components/kit';
import { useRootNavigation } from '@/navigation/types';

/** Asks before the user leaves a screen that has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useRootNavigation();
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
