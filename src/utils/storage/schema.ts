// The shape of all that is read from the database. A restored file is outside input, so nothing is cast.
import * as v from 'valibot';

import type { MorningChange } from '../planning/changes';
import { MAX_MINUTES_NEEDED } from '../planning/earlyEvents';
import { CONTEXT_COLOURS, DECISION_SOURCES } from '../planning/types';
import { StorageError } from './database';
import { CalendarSourcesSchema } from './schemas/calendars';
import { EntitlementSchema } from './schemas/entitlement';
import { between, count, date, minutes } from './schemas/values';

export * from './schemas/calendars';
export { ContextsSchema } from './schemas/contexts';
export { DayKindsSchema } from './schemas/dayKinds';
export type { Entitlement } from './schemas/entitlement';
export { RulesSchema } from './schemas/rules';

const colour = v.picklist(CONTEXT_COLOURS);
const planSource = v.picklist(['auto', ...DECISION_SOURCES]);
const choice = { contextId: v.nullable(v.string()), wakeMinutes: v.nullable(minutes) };

const changeFields = v.object({
  source: v.picklist(['override', 'prompt']),
  ...choice,
  dayKindId: v.nullable(v.string()),
  isOff: v.boolean(),
  swap: v.nullable(v.object({ date, contextIdBefore: v.nullable(v.string()) })),
});

export const ChangesSchema: v.GenericSchema<unknown, MorningChange[]> = v.array(
  v.object({
    date,
    turn: count,
    ...changeFields.entries,
    undo: v.nullable(v.object({ before: v.partial(changeFields), otherDate: v.nullable(date) })),
  }),
);

export const EARLIEST_EVENING = 17 * 60;
export const LATEST_EVENING = 23 * 60 + 30;

export const SettingsSchema = v.object({
  notificationsOn: v.optional(v.boolean(), true),
  backupOn: v.optional(v.boolean(), false),
  eveningMinutes: v.optional(between(EARLIEST_EVENING, LATEST_EVENING), 20 * 60),
  unanswered: v.optional(
    v.union([v.picklist(['off', 'earliest']), v.object({ contextId: v.string() })]),
    'off',
  ),
  /** The calendars in which early events are looked for, and the time from waking to an event. */
  watchedCalendars: v.optional(v.array(v.string()), []),
  minutesNeeded: v.optional(between(0, MAX_MINUTES_NEEDED), 60),
  /** The region may be one that only another version's table has. */
  publicHolidays: v.optional(
    v.nullable(v.object({ region: v.string(), keys: v.array(v.string()), dayKindId: v.string() })),
    null,
  ),
  /** Set up before there was a subscription, and so keeps what was free then. */
  earlyUser: v.optional(v.boolean(), false),
  /** When planning began, or the data was restored. `date` is the first that History can have. */
  setUp: v.optional(
    v.nullable(v.object({ date, at: v.number(), offsetMinutes: v.optional(v.number()) })),
    null,
  ),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

const MorningSchema = v.object({
  date,
  turn: count,
  kind: v.picklist(['alarm', 'off', 'ask']),
  source: planSource,
  ...choice,
  /** As it is called and coloured now, so that the morning outlives a change to it. Skipped mornings have it too. */
  context: v.nullable(v.object({ name: v.string(), colour })),
  dayKindName: v.optional(v.nullable(v.string()), null),
  /** The time that really rings, or that would have but for a skip. */
  shownMinutes: v.nullable(minutes),
  /** When it is over if nothing rings. */
  closingMinutes: minutes,
  /** An edit would have moved its alarm into the past, so it stays as it was. */
  kept: v.boolean(),
});
/** A plan with its date, and all that History needs of it. */
export type Morning = v.InferOutput<typeof MorningSchema>;

const ProgressSchema = v.object({
  /** The earliest unfinished morning, as it was last planned. */
  open: MorningSchema,
  /** The clock when this last changed. */
  seen: v.object({ at: v.number(), offsetMinutes: v.number() }),
  /** The last few dates that were open, newest first. Any of them may be the one that a right clock gave. */
  openDates: v.array(date),
  /** The ring that has not yet ended, if it has been snoozed, and how often. */
  snoozed: v.nullable(v.object({ date, turn: count, count })),
});
export type Progress = v.InferOutput<typeof ProgressSchema>;

/** This phone's own state. It can all be worked out again, so what cannot be read is dropped. */
export const PhoneStateSchema = v.object({
  onboardingDone: v.fallback(v.boolean(), false),
  /** Null until there are two contexts. */
  progress: v.fallback(v.nullable(ProgressSchema), null),
  /** Names the last journal entry copied, in case the app died before acknowledging it. */
  journalMark: v.fallback(v.nullable(v.string()), null),
  /** Null until the store has answered. */
  entitlement: v.fallback(v.nullable(EntitlementSchema), null),
  /** Names the alarm that "Tomorrow is ready" last stood for. */
  announced: v.fallback(v.nullable(v.string()), null),
  /** By date, the start of an early event for which the user has kept the alarm. No backup may hold it. */
  keptEarly: v.fallback(v.record(v.string(), minutes), {}),
  /** The early events whose notifications the phone has been given. */
  earlyNotices: v.fallback(v.array(v.object({ date, startMinutes: minutes, at: v.number() })), []),
  /** The disconnected calendars that links still name, so that connecting one again revives them. */
  disconnectedCalendars: v.fallback(CalendarSourcesSchema, []),
});
export type PhoneState = v.InferOutput<typeof PhoneStateSchema>;

export const HistorySchema = v.array(
  v.object({
    date,
    turn: count,
    wakeMinutes: v.nullable(minutes),
    contextName: v.nullable(v.string()),
    contextColour: v.nullable(colour),
    dayKindName: v.nullable(v.string()),
    /** Null for a question that nobody answered. */
    source: v.nullable(planSource),
    outcome: v.picklist(['rang', 'upEarly', 'missed', 'unknown', 'skipped', 'noAlarm', 'notArmed']),
    snoozes: count,
  }),
);
export type HistoryRow = v.InferOutput<typeof HistorySchema>[number];

/** Before format 8 an event had no time of its alarm. */
export const AlarmEventsSchema = v.array(
  v.object({ date, minutes: v.nullable(minutes), kind: v.string(), at: v.number() }),
);

export function parseStored<Output>(schema: v.GenericSchema<unknown, Output>, value: unknown): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw new StorageError('unreadable', result.issues[0].message);
  return result.output;
}
