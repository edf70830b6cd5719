import * as v from 'valibot';

import { count, date, minutes } from './values';

export const CALENDAR_KINDS = ['device', 'google'] as const;
export type CalendarKind = (typeof CALENDAR_KINDS)[number];

/** Why a calendar could not be read. Only the code is kept, since an error's text can quote an event or a token. */
const CALENDAR_PROBLEMS = [
  ...['denied', 'signedOut', 'refused', 'missing', 'hidden', 'popupBlocked'],
  ...['offline', 'unreachable', 'busy', 'timedOut', 'failed'],
  ...['incomplete', 'malformed', 'tooMany', 'notCalendar', 'tooBig', 'unknownZone'],
] as const;
export type CalendarProblem = (typeof CALENDAR_PROBLEMS)[number];

export const CalendarSourcesSchema = v.array(
  v.object({
    id: v.string(),
    kind: v.picklist(CALENDAR_KINDS),
    title: v.string(),
    /** Null on a phone that has the calendar only from a backup. */
    connection: v.nullable(v.object({ externalId: v.string(), salt: v.string() })),
    lastSyncAt: v.nullable(v.number()),
    lastError: v.fallback(v.nullable(v.picklist(CALENDAR_PROBLEMS)), 'failed'),
  }),
);
export type CalendarSource = v.InferOutput<typeof CalendarSourcesSchema>[number];

export const CalendarLinksSchema = v.array(
  v.object({
    sourceId: v.string(),
    ruleId: v.string(),
    /** Changes whenever the events or their span do. */
    digest: v.string(),
    /** Where the phone was when the events were turned into days. */
    zone: v.string(),
    /** The day numbers that the last sync covered. */
    span: v.tuple([v.number(), v.number()]),
    days: v.record(v.string(), count),
  }),
);
export type StoredLink = v.InferOutput<typeof CalendarLinksSchema>[number];

export const EventTimesSchema = v.array(
  v.object({
    start: v.number(),
    end: v.number(),
    allDay: v.pipe(
      v.number(),
      v.transform((flag) => flag === 1),
    ),
  }),
);

export const HoldsSchema = v.array(
  v.object({ date, contextId: v.nullable(v.string()), wakeMinutes: minutes, against: v.string() }),
);
