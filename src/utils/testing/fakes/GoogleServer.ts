import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const SCOPE = 'https://www.googleapis.com/auth/calendar.readonly';

type Time = { date?: string; dateTime?: string };
export type GoogleEvent = { id: string; start?: Time; end?: Time } & Record<string, unknown>;

/** An error as Google writes it, a reply that never comes or is cut short, or any other body. */
export type Fault = { status: number; reason?: string } | 'hang' | 'cut' | { body: string };

/** Keeps the fields that a mask such as "kind,items(id,start)" names, to one level. */
function masked(page: Record<string, unknown> & { items: object[] }, mask: string | null) {
  if (!mask) return page;
  const named = (object: object) =>
    Object.entries(object).filter(([field]) => new RegExp(`\\b${field}\\b`).test(mask));
  return {
    ...Object.fromEntries(named(page)),
    items: page.items.map((item) => Object.fromEntries(named(item))),
  };
}

/**
 * Google's sign-in for web pages and its Calendar API, on loopback, written from their documentation.
 * It shows that the app copes with these replies, not that Google gives them.
 */
export class GoogleServer {
  static readonly CLIENT_ID = '1234-test.apps.googleusercontent.com';
  url = '';
  calendars: {
    id: string;
    summary: string;
    primary?: boolean;
    accessRole?: string;
    events: GoogleEvent[];
  }[] = [];
  /** Google may give fewer than were asked for. */
  pageSize = 2500;
  /** What the user does on the consent page. */
  consent: 'allows' | 'denies' | 'unticksCalendars' = 'allows';
  /** One is taken for each request for events. Null lets that request through. */
  faults: (Fault | null)[] = [];
  readonly validTokens = new Set<string>();
  readonly issuedTokens: string[] = [];
  readonly requests: { url: URL; at: number }[] = [];
  private readonly server = createServer((request, response) => void this.answer(request, response));

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  reset() {
    Object.assign(this, { calendars: [], pageSize: 2500, consent: 'allows', faults: [] });
    this.validTokens.clear();
    this.issuedTokens.length = this.requests.length = 0;
  }

  stop() {
    this.server.close().closeAllConnections();
  }

  issueToken() {
    const token = `ya29.secret-token-${this.issuedTokens.length}`;
    this.issuedTokens.push(token);
    this.validTokens.add(token);
    return token;
  }

  private signIn(query: URLSearchParams, response: ServerResponse) {
    const isKnown = query.get('client_id') === GoogleServer.CLIENT_ID && query.get('scope') === SCOPE;
    if (!isKnown || query.get('response_type') !== 'token' || query.has('code_challenge_method')) {
      return response.writeHead(400).end('Error 400: invalid_request');
    }
    const scope = this.consent === 'allows' ? SCOPE : 'openid';
    const outcome: Record<string, string> =
      this.consent === 'denies'
        ? { error: 'access_denied' }
        : { access_token: this.issueToken(), token_type: 'Bearer', expires_in: '3599', scope };
    const fragment = new URLSearchParams({ ...outcome, state: query.get('state') ?? '' });
    return response.writeHead(302, { Location: `${query.get('redirect_uri')}#${fragment}` }).end();
  }

  private pageOf(kind: string, all: object[], query: URLSearchParams) {
    const from = Number(query.get('pageToken') ?? 0);
    const to = from + Math.min(this.pageSize, Number(query.get('maxResults') ?? 250));
    const page = { kind, items: all.slice(from, to), ...(to < all.length && { nextPageToken: String(to) }) };
    return JSON.stringify(masked(page, query.get('fields')));
  }

  private async answer(request: IncomingMessage, response: ServerResponse) {
    const url = new URL(request.url ?? '', this.url);
    const { pathname, searchParams: query } = url;
    response
      .setHeader('Access-Control-Allow-Origin', '*')
      .setHeader('Access-Control-Allow-Headers', 'authorization');
    if (request.method === 'OPTIONS') return response.end();
    this.requests.push({ url, at: performance.now() });
    if (pathname === '/o/oauth2/v2/auth') return this.signIn(query, response);

    response.setHeader('Content-Type', 'application/json; charset=UTF-8');
    const refuse = (code: number, reason = 'backendError') =>
      response
        .writeHead(code)
        .end(JSON.stringify({ error: { errors: [{ reason }], code, message: reason } }));
    if (pathname === '/revoke') {
      const token = new URLSearchParams(await text(request)).get('token') ?? '';
      return this.validTokens.delete(token)
        ? response.end('{}')
        : response.writeHead(400).end('{"error":"invalid_token"}');
    }
    if (!this.validTokens.has(request.headers.authorization?.replace('Bearer ', '') ?? ''))
      return refuse(401, 'authError');
    if (pathname === '/calendar/v3/users/me/calendarList') {
      return response.end(
        this.pageOf(
          'calendar#calendarList',
          this.calendars.map(({ events: _, ...calendar }) => calendar),
          query,
        ),
      );
    }

    const calendar = this.calendars.find(
      ({ id }) => pathname === `/calendar/v3/calendars/${encodeURIComponent(id)}/events`,
    );
    if (!calendar) return refuse(404, 'notFound');
    const [min, max] = [Date.parse(query.get('timeMin') ?? ''), Date.parse(query.get('timeMax') ?? '')];
    if (!(min < max) || query.get('singleEvents') !== 'true') return refuse(400, 'timeRangeEmpty');
    const at = (time?: Time) => Date.parse(time?.dateTime ?? time?.date ?? '');
    const overlapping = calendar.events.filter(({ start, end }) => !(at(end) <= min || at(start) >= max));
    const body = this.pageOf('calendar#events', overlapping, query);
    const fault = this.faults.shift();
    if (!fault) return response.end(body);
    if (fault === 'hang') return undefined;
    if (fault !== 'cut')
      return 'body' in fault ? response.end(fault.body) : refuse(fault.status, fault.reason);
    response.writeHead(200, { 'Content-Length': Buffer.byteLength(body) });
    return response.write(body.slice(0, body.length / 2), () => response.destroy());
  }
}
