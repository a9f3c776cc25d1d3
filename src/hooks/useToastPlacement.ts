import { useEffect } from 'react';
import { create } from 'zustand';

const useTopRequestCount = create(() => 0);

/** While isActive, moves toasts to the top, because controls fill their usual position at the bottom. */
export function useToastsAtTop(isActive = true): void {
  useEffect(() => {
    if (!isActive) return;
    useTopRequestCount.setState((count) => count + 1);
    return () => useTopRequestCount.setState((count) => count - 1);
  }, [isActive]);
}

export function useToastPlacement(): 'top' | 'bottom' {
  return useTopRequestCount((count) => (count > 0 ? 'top' : 'bottom'));
}
