/** Notifications that the phone delivers without the app. A notice replaces the one with its id. */
export interface DatedNotices<Id extends string = string> {
  /** At once, or at this instant. */
  show(id: Id, notice: { title: string; body: string; at?: number }): Promise<void>;
  /** Whether it is waiting or on screen. */
  withdraw(id: Id): Promise<void>;
}
