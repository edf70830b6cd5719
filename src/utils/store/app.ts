import { createEngine } from '../engine/engine';
import type { EngineDevice } from '../engine/ports';
import { createReadyNotice, type Notifier } from '../outputs/readyNotice';
import { answerRefused, createStore, passFailed, passPublished } from './store';

/** All that the app needs from a phone. */
export interface Device extends EngineDevice {
  notifier: Notifier;
}

/** Joins the engine to the store that it feeds, and to the outputs that follow each pass. */
export function createApp(device: Device) {
  const store = createStore();
  const engine = createEngine(device, {
    published(snapshot) {
      store.dispatch(passPublished(snapshot));
      for (const output of outputs) output(snapshot);
    },
    failed: (failure) => store.dispatch(passFailed(failure)),
  });
  const outputs = [createReadyNotice(device.notifier, engine)];

  device.notifier.onAnswer(async ({ date, contextId }) => {
    const decision = { date, source: 'prompt', contextId, wakeMinutes: null } as const;
    const result = await engine.submit({ type: 'decide', decision });
    if (!result.ok) store.dispatch(answerRefused(result.errors.form ?? result.errors.time ?? ''));
  });

  return {
    store,
    engine,
    requestNotificationPermission: () =>
      device.notifier.requestPermission().then(engine.refresh, engine.refresh),
  };
}

export type App = ReturnType<typeof createApp>;
