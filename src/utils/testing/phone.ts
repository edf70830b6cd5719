import moment from 'moment-timezone';

import { ARM_ANSWER_ID, localTime, type SystemAlarm } from '../../../plugins/system-alarm';
import { FakeAndroid, FakeIphone, type Make } from '../../../plugins/system-alarm/testing';
import { FakeWatch } from '../../../plugins/watch/testing';
import type { Command } from '../engine/commands';
import type { Waking } from '../outputs/feature';
import type { Notifier } from '../outputs/readyNotice';
import { type App, createApp, type Device } from '../store/app';
import { FakeCalendars } from './fakes/FakeCalendars';
import { FakeCloud } from './fakes/FakeCloud';
import { FakeStore } from './fakes/FakeStore';
import { SqliteDisk } from './sqlite';

export interface PhoneOptions {
  zone?: string;
  make?: Make;
  /** Without a store there is nothing to buy, and all is unlocked. */
  hasStore?: boolean;
  /** A database file. Without one, the database is in memory. */
  file?: string;
  /** Changes what the app is given, to make a part of the phone or the app misbehave. */
  tamper?: (device: Device) => Device;
}

/** The real engine, store and SQLite on a phone that keeps state, can refuse, and can kill the app. */
export class Phone {
  readonly system: FakeAndroid | FakeIphone;
  readonly disk: SqliteDisk;
  readonly calendars: FakeCalendars;
  readonly store: FakeStore;
  readonly cloud: FakeCloud;
  readonly watch = new FakeWatch();
  hour12 = false;
  languageTags = ['en-GB'];
  /** False while the app runs only in the background. */
  isInUse = true;
  /** The notice about Home's morning that is on screen. */
  shown: { title: string; body: string } | null = null;
  private answerListener?: Parameters<Notifier['onAnswer']>[0];
  /** Each statement, alarm call and notification call is a step. The app dies when they run out. */
  stepsLeft = Infinity;
  private process: { app: App; died: Promise<null>; end(): void } | null = null;

  /** Times are local to the phone's zone, as "2027-02-08 22:00", unless they name an offset. */
  constructor(
    time: string,
    private readonly options: PhoneOptions = {},
  ) {
    const { zone = 'Europe/London', make = 'android', file } = options;
    this.system = new (make === 'android' ? FakeAndroid : FakeIphone)(moment.tz(time, zone).valueOf(), zone);
    this.disk = new SqliteDisk(file);
    this.calendars = new FakeCalendars(this.system);
    this.store = new FakeStore(this.system);
    this.cloud = new FakeCloud(this.system);
  }

  /** What one life of the app's process is given. After `end`, its calls never return. */
  createDevice() {
    const { system, disk } = this;
    const subscriptions: { remove(): void }[] = [];
    let alive = true;
    let announceDeath = (_: null) => {};
    const died = new Promise<null>((resolve) => (announceDeath = resolve));
    const end = () => {
      alive = false;
      subscriptions.forEach((subscription) => subscription.remove());
      announceDeath(null);
    };
    const step = async <T>(work: () => T | Promise<T>): Promise<T> => {
      if (alive && this.stepsLeft-- <= 0) this.kill();
      return alive ? work() : new Promise(() => {});
    };
    const { module } = system;
    const alarm: SystemAlarm = {
      ...module,
      state: () => step(module.state),
      readJournal: () => step(module.readJournal),
      acknowledge: (id) => step(() => module.acknowledge(id)),
      schedule: (list) => step(() => module.schedule(list)),
      cancel: () => step(module.cancel),
      addListener(event, listener) {
        const subscription = module.addListener(event, listener);
        subscriptions.push(subscription);
        return subscription;
      },
    };
    const device: Device = {
      alarm,
      calendars: this.calendars.ports(step),
      store: this.options.hasStore ? this.store.port(step) : null,
      backup: this.cloud.port(step),
      watch: this.watch,
      languageTags: () => this.languageTags,
      isInUse: () => this.isInUse,
      openDatabase: () => step(() => disk.connect(step)),
      deleteDatabase: () => step(() => disk.erase()),
      clock: {
        now: () => localTime(system.clock()),
        offsetsAround: () => system.clock().offsetAt,
        hour12: () => this.hour12,
      },
      notifier: {
        requestPermission: async () => void (system.hindrances = []),
        show: (notice) =>
          step(() => {
            this.shown = notice;
            system.delivered.push({ ...notice, tag: 'morning', date: '', sound: false, at: system.now });
          }),
        dismiss: () => step(() => void (this.shown = null)),
        onAnswer: (listener) => void (this.answerListener = listener),
      },
    };
    return { device: this.options.tamper?.(device) ?? device, died, end };
  }

