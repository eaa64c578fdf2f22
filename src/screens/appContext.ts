import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Bests } from '../core/bests';
import type { Services } from '../ports/services';
import type { Stores } from '../store/stores';

export const AppContext = createContext<(Services & Stores) | null>(null);

export function useApp(): Services & Stores {
  const app = useContext(AppContext);
  if (!app) throw new Error('Screens render only inside App');
  return app;
}

export const useOwnsPremium = (): boolean => useStore(useApp().entitlement.state, state => state.premium);

export const useBests = (): Bests => useStore(useApp().history.state, state => state.summary);
