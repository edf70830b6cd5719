// Google's Calendar API, for any way of signing in.
import { create, isAxiosError } from 'axios';
import * as v from 'valibot';

import { CalendarError, type CalendarEvent, type CalendarProvider, MAX_EVENTS, type Period } from '../ports';
import { CALENDAR_FIELDS, CalendarSchema, EVENT_FIELDS, eventsOf, PageSchema, reasonOf } from './replies';

export const GOOGLE_SCOPE = 'https://www.googleapis.com/auth/calendar.readonly';

export interface GoogleAuth {
  /** False if the user backed out. */
  signIn(): Promise<boolean>;
  /** Never asks the user anything. `refused` is a token that Google has just turned down. */
  token(signal: AbortSignal, refused?: string): Promise<string>;
  signOut(): Promise<void>;
}

interface Options {
  origin?: string;
  timeoutMs?: number;
  /** The first wait before a retry. Each next one is twice as long. */
  backoffMs?: number;
}

const RETRIES = 3;
const RATE_LIMITS = ['rateLimitExceeded', 'userRateLimitExceeded'];
const QUOTAS = ['quotaExceeded', 'dailyLimitExceeded'];
/** The most that Google gives in a page. */
const [CALENDARS_PER_PAGE, EVENTS_PER_PAGE] = [250, 2500];

const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

function problemWith(error: unknown) {
  if (!isAxiosError(error)) return 'failed';
  const { status = 0, data } = error.response ?? {};
  const reason = reasonOf(data);
  if (['ECONNABORTED', 'ETIMEDOUT', 'ERR_CANCELED'].includes(error.code ?? '')) return 'timedOut';
  if (status === 0) return 'unreachable';
  if (status === 200) return 'incomplete';
  if (status === 401) return 'signedOut';
  if (status === 404 || status === 410) return 'missing';
  if (status === 429 || status >= 500 || [...RATE_LIMITS, ...QUOTAS].includes(reason)) return 'busy';
  if (reason === 'accessNotConfigured') return 'refused';
  return status === 403 ? 'denied' : 'failed';
}

export function createGoogleCalendars(auth: GoogleAuth, options: Options = {}): CalendarProvider {
  const { origin = 'https://www.googleapis.com', timeoutMs = 15_000, backoffMs = 1000 } = options;
  const http = create({ baseURL: `${origin}/calendar/v3`, timeout: timeoutMs });

  /** The requests of one sync, which share a token. */
  async function openSession(opening: AbortSignal) {
    let token = await auth.token(opening);

    async function get(path: string, params: object, signal: AbortSignal): Promise<unknown> {
      for (let retries = 0, isRefreshed = false; ;) {
        const sent = token;
        try {
          return (await http.get(path, { params, signal, headers: { Authorization: `Bearer ${sent}` } }))
            .data;
        } catch (error) {
          const problem = problemWith(error);
          if (problem === 'signedOut' && !isRefreshed) {
            isRefreshed = true;
            if (token === sent) token = await auth.token(signal, sent);
          } else if (problem === 'busy' && retries < RETRIES) {
            await wait(backoffMs * (2 ** retries++ + Math.random()));
          } else throw new CalendarError(problem);
        }
      }
    }

    /** `take` tells whether it wants more. An empty page can be followed by a full one. */
    return async function eachPage(
      path: string,
      params: object,
      signal: AbortSignal,
      take: (items: unknown[]) => boolean,
    ) {
      const seen = new Set<string | undefined>();
      for (let pageToken: string | undefined; !seen.has(pageToken);) {
        seen.add(pageToken);
        const page = v.safeParse(PageSchema, await get(path, { ...params, pageToken }, signal));
        if (!page.success) break;
        pageToken = page.output.nextPageToken;
        if (!take(page.output.items ?? []) || !pageToken) return;
      }
      throw new CalendarError('incomplete');
    };
  }

  async function calendars(signal: AbortSignal) {
    const eachPage = await openSession(signal);

    const eventsIn =
      (id: string) =>
      async ({ start, end }: Period, reading: AbortSignal) => {
        const events: CalendarEvent[] = [];
        const [timeMin, timeMax] = [new Date(start).toISOString(), new Date(end).toISOString()];
        const params = {
          timeMin,
          timeMax,
          singleEvents: true,
          maxResults: EVENTS_PER_PAGE,
          fields: EVENT_FIELDS,
        };
        const take = (items: unknown[]) => events.push(...eventsOf(items)) <= MAX_EVENTS;
        await eachPage(`/calendars/${encodeURIComponent(id)}/events`, params, reading, take);
        return events;
      };

    const listed: unknown[] = [];
    // One that is only hidden from Google's own list is still there to be read.
    const params = { showHidden: true, maxResults: CALENDARS_PER_PAGE, fields: CALENDAR_FIELDS };
    await eachPage('/users/me/calendarList', params, signal, (items) => listed.push(...items) >= 0);
    const parsed = v.safeParse(v.array(CalendarSchema), listed);
    if (!parsed.success) throw new CalendarError('incomplete');
    const account = parsed.output.find(({ primary }) => primary)?.id ?? '';
    return parsed.output.map(({ id, summary, summaryOverride, accessRole }) => ({
      id,
      title: summaryOverride || summary || '',
      account,
      isBusyOnly: accessRole === 'freeBusyReader',
      events: eventsIn(id),
    }));
  }

  return { connect: auth.signIn, calendars, disconnect: auth.signOut };
}
