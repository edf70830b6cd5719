import { createContext, use } from 'react';

import type { App } from '../utils/store/app';

export const AppContext = createContext<App | null>(null);

/** The store is read through `useSnapshot.ts`. */
export function useApp(): Omit<App, 'store'> {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}

export const useEngine = () => useApp().engine;
