import type { WatchPort } from '../../../plugins/watch';
import { type BackupPort, createBackup } from '../backup';
import { type CalendarPorts, createCalendars } from '../calendars';
import { createEngine } from '../engine/engine';
import type { EngineDevice } from '../engine/ports';
import { createGlance } from '../glance';
import { speak } from '../language/languages';
import type { Feature, FeatureHost, Waking } from '../outputs/feature';
import { createReadyNotice, type Notifier } from '../outputs/readyNotice';
import { createSubscription, type StorePort } from '../subscription';
import { answerRefused, createStore, glanceChanged, passFailed, passPublished } from './store';

/** All that the app needs from a phone. */
export interface Device extends Omit<EngineDevice, 'hasStore'> {
  notifier: Notifier;
  calendars: CalendarPorts;
  /** Null for a build without a store key. */
  store: StorePort | null;
  backup: BackupPort;
  watch: WatchPort;
}

/** Joins the engine to the store that it feeds, and to the features that work around it. */
export function createApp(device: Device) {
  speak(device.languageTags());
  const store = createStore();
  let outputsDone: Promise<unknown> = Promise.resolve();
  const engine = createEngine(
    { ...device, hasStore: device.store !== null },
    {
      published(snapshot) {
        store.dispatch(passPublished(snapshot));
        outputsDone = Promise.all(features.map((feature) => feature.published?.(snapshot)));
      },
      failed(failure) {
        store.dispatch(passFailed(failure));
        features.forEach((feature) => feature.failed?.(failure));
      },
    },
  );
  const host: FeatureHost = { engine, dispatch: store.dispatch, snapshot: () => store.getState().snapshot };
  const subscription = createSubscription(host, device.store);
  const isShopping = () => store.getState().subscription.busy !== null;
  const calendars = createCalendars(host, device.calendars, isShopping);
  const backup = createBackup(host, device.backup);
  const glance = createGlance(device.watch, (status) => store.dispatch(glanceChanged(status)));
  const readyNotice = { published: createReadyNotice(device.notifier, engine) };
  const features: Feature[] = [readyNotice, subscription, calendars, backup, glance];

  device.notifier.onAnswer(async ({ date, contextId }) => {
    // Arm changes nothing itself: the app has opened, and that arms.
    const result = await engine.submit({ type: 'change', date, parts: contextId ? { contextId } : {} });
    if (!result.ok) store.dispatch(answerRefused(result.errors.form ?? result.errors.time ?? ''));
  });

  return {
    ...{ store, engine, subscription, calendars, backup, glance },

    /** The alarm comes first, and then whatever may be slow. Tells whether the pass succeeded. */
    async wake(why: Waking) {
      const snapshot = await engine.refresh();
      await Promise.all(features.map((feature) => feature.woken?.(why)));
      await outputsDone;
      return snapshot !== null;
    },

    async deleteAllData() {
      const earlyUser = host.snapshot()?.settings.earlyUser;
      const result = await engine.deleteAllData();
      const isGone = result.ok || store.getState().failure?.problem === 'deleted';
      if (isGone) features.forEach((feature) => void feature.erased?.());
      // It says nothing of the user, and cannot be bought back.
      if (result.ok && earlyUser) await engine.submit({ type: 'changeSettings', change: { earlyUser } });
      return result;
    },

    requestNotificationPermission: () =>
      device.notifier.requestPermission().then(engine.refresh, engine.refresh),
  };
}

export type App = ReturnType<typeof createApp>;
