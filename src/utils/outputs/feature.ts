import type { UnknownAction } from '@reduxjs/toolkit';

import type { Engine } from '../engine/engine';
import type { Failure, Snapshot } from '../engine/snapshot';

/** A feature works outside the pass. It changes data only by commands, and tells the screens by actions. */
export interface FeatureHost {
  engine: Engine;
  dispatch(action: UnknownAction): void;
  /** Null until a pass has succeeded. */
  snapshot(): Snapshot | null;
}

/** Launch and a return to the foreground, or the background task. */
export type Waking = 'foreground' | 'background';

/** The moments at which a feature is called. None may reject, and nothing that the user does waits for one. */
export interface Feature {
  /** After each pass. The background task waits for the promise, so that the system does not suspend it half-way. */
  published?(snapshot: Snapshot): Promise<unknown> | void;
  failed?(failure: Failure): void;
  /** After the pass that each waking begins with. */
  woken?(why: Waking): Promise<unknown>;
  /** After Delete all data. */
  erased?(): Promise<unknown>;
}
