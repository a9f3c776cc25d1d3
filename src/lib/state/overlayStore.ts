import { create } from 'zustand';

export const useOverlayStore = create(() => ({ overlayCount: 0 }));

/** Counts one open sheet or viewer until the returned function is called. */
export function registerOverlay(): () => void {
  useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount + 1 }));
  return () => useOverlayStore.setState(({ overlayCount }) => ({ overlayCount: overlayCount - 1 }));
}
