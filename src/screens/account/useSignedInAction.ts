import { useEffect, useEffectEvent, useRef } from 'react';
import { useRootNavigation } from '@/navigation/types';
import { useRuntime } from '@/runtime/context';

/** Returns a handler that runs `action`, after sending a visitor through sign-in and back. */
export function useSignedInAction(action: () => void): () => void {
  const { session } = useRuntime();
  const navigation = useRootNavigation();
  const isAwaitingSignIn = useRef(false);

  const handleReturn = useEffectEvent(() => {
    if (isAwaitingSignIn.current && session.getUserId()) action();
    isAwaitingSignIn.current = false;
  });
  useEffect(() => navigation.addListener('focus', () => handleReturn()), [navigation]);

  return () => {
    if (session.getUserId()) return action();
    isAwaitingSignIn.current = true;
    navigation.navigate('SignIn');
  };
}
