import * as v from 'valibot';

import { StoreError, type StoreNotices, type StorePort } from './port';
import { AccountSchema, afterPurchase, replyAt, TRIAL_DAYS } from './practiceAccount';

export const PRACTICE_STORE_KEY = 'practice-store';

const StateSchema = v.object({
  account: v.optional(v.nullable(AccountSchema), null),
  isUnreachable: v.optional(v.boolean(), false),
  cancelsPurchases: v.optional(v.boolean(), false),
  /** A store's clock never goes back, though the browser's may. */
  answeredAt: v.optional(v.number(), 0),
});
export type PracticeState = v.InferOutput<typeof StateSchema>;

const StoredSchema = v.fallback(v.pipe(v.string(), v.parseJson(), StateSchema), v.parse(StateSchema, {}));

/** The preview's store. It charges nothing, answers at once, and keeps its state in the browser. */
export function createPracticeStore(
  storage: Pick<Storage, 'getItem' | 'setItem'>,
  notices: StoreNotices,
  links: StorePort['links'],
): StorePort {
  const read = () => v.parse(StoredSchema, storage.getItem(PRACTICE_STORE_KEY));
  const write = (change: Partial<PracticeState>) =>
    storage.setItem(PRACTICE_STORE_KEY, JSON.stringify({ ...read(), ...change }));
  const now = () => Math.max(Date.now(), read().answeredAt + 1);

  function reach() {
    const state = read();
    if (state.isUnreachable) throw new StoreError('unreachable');
    return state;
  }

  async function status() {
    const reply = replyAt(reach().account, now());
    write({ answeredAt: reply.lastCheckedAt });
    return reply;
  }

  return {
    links,
    notices,
    status,
    restore: status,
    async offers() {
      const trial = reach().account ? null : ({ count: TRIAL_DAYS, unit: 'day' } as const);
      return [{ id: 'practice', price: '$2.99', period: { count: 1, unit: 'month' }, trial }];
    },
    async purchase() {
      const { account, cancelsPurchases } = reach();
      if (cancelsPurchases) throw new StoreError('cancelled');
      if (replyAt(account, now()).active) throw new StoreError('alreadyOwned');
      write({ account: afterPurchase(account, now()) });
      return status();
    },
    // Nothing happens in it unasked.
    onReply() {},
    practice: {
      switches: read,
      set: write,
      endSubscription() {
        const { account } = read();
        write({ account: account && { ...account, endsAt: now() } });
      },
    },
  };
}
