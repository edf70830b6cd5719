import pTimeout, { type Options } from 'p-timeout';

import type { Cloud } from '../../../plugins/cloud-backup';
import type { BackupPort } from './port';
import { TOO_SLOW } from './problems';

/** An iPhone gives a background task about half a minute. */
const CALL_MS = 12_000;
const DOWNLOAD_MS = 60_000;

/** The same cloud, giving up on a call that hangs. The call itself cannot be stopped, and may still land. */
export function withTimeLimits(cloud: Cloud, after: BackupPort['after']) {
  // The port's timers, which a test can run by the fake phone's clock.
  const customTimers = {
    setTimeout: (work: () => void, milliseconds: number) => after(milliseconds, work),
    clearTimeout: (callOff?: () => void) => callOff?.(),
  } as unknown as Options<never>['customTimers'];
  const writes = new Set<Promise<unknown>>();

  const within = <Result>(milliseconds: number, call: Promise<Result>) =>
    pTimeout(call, {
      milliseconds,
      customTimers,
      message: Object.assign(new Error('The cloud did not answer.'), { code: TOO_SLOW }),
    });

  return {
    ...cloud,
    list: () => within(CALL_MS, cloud.list()),
    read: (name: string) => within(DOWNLOAD_MS, cloud.read(name)),
    remove: (name: string) => within(CALL_MS, cloud.remove(name)),
    write(name: string, bytes: Uint8Array) {
      const call = cloud.write(name, bytes);
      const ended: Promise<unknown> = call.catch(() => {}).then(() => writes.delete(ended));
      writes.add(ended);
      return within(CALL_MS, call);
    },
    /** So that a write that was given up on does not land after its folder has been emptied. */
    writesEnded: () => within(CALL_MS, Promise.all(writes)),
  };
}

export type TimedCloud = ReturnType<typeof withTimeLimits>;
