import { createContext, use } from 'react';

import type { Engine } from '../utils/engine/engine';

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('useEngine needs an EngineContext above it');
  return engine;
}
