// What the app asks Google for, and how it reads the replies.
import * as v from 'valibot';

import type { CalendarEvent } from '../ports';

export const CALENDAR_FIELDS = 'kind,nextPageToken,items(id,summary,summaryOverride,primary,accessRole)';
/** No location, description or guest's name is ever fetched. */
export const EVENT_FIELDS =
  'kind,nextPageToken,items(id,recurringEventId,eventType,status,summary,start,end,attendees(self,responseStatus))';

/** It must show in some way that it is a page, or any empty reply would pass for an empty calendar. */
export const PageSchema = v.pipe(
  v.object({
    kind: v.optional(v.string()),
    nextPageToken: v.optional(v.string()),
    items: v.optional(v.array(v.unknown())),
  }),
  v.check(({ kind, nextPageToken, items }) =>
    Boolean(items ?? nextPageToken ?? kind?.startsWith('calendar#')),
  ),
);

export const CalendarSchema = v.object({
  id: v.string(),
  summary: v.optional(v.string()),
  summaryOverride: v.optional(v.string()),
  primary: v.optional(v.boolean()),
  accessRole: v.optional(v.string()),
});

const ErrorSchema = v.object({ error: v.object({ errors: v.array(v.object({ reason: v.string() })) }) });

export const reasonOf = (body: unknown) => (v.is(ErrorSchema, body) && body.error.errors[0]?.reason) || '';

const TimeSchema = v.optional(
  v.object({
    date: v.optional(v.pipe(v.string(), v.isoDate())),
    // Without its offset, a time would be read in whatever zone the runtime is in.
    dateTime: v.optional(v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/))),
  }),
);

const EventSchema = v.object({
  id: v.optional(v.string(), ''),
  recurringEventId: v.optional(v.string()),
  eventType: v.optional(v.string(), 'default'),
  status: v.optional(v.string()),
  summary: v.optional(v.string(), ''),
  start: v.fallback(TimeSchema, undefined),
  end: v.fallback(TimeSchema, undefined),
  attendees: v.optional(
    v.array(v.object({ self: v.optional(v.boolean()), responseStatus: v.optional(v.string()) })),
  ),
});

/** A working location called "Home" says nothing of where anyone sleeps. */
const IGNORED_TYPES = ['workingLocation', 'birthday', 'focusTime'];

const UNREADABLE: CalendarEvent = { id: '', title: '', start: NaN, end: NaN, allDay: false };

export const eventsOf = (items: unknown[]) =>
  items.flatMap((item): CalendarEvent | [] => {
    const parsed = v.safeParse(EventSchema, item);
    if (!parsed.success) return UNREADABLE;
    const { id, recurringEventId, eventType, status, summary, start, end, attendees } = parsed.output;
    const isDeclined = attendees?.some(({ self, responseStatus }) => self && responseStatus === 'declined');
    if (status === 'cancelled' || isDeclined || IGNORED_TYPES.includes(eventType)) return [];
    const allDay = start?.date !== undefined;
    const instant = (time: typeof start) => Date.parse((allDay ? time?.date : time?.dateTime) ?? '');
    // By its series' id, a series that is made private is known in its later years too.
    return { id: recurringEventId ?? id, title: summary, allDay, start: instant(start), end: instant(end) };
  });