  private get running() {
    if (this.process) return this.process;
    const { device, died, end } = this.createDevice();
    return (this.process = { app: createApp(device), died, end });
  }

  get app() {
    return this.running.app;
  }

  get engine() {
    return this.running.app.engine;
  }

  get state() {
    return this.running.app.store.getState();
  }

  get isRunning() {
    return this.process !== null;
  }

  kill() {
    this.process?.end();
    this.process = null;
    this.stepsLeft = Infinity;
    this.disk.release();
  }

  /** Resolves when the app has nothing left to do, or has died. */
  private async settled<T>(work: Promise<T>): Promise<T | null> {
    const { app, died } = this.running;
    const result = await Promise.race([work, died]);
    // The second lets the outputs of the first finish.
    for (let passes = 0; passes < 2; passes++) await Promise.race([app.engine.refresh(), died]);
    return result;
  }

  /** Launches the app, or brings it to the foreground. */
  open = () => this.settled(this.engine.refresh());

  /** The same, with all that follows a launch or runs in the background task: the store, a sync, a snapshot. */
  async wake(why: Waking = 'foreground') {
    this.isInUse = why === 'foreground';
    await this.settled(this.app.wake(why));
    this.isInUse = true;
  }

  submit = (command: Command) => this.settled(this.engine.submit(command));

  private instant = (time: string | number) => moment.tz(time, this.system.zone).valueOf();

  /** Lets time pass, with the app as it is: open or closed. */
  async waitUntil(time: string | number) {
    const { system } = this;
    const until = this.instant(time);
    const { unreadNotice } = this.calendars;
    const nextEventAt = () => Math.min(system.nextEventAt(), unreadNotice.dueAt);
    for (let at = nextEventAt(); at <= until; at = nextEventAt()) {
      system.now = Math.max(system.now, at);
      system.fire();
      unreadNotice.fire();
      if (this.process) await this.open();
    }
    system.now = until;
    if (this.process) await this.open();
  }

  setClock(time: string | number) {
    this.system.setClock(this.instant(time));
    this.calendars.unreadNotice.timeChanged();
  }

  travelTo(zone: string) {
    this.system.zone = zone;
    this.system.timeChanged();
    this.calendars.unreadNotice.timeChanged();
  }

  switchOffUntil(time: string | number) {
    this.kill();
    this.system.restart(this.instant(time));
    this.calendars.unreadNotice.restarted();
  }

  /** A button on the lock screen, which needs no JavaScript. */
  press(button: 'stop' | 'snooze') {
    this.system.press(button);
  }

  /** A button on a question or warning. Android needs no app for it, and an iPhone opens the app. */
  async answerNotification(date: string, answerId: string) {
    if (this.system instanceof FakeAndroid) return this.system.answer(date, answerId);
    const opening = this.open();
    await this.answerListener?.({ date, contextId: answerId === ARM_ANSWER_ID ? null : answerId });
    await opening;
    await this.open();
  }

  /** An iPhone can end a ring without running the app's Stop. */
  silence() {
    if (this.system instanceof FakeIphone) this.system.silence();
  }
}
