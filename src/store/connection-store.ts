import { create } from 'zustand';

/** The latest evidence from a request or from NetInfo. It informs the screens and gates nothing. */
export const useConnectionStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
