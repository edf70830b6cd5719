import moment from 'moment-timezone';

import type { SystemAlarm } from '../../../plugins/system-alarm/contract';
import { instantOf, localTime } from '../../../plugins/system-alarm/logic/clock';
import type { Command } from '../engine/commands';
import type { Device, Notice } from '../engine/ports';
import { createApp } from '../store/store';
import { type Make, PhoneSystem } from './phoneSystem';
import { SqliteDisk } from './sqlite';

export interface PhoneOptions {
  zone?: string;
  make?: Make;
  /** A database file. Without one, the database is in memory. */
  file?: string;
  /** Changes what the app is given, to make a part of the phone or the app misbehave. */
  tamper?: (device: Device) => Device;
}

/** The real engine, store and SQLite on a phone that keeps state, can refuse, and can kill the app. */
export class Phone {
  readonly system: PhoneSystem;
  readonly disk: SqliteDisk;
  hour12 = false;
  /** The notice about Home's morning that is on screen. */
  shown: Notice | null = null;
  /** Each statement, alarm call and notification call is a step. The app dies when they run out. */
  stepsLeft = Infinity;
  private process: { app: ReturnType<typeof createApp>; died: Promise<null>; end(): void } | null = null;

  /** Times are local to the phone's zone, as "2027-02-08 22:00", unless they name an offset. */
  constructor(
    time: string,
    private readonly options: PhoneOptions = {},
  ) {
    const { zone = 'Europe/London', make = 'android', file } = options;
    this.system = new PhoneSystem(moment.tz(time, zone).valueOf(), zone, make);
    this.disk = new SqliteDisk(file);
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
      schedule: (entries, plannedThrough) => step(() => module.schedule(entries, plannedThrough)),
      cancel: () => step(module.cancel),
      addListener(event, listener) {
        const subscription = module.addListener(event, listener);
        subscriptions.push(subscription);
        return subscription;
      },
    };
    const device: Device = {
      alarm,
      openDatabase: () => step(() => disk.connect(step)),
      deleteDatabase: () => step(() => disk.erase()),
      clock: {
        now: () => localTime(system.clock()),
        instantOf: (date, minutes) => instantOf(date, minutes, system.clock().offsetAt),
        hour12: () => this.hour12,
      },
      notifier: {
        requestPermission: async () => void (system.hindrances = []),
        show: (notice) =>
          step(() => void system.delivered.push({ ...(this.shown = notice), at: system.now })),
        dismiss: () => step(() => void (this.shown = null)),
        remind: (reminders) => step(() => void (system.reminders = reminders)),
        clear: () => step(() => void ((this.shown = null), (system.reminders = []))),
      },
    };
    return { device: this.options.tamper?.(device) ?? device, died, end };
  }

  private get running() {
    if (this.process) return this.process;
    const { device, died, end } = this.createDevice();
    return (this.process = { app: createApp(device), died, end });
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
    await Promise.race([app.engine.refresh(), died]);
    return result;
  }

  /** Launches the app, or brings it to the foreground. */
  open = () => this.settled(this.engine.refresh());

  submit = (command: Command) => this.settled(this.engine.submit(command));

  private instant = (time: string | number) => moment.tz(time, this.system.zone).valueOf();

  /** Lets time pass, with the app as it is: open or closed. */
  async waitUntil(time: string | number) {
    const { system } = this;
    const until = this.instant(time);
    for (let at = system.nextEventAt(); at <= until; at = system.nextEventAt()) {
      system.now = Math.max(system.now, at);
      system.fire();
      if (this.process) await this.open();
    }
    system.now = until;
    if (this.process) await this.open();
  }

  setClock(time: string) {
    this.system.now = this.instant(time);
    this.system.wakeModule();
  }

  travelTo(zone: string) {
    this.system.zone = zone;
    this.system.wakeModule();
  }

  switchOffUntil(time: string | number) {
    this.kill();
    this.system.restart(this.instant(time));
  }

  /** A button on the lock screen, which needs no JavaScript. */
  press(button: 'stop' | 'snooze') {
    this.system.module.handle({ type: button });
  }

  /** An iPhone can end a ring without running the app's Stop. */
  silence() {
    this.system.sounding = null;
  }
}
