import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';

import { DAY } from '../../plugins/system-alarm';
import {
  type CalendarKind,
  type CalendarSource,
  type Offer,
  type OfferedCalendar,
  type Outcome,
  troubleOf,
} from '../utils/calendars';
import { readsSource, unreadBy } from '../utils/planning/links';
import { useApp } from './useApp';
import { useAppState, useSnapshot } from './useSnapshot';

export type { CalendarKind, CalendarSource, Offer, OfferedCalendar };
export { troubleOf };

const STALE_AFTER = 3 * DAY;

export function useCalendarSync() {
  const { syncNow, hasGoogle } = useApp().calendars;
  return { ...useAppState(({ calendars }) => calendars), syncNow, hasGoogle };
}

/** Connecting one kind of calendar: asking for access, choosing, and what went wrong. */
export function useCalendarConnection(kind: CalendarKind) {
  const { calendars } = useApp();
  const [{ offer, error }, setOutcome] = useState<Outcome>({});
  const [isBusy, setIsBusy] = useState(false);
  const running = useRef<Promise<unknown> | null>(null);
  const hasAsked = useRef(false);

  // Someone who signs in and chooses nothing would otherwise be left with access that they cannot see.
  useEffect(
    () => () =>
      void (hasAsked.current && Promise.resolve(running.current).then(() => calendars.release(kind))),
    [calendars, kind],
  );

  async function run(work: () => Promise<Outcome>) {
    if (running.current) return;
    setIsBusy(true);
    const outcome = work();
    running.current = outcome;
    setOutcome(await outcome);
    running.current = null;
    setIsBusy(false);
  }

  return {
    ...{ offer, error, isBusy },
    connect() {
      hasAsked.current = true;
      void run(() => calendars.connect(kind));
    },
    /** As a new calendar, or as the lost one with this id. */
    choose: (calendar: OfferedCalendar, lostId?: string) =>
      run(async () => {
        const outcome = await calendars.choose(kind, calendar, lostId);
        if (outcome.error || !offer) return { ...outcome, offer };
        const left = offer.calendars.filter((each) => each !== calendar);
        return left.length > 0
          ? { offer: { calendars: left, lost: offer.lost.filter(({ id }) => id !== lostId) } }
          : {};
      }),
    closeOffer: () => setOutcome({}),
    disconnect: (source: CalendarSource) => run(() => calendars.disconnect(source)),
    openSettings: () => void Linking.openSettings(),
  };
}

export type CalendarConnection = ReturnType<typeof useCalendarConnection>;

/** The one thing about linked calendars that Home should mention, if there is any. */
export const useCalendarConcern = () =>
  useSnapshot(({ calendarSources, inputs: { rules, calendars }, now, unlocked }) => {
    if (!calendars || calendarSources.length === 0) return null;
    const enabled = rules.filter((rule) => rule.enabled);
    const linked = calendarSources.filter(({ id }) => enabled.some((rule) => readsSource(rule, id)));
    const unread = linked.find(({ id }) => enabled.some((rule) => unreadBy(rule, calendars).includes(id)));
    // A time still to come was read under a wrong clock, or is being compared with one.
    const stale = linked.find(({ lastSyncAt }) => Math.abs(now.epochMs - (lastSyncAt ?? NaN)) >= STALE_AFTER);
    const hasUsual = enabled.some(({ type }) => type === 'otherwise');
    if (linked.length > 0 && unlocked.isConfirmedLocked) return { kind: 'locked', hasUsual } as const;
    if (unread) return { kind: 'unread', title: unread.title, hasUsual } as const;
    return stale
      ? ({
          kind: 'stale',
          title: stale.title,
          days: Math.floor((now.epochMs - (stale.lastSyncAt ?? 0)) / DAY),
        } as const)
      : null;
  });
