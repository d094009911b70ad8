import { useEffect } from 'react';

/** Handles the Escape key while the calling component is mounted. */
export function useBackAction(onBack: () => void): void {
  useEffect(() => {
    const handleKey = ({ key }: KeyboardEvent) => key === 'Escape' && onBack();
    // On `window`, so that an open dialog, which listens on `document`, can stop the event first.
    window.addEventListener('keyup', handleKey);
    return () => window.removeEventListener('keyup', handleKey);
  }, [onBack]);
}
