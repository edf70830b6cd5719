import type { FakeSystem } from '../../../../plugins/system-alarm/testing';
import type { DatedNotices } from '../../outputs/datedNotices';
import type { Step } from './step';

interface Notice {
  title: string;
  body: string;
  at: number;
}

/** Notifications that the phone holds until their time. They outlive the app. */
export class FakeDatedNotices {
  private readonly byId = new Map<string, Notice>();
  private readonly past = new Set<Notice>();

  constructor(private readonly system: FakeSystem) {}

  private hasCome = ({ at }: Notice) => at <= this.system.now;

  /** Every notification that has come so far. */
  get notified() {
    return [...this.past, ...this.held.filter(this.hasCome)].sort((a, b) => a.at - b.at);
  }

  /** Those that are waiting or on screen. */
  get held() {
    return [...this.byId.values()];
  }

  private withdraw(id: string) {
    const notice = this.byId.get(id);
    if (notice && this.hasCome(notice)) this.past.add(notice);
    this.byId.delete(id);
  }

  port = (step: Step): DatedNotices => ({
    show: (id, { title, body, at }) =>
      step(() => {
        this.withdraw(id);
        this.byId.set(id, { title, body, at: at ?? this.system.now });
      }),
    withdraw: (id) => step(() => this.withdraw(id)),
  });
}
