import type { FakeSystem } from '../../../../plugins/system-alarm/testing';
import { DAY } from '../../planning/units';
import { StoreError, type StorePort, type StoreProblem, type StoreReply, VOUCHED } from '../../subscription';
import { type Account, afterPurchase, replyAt, TRIAL_DAYS } from '../../subscription/practiceAccount';
import { FakeDatedNotices } from './FakeDatedNotices';
import type { Step } from './step';

/** An app store, the SDK's cache of it, and the phone's notifications about it. All outlive the app. */
export class FakeStore {
  /**
   * `offline` answers from the SDK's cache, if there is one. `hanging` never answers. With `revenueCatDown`
   * the phone's own store still sells, and vouches for what it has sold.
   */
  connection: 'online' | 'offline' | 'hanging' | 'revenueCatDown' = 'online';
  /** RevenueCat has heard of no renewal since this time. */
  behindSince: number | null = null;
  /** How each purchase fails. */
  refusal: StoreProblem | null = null;
  account: Account = null;
  /** False after a reinstall, until the purchase is restored. */
  isLinked = true;
  cached: StoreReply | null = null;
  timesAsked = 0;
  timesCharged = 0;
  /** The store's own clock. A test that sets the phone's wrong says here what the time really is. */
  realTime = () => this.system.now;
  private answeredAt = 0;
  private listener?: (reply: StoreReply) => void;
  private readonly datedNotices: FakeDatedNotices;

  constructor(readonly system: FakeSystem) {
    this.datedNotices = new FakeDatedNotices(system);
  }

  /** A paid subscription that renews, with no trial. The app learns of it when it next asks. */
  subscribe() {
    this.account = { paidFrom: this.realTime(), endsAt: null };
  }

  /** In the store's own settings: it runs to the end of its period. */
  cancel() {
    this.account &&= { ...this.account, endsAt: replyAt(this.account, this.realTime()).expiresAt };
  }

  /** At once, as by a refund. */
  expire() {
    this.account &&= { ...this.account, endsAt: this.realTime() };
  }

  /** A pending purchase goes through, and the SDK tells the app. */
  approve() {
    this.charge();
    this.listener?.(this.answer());
  }

  /** The SDK hands its cache to the listener, as it does when it starts. */
  replayCache() {
    if (this.cached) this.listener?.(this.cached);
  }

  get notified() {
    return this.datedNotices.notified;
  }

  get notices() {
    return this.datedNotices.held;
  }

  private charge() {
    [this.account, this.isLinked] = [afterPurchase(this.account, this.realTime()), true];
    this.timesCharged += 1;
  }

  private answer(): StoreReply {
    if (this.connection === 'revenueCatDown') {
      if (!replyAt(this.account, this.realTime()).active) throw new StoreError('unconfirmed');
      return VOUCHED;
    }
    const lastCheckedAt = (this.answeredAt = Math.max(this.realTime(), this.answeredAt + 1));
    const reply = replyAt(this.isLinked ? this.account : null, this.behindSince ?? lastCheckedAt);
    const active = lastCheckedAt < (reply.expiresAt ?? 0);
    const managementUrl = active ? 'https://store.example/manage' : null;
    return (this.cached = { ...reply, active, lastCheckedAt, managementUrl });
  }

  /** Nothing marks it as cached, and after three days its expiry is judged by the phone's clock. */
  private fromCache = (): StoreReply => {
    const { cached, system } = this;
    if (!cached) throw new StoreError('unreachable');
    const hasRunOut =
      system.now - cached.lastCheckedAt > 3 * DAY && system.now >= (cached.expiresAt ?? Infinity);
    return { ...cached, active: cached.active && !hasRunOut };
  };

  port(step: Step): StorePort {
    const fail = (problem: StoreProblem = 'unreachable'): never => {
      throw new StoreError(problem);
    };
    const call = <T>(online: () => T, offline: () => T = fail) =>
      step(() => {
        this.timesAsked += 1;
        if (this.connection === 'hanging') return new Promise<T>(() => {});
        return this.connection === 'offline' ? offline() : online();
      });
    return {
      links: { terms: 'https://app.example/terms', privacy: 'https://app.example/privacy' },
      status: () => call(() => this.answer(), this.fromCache),
      restore: () => call(() => ((this.isLinked = true), this.answer()), this.fromCache),
      offers: () =>
        call(() => {
          const trial = this.account ? null : ({ count: TRIAL_DAYS, unit: 'day' } as const);
          return [
            { id: 'monthly', price: '£2.49', period: { count: 1, unit: 'month' }, trial },
            { id: 'yearly', price: '£19.99', period: { count: 1, unit: 'year' }, trial: null },
          ];
        }),
      purchase: () =>
        call(() => {
          if (this.refusal) fail(this.refusal);
          if (replyAt(this.account, this.realTime()).active) fail('alreadyOwned');
          this.charge();
          return this.answer();
        }),
      onReply: (listener) => void (this.listener = listener),
      notices: this.datedNotices.port(step),
    };
  }
}
