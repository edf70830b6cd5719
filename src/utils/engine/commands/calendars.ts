// The commands with which a sync hands over what it has found. Each is judged against the present records.
import type { FirstStarts } from '../../planning/earlyEvents';
import { isSameKeyword, readsSource } from '../../planning/links';
import type { Span } from '../../planning/ruleTypes/ruleType';
import { DAY, MINUTE } from '../../planning/units';
import {
  deleteLink,
  deleteSource,
  type FoundLink,
  saveFirstStarts,
  saveLink,
  saveSource,
} from '../../storage/calendars';
import type { Database } from '../../storage/database';
import type { CalendarKind, CalendarProblem, CalendarSource } from '../../storage/schema';
import type { Records } from '../../storage/stored';
import type { PhoneStatus } from '../phoneStatus';
import type { Verdict } from './verdict';

/** A phone can suspend a sync for hours. After this long, whoever asked for it may be asleep. */
const ASKING_LASTS = 5 * MINUTE;

/** A phone that syncs afresh can list a calendar before its events. One that had this many is not believed empty. */
const MANY_EVENTS = 5;

export const isJustAsked = (askedAt: number | null, now: number) =>
  askedAt !== null && Math.abs(now - askedAt) <= ASKING_LASTS;

type Connection = NonNullable<CalendarSource['connection']>;

/** A calendar that was read whole. */
export interface FoundCalendar {
  title: string;
  connection: Omit<Connection, 'emptySince'>;
  /** It had no event at all, matching or not. */
  isEmpty: boolean;
  links: FoundLink[];
  /** Null unless it is watched for early events. */
  watched: { span: Span; starts: FirstStarts } | null;
}

export interface CalendarReading {
  sourceId: string;
  /** The calendar's id when the read began. */
  externalId: string;
  found: FoundCalendar | null;
  problem: CalendarProblem | null;
}

export interface Connecting {
  id: string;
  kind: CalendarKind;
  found: FoundCalendar;
}

function withSpan(spans: Span[], [first, last]: Span): Span[] {
  const apart = spans.filter(([from, to]) => to < first - 1 || from > last + 1);
  const ends = spans.filter((span) => !apart.includes(span)).flat();
  return [...apart, [Math.min(first, ...ends), Math.max(last, ...ends)]];
}

/** Drops what was found for a link that has been edited since, and skips what is stored already. */
export async function saveFound(db: Database, links: FoundLink[], { rules, calendarLinks }: Records) {
  for (const link of links) {
    const { sourceId, ruleId, digest, span } = link;
    const rule = rules.find(({ id }) => id === ruleId);
    const old = calendarLinks.find((each) => each.sourceId === sourceId && each.ruleId === ruleId);
    if (!rule || !readsSource(rule, sourceId) || !isSameKeyword(rule, link) || digest === old?.digest)
      continue;
    const goesOn = old && isSameKeyword(old, link);
    if (old && !goesOn) await deleteLink(db, old);
    await saveLink(db, { ...link, covered: withSpan(goesOn ? old.covered : [], span) });
  }
}

async function saveRead(db: Database, sourceId: string, { links, watched }: FoundCalendar, records: Records) {
  await saveFound(db, links, records);
  if (watched && records.settings.watchedCalendars.includes(sourceId))
    await saveFirstStarts(db, sourceId, watched.span, watched.starts);
}

const afterRead = ({ title, connection }: FoundCalendar, now: number) => ({
  title,
  connection: { ...connection, emptySince: null },
  lastSyncAt: now,
});

export function judgeConnect({ id, kind, found }: Connecting, records: Records, phone: PhoneStatus): Verdict {
  // A lost calendar's id may by now be this one's, under another title or account.
  const isTaken = records.calendarSources.some(
    ({ connection, ...other }) =>
      other.id !== id &&
      other.kind === kind &&
      other.title === found.title &&
      connection?.account === found.connection.account &&
      connection.externalId === found.connection.externalId,
  );
  return {
    cause: isTaken ? undefined : 'calendarEdit',
    async write(db) {
      if (isTaken) return;
      await saveSource(db, { id, kind, ...afterRead(found, phone.now.epochMs), lastError: null });
      await saveRead(db, id, found, records);
    },
  };
}

/** Since when a calendar has come back empty, while that is in doubt: from Monday 20:45 until Tuesday 20:45. */
function doubtedSince({ eventsAhead, emptySince }: Connection, { isEmpty }: FoundCalendar, now: number) {
  const since = Math.min(emptySince ?? now, now);
  return isEmpty && eventsAhead >= MANY_EVENTS && now - since < DAY ? since : null;
}

export function judgeReadings(
  readings: CalendarReading[],
  askedAt: number | null,
  records: Records,
  phone: PhoneStatus,
): Verdict {
  const now = phone.now.epochMs;
  const isAskedFor = isJustAsked(askedAt, now);
  return {
    cause: isAskedFor && readings.some(({ found }) => found) ? 'calendarEdit' : 'automatic',
    async write(db) {
      for (const { sourceId, externalId, found, problem } of readings) {
        const old = records.calendarSources.find(({ id }) => id === sourceId);
        if (old?.connection?.externalId !== externalId) continue;
        const emptySince = found && !isAskedFor ? doubtedSince(old.connection, found, now) : null;
        if (emptySince !== null) {
          await saveSource(
            db,
            { ...old, connection: { ...old.connection, emptySince }, lastError: 'empty' },
            old,
          );
          continue;
        }
        await saveSource(db, { ...old, ...(found && afterRead(found, now)), lastError: problem }, old);
        if (found) await saveRead(db, sourceId, found, records);
      }
    },
  };
}

/** The rules keep their links, and are marked as having lost their calendar. */
export const judgeDisconnect = (id: string): Verdict => ({
  cause: 'calendarEdit',
  write: (db) => deleteSource(db, id),
});
