// The commands with which a sync hands over what it has found. Each is judged against the present records.
import { MINUTE } from '../../../../plugins/system-alarm';
import { keywordOf, readsSource } from '../../planning/links';
import { deleteSource, type FoundLink, saveLink, saveSource } from '../../storage/calendars';
import type { Database } from '../../storage/database';
import type { CalendarKind, CalendarProblem, CalendarSource } from '../../storage/schema';
import type { Records } from '../../storage/stored';
import type { PhoneStatus } from '../phoneStatus';
import type { Verdict } from './verdict';

/** A phone can suspend a sync for hours. After this long, whoever asked for it may be asleep. */
const ASKING_LASTS = 5 * MINUTE;

export interface CalendarReading {
  sourceId: string;
  externalId: string;
  /** Null unless the calendar was read whole. */
  found: { title: string; links: FoundLink[] } | null;
  problem: CalendarProblem | null;
}

export interface Connecting {
  source: Pick<CalendarSource, 'id' | 'title'> & { kind: CalendarKind };
  connection: NonNullable<CalendarSource['connection']>;
  links: FoundLink[];
}

/** Drops what was found for a link that has been edited since, and skips what is stored already. */
export async function saveFound(db: Database, links: FoundLink[], { rules, calendarLinks }: Records) {
  for (const link of links) {
    const { sourceId, ruleId, keyword, digest } = link;
    const rule = rules.find(({ id }) => id === ruleId);
    const old = calendarLinks.find((each) => each.sourceId === sourceId && each.ruleId === ruleId);
    const isWanted = rule && readsSource(rule, sourceId) && keywordOf(rule) === keyword;
    if (isWanted && digest !== old?.digest) await saveLink(db, link);
  }
}

export function judgeConnect(
  { source, connection, links }: Connecting,
  records: Records,
  phone: PhoneStatus,
): Verdict {
  const isTaken = records.calendarSources.some(
    (other) =>
      other.id !== source.id &&
      other.kind === source.kind &&
      other.connection?.externalId === connection.externalId,
  );
  return {
    spares: isTaken ? undefined : 'none',
    async write(db) {
      if (isTaken) return;
      await saveSource(db, { ...source, connection, lastSyncAt: phone.now.epochMs, lastError: null });
      await saveFound(db, links, records);
    },
  };
}

export function judgeReadings(
  readings: CalendarReading[],
  askedAt: number | null,
  records: Records,
  phone: PhoneStatus,
): Verdict {
  const now = phone.now.epochMs;
  const isAskedFor = askedAt !== null && Math.abs(now - askedAt) <= ASKING_LASTS;
  return {
    spares: isAskedFor && readings.some(({ found }) => found) ? 'none' : 'near',
    async write(db) {
      for (const { sourceId, externalId, found, problem } of readings) {
        const old = records.calendarSources.find(({ id }) => id === sourceId);
        if (!old || old.connection?.externalId !== externalId) continue;
        const read = found && { title: found.title, lastSyncAt: now };
        await saveSource(db, { ...old, ...read, lastError: problem }, old);
        await saveFound(db, found?.links ?? [], records);
      }
    },
  };
}

/** The rules keep their links, and are marked as having lost their calendar. */
export const judgeDisconnect = (id: string): Verdict => ({
  spares: 'none',
  write: (db) => deleteSource(db, id),
});
