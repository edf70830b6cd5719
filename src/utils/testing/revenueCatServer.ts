// RevenueCat's HTTP API on loopback, as far as its browser SDK uses it with a test key.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type Account, afterPurchase, replyAt, TRIAL_DAYS } from '../subscription/practiceAccount';

const PRODUCT = 'planner_monthly';
const MANAGEMENT_URL = 'https://store.example/manage';

const OFFERINGS = {
  current_offering_id: 'default',
  offerings: [
    {
      ...{ identifier: 'default', description: 'The usual offer', metadata: null },
      packages: [{ identifier: '$rc_monthly', platform_product_identifier: PRODUCT }],
    },
  ],
};

const toTheSecond = (at: number) => new Date(at).toISOString().replace(/\.\d+/, '');

function customer(account: Account, now: number) {
  const { expiresAt, trial, willRenew } = replyAt(account, now);
  const dates = { purchase_date: toTheSecond(0), expires_date: toTheSecond(expiresAt ?? 0) };
  const subscription = {
    ...{ ...dates, original_purchase_date: dates.purchase_date, store: 'test_store', is_sandbox: true },
    period_type: trial ? 'trial' : 'normal',
    unsubscribe_detected_at: willRenew ? null : toTheSecond(now),
  };
  return {
    request_date: toTheSecond(now),
    request_date_ms: now,
    subscriber: {
      ...{
        original_app_user_id: 'visitor',
        first_seen: toTheSecond(0),
        non_subscriptions: {},
        other_purchases: {},
      },
      management_url: account && MANAGEMENT_URL,
      entitlements: account ? { pro: { product_identifier: PRODUCT, ...dates } } : {},
      subscriptions: account ? { [PRODUCT]: subscription } : {},
    },
  };
}

function products(account: Account) {
  const base = {
    period_duration: 'P1M',
    cycle_count: 1,
    price: { amount_micros: 2_490_000, currency: 'GBP' },
  };
  const trial = account ? null : { period_duration: `P${TRIAL_DAYS}D`, cycle_count: 1, price: null };
  return {
    product_details: [
      {
        ...{
          identifier: PRODUCT,
          title: 'Wake Time Planner',
          description: null,
          product_type: 'subscription',
        },
        default_purchase_option_id: 'usual',
        purchase_options: { usual: { id: 'usual', price_id: 'price', base, trial } },
      },
    ],
  };
}

export class RevenueCatServer {
  account: Account = null;
  outage: 'dropped' | 'serverError' | null = null;
  /** Each request's method, path and body. */
  readonly requests: string[] = [];
  private clockOffset = 0;

  private readonly server = createServer(async (request, response) => {
    const allowAll = ['Origin', 'Headers', 'Methods'].map((what) => [`Access-Control-Allow-${what}`, '*']);
    const send = (status: number, body: object) =>
      response
        .writeHead(status, [...allowAll, ['Content-Type', 'application/json']].flat())
        .end(JSON.stringify(body));
    if (this.outage === 'dropped') return request.socket.destroy();
    if (request.method === 'OPTIONS') return send(200, {});
    const call = `${request.method} ${request.url?.split('?')[0]}`;
    this.requests.push(`${call} ${(await request.toArray()).join('')}`.trim());
    if (this.outage) return send(500, { code: 7110, message: 'Internal server error' });
    const body = this.answer(call);
    return body ? send(200, body) : send(404, { code: 7259, message: 'Not found' });
  });

  /** Its own clock, which runs on from what is set. */
  get now() {
    return Date.now() + this.clockOffset;
  }

  set now(at: number) {
    this.clockOffset = at - Date.now();
  }

  private answer(call: string) {
    if (call === 'POST /v1/receipts')
      return customer((this.account = afterPurchase(this.account, this.now)), this.now);
    if (/^GET \/v1\/subscribers\/[^/]+$/.test(call)) return customer(this.account, this.now);
    if (/^GET \/v1\/subscribers\/[^/]+\/offerings$/.test(call)) return OFFERINGS;
    if (/^GET \/rcbilling\/v1\/subscribers\/[^/]+\/products$/.test(call)) return products(this.account);
    return call === 'GET /rcbilling/v1/branding' ? {} : null;
  }

  /** Gives its address. */
  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  close() {
    this.server.closeAllConnections();
    this.server.close();
  }
}
