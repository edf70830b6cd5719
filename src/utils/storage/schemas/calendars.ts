import * as v from 'valibot';

import { count, date, flag, minutes } from './values';

export const CALENDAR_KINDS = ['device', 'google'] as const;
export type CalendarKind = (typeof CALENDAR_KINDS)[number];

/** Why a calendar could not be read. Only the code is kept, since an error's text can quote an event or a token. */
const CALENDAR_PROBLEMS = [
  ...['denied', 'signedOut', 'refused', 'missing', 'hidden', 'busyOnly', 'popupBlocked'],
  ...['offline', 'unreachable', 'busy', 'timedOut', 'failed'],
  ...['incomplete', 'empty', 'malformed', 'tooMany', 'notCalendar', 'tooBig', 'unknownZone'],
] as const;
export type CalendarProblem = (typeof CALENDAR_PROBLEMS)[number];

const span = v.tuple([v.number(), v.number()]);

export const CalendarSourcesSchema = v.array(
  v.object({
    id: v.string(),
    kind: v.picklist(CALENDAR_KINDS),
    /** Empty if it came in a backup, and held an email address. */
    title: v.string(),
    /** Null on a phone that has the calendar only from a backup. */
    connection: v.nullable(
      v.object({
        externalId: v.string(),
        /** Null until a read has noted it. */
        account: v.nullable(v.string()),
        /** Another calendar had its title and account, so those cannot find it again. */
        hasNamesake: flag,
        salt: v.string(),
        /** How many events the last good read found ahead, matching or not. */
        eventsAhead: count,
        /** When reads began to find no event at all, while that is not yet believed. */
        emptySince: v.nullable(v.number()),
      }),
    ),
    /** The time of the last good read. */
    lastSyncAt: v.nullable(v.number()),
    lastError: v.fallback(v.nullable(v.picklist(CALENDAR_PROBLEMS)), 'failed'),
  }),
);
export type CalendarSource = v.InferOutput<typeof CalendarSourcesSchema>[number];

export const CalendarLinksSchema = v.array(
  v.object({
    sourceId: v.string(),
    ruleId: v.string(),
    /** What the events were matched with. The rule may have another by now. */
    keyword: v.nullable(v.string()),
    /** Changes whenever the keyword, the events or their span do. */
    digest: v.string(),
    /** Where the phone was when the events were turned into days. */
    zone: v.string(),
    /** The day numbers that the last sync covered. */
    span,
    covered: v.array(span),
    days: v.record(v.string(), count),
  }),
);
export type StoredLink = v.InferOutput<typeof CalendarLinksSchema>[number];

/** By calendar. */
export const FirstStartsSchema = v.record(v.string(), v.record(v.string(), minutes));

export const EventTimesSchema = v.array(
  v.object({
    start: v.number(),
    end: v.number(),
    allDay: flag,
  }),
);

export const MatchedEventsSchema = v.array(v.object({ keyword: v.string(), hash: v.string() }));
export type MatchedEvent = v.InferOutput<typeof MatchedEventsSchema>[number];

export const ProtectedAlarmsSchema = v.array(
  v.object({
    date,
    contextId: v.nullable(v.string()),
    wakeMinutes: minutes,
    against: v.string(),
    isOverChange: flag,
  }),
);
