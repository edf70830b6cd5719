// Copies of what restores have replaced. Each is a backup file, in a folder that never leaves the phone.
import pLimit from 'p-limit';
import * as v from 'valibot';

import type { LocalFolder } from '../../../plugins/cloud-backup';
import { DAY, HOUR } from '../planning/units';
import { bytesOf, textOf } from '../storage/checkFile';
import type { Made } from './backupFile';

export const REPLACED_DAYS = 7;

/**
 * The most that a copy ages between two looks at the clock, since any leap may be a wrong clock's. It is kept
 * that much longer too: one made on 1 March lasts until the 8th, also if the clock said 2031 on the 3rd.
 */
const LONGEST_STEP = DAY;
const LOOK_EVERY = HOUR;

const NAME = /^(\d+)_(\d{4}-\d\d-\d\d)_(\d+)\.backup$/;
const TRIAL = 'trial';
const AGES = 'ages.json';
const AgesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.string(), v.object({ age: v.number(), seenAt: v.number() })),
);

export interface ReplacedCopy {
  name: string;
  /** Rises with each restore, which the clock cannot be trusted to do. */
  number: number;
  made: Made;
}

/** `onChange` is given the copies, newest first. */
export function createReplaced(folder: LocalFolder, onChange: (copies: ReplacedCopy[]) => void) {
  const inTurn = pLimit(1);
  let lookedAt = -Infinity;

  async function list(): Promise<ReplacedCopy[]> {
    const copies = (await folder.list()).flatMap((name) => {
      const [, number, date, minutes] = NAME.exec(name) ?? [];
      return date ? { name, number: Number(number), made: { date, minutes: Number(minutes) } } : [];
    });
    return copies.sort((a, b) => b.number - a.number);
  }

  const change = <Result>(job: () => Promise<Result>) =>
    inTurn(() => job().finally(async () => onChange(await list())));

  /** Also what a write that died has left. */
  async function removeAllBut(names: string[]) {
    for (const name of await folder.list()) if (!names.includes(name)) await folder.remove(name);
  }

  const write = (name: string, file: Uint8Array) =>
    folder.write(name, file).catch(async (error: unknown) => {
      await folder.remove(name).catch(() => {});
      throw error;
    });

  /** Ages that are lost or damaged begin again, which only keeps the copies longer. */
  const readAges = () =>
    folder
      .read(AGES)
      .then((bytes) => v.parse(AgesSchema, textOf(bytes)))
      .catch((): v.InferOutput<typeof AgesSchema> => ({}));

  async function removeExpired(now: number) {
    const copies = await list();
    if (copies.length === 0) return removeAllBut([]);
    const before = await readAges();
    const kept = copies.flatMap(({ name }) => {
      const { age, seenAt } = before[name] ?? { age: 0, seenAt: now };
      const aged = age + Math.min(Math.max(now - seenAt, 0), LONGEST_STEP);
      return aged < REPLACED_DAYS * DAY + LONGEST_STEP ? [[name, { age: aged, seenAt: now }] as const] : [];
    });
    await removeAllBut([AGES, ...kept.map(([name]) => name)]);
    await folder.write(AGES, bytesOf(JSON.stringify(Object.fromEntries(kept))));
  }

  return {
    read: folder.read,
    report: () => change(async () => {}),

    /** Rejects if a copy like this could not be kept. */
    tryKeeping: (file: Uint8Array) => inTurn(() => write(TRIAL, file).then(() => folder.remove(TRIAL))),

    /** Gives its name. The copies from earlier restores stay. */
    keep: (file: Uint8Array, { date, minutes }: Made) =>
      change(async () => {
        const [newest] = await list();
        const name = `${(newest?.number ?? 0) + 1}_${date}_${minutes}.backup`;
        await write(name, file);
        lookedAt = -Infinity;
        return name;
      }),

    remove: (name: string) => change(() => folder.remove(name)),
    removeAll: () => change(() => removeAllBut([])),

    /** Costs nothing until the clock has moved by an hour. */
    async noteTime(now: number) {
      if (Math.abs(now - lookedAt) < LOOK_EVERY) return;
      lookedAt = now;
      await change(() => removeExpired(now));
    },
  };
}

export type Replaced = ReturnType<typeof createReplaced>;
