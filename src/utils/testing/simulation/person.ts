import type { PhoneOptions } from '../phone';
import type { Life } from './life';
import type { Profile } from './profile';

export interface Person extends Profile {
  /** Habits of their own. It is called once for each life, so what it gives may keep state. */
  habits?(): Habits;
}

export interface Habits {
  phone?: Pick<PhoneOptions, 'hasStore' | 'tamper'>;
  /** Runs once the contexts, rules and settings are saved. */
  setUp?(life: Life): void | Promise<void>;
  /** Runs each noon that the phone is on. It may use the app, and change `life.wishes`. */
  daily?(life: Life): void | Promise<void>;
  /** Runs as the light goes out. */
  atBedtime?(life: Life, tomorrow: string): void | Promise<void>;
  /** Runs after the last morning, before History is checked. */
  atEnd?(life: Life): Promise<void>;
}
