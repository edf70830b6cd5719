import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';

import {
  type CalendarKind,
  type CalendarSource,
  linkedCalendars,
  type ListedCalendar,
  type Offer,
  type Outcome,
  troubleOf,
} from '../utils/calendars';
import { calendarName } from '../utils/format/calendars';
import { givesPlace } from '../utils/planning/kindRules';
import { readsSource } from '../utils/planning/links';
import { DAY } from '../utils/planning/units';
import { useApp } from './useApp';
import { useAppState, useSnapshot } from './useSnapshot';

export type { CalendarKind, CalendarSource, Offer };
export { troubleOf };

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
    choose: (calendar: ListedCalendar, lostId?: string) =>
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

/** The linked calendar that Home should mention, if any is not being read. */
export const useUnreadCalendar = () =>
  useSnapshot((snapshot) => {
    const source = linkedCalendars(snapshot).find(({ cause }) => cause);
    if (!source?.cause) return null;
    const placeRules = snapshot.rules.filter((rule) => rule.enabled && givesPlace(rule));
    return {
      cause: source.cause,
      name: calendarName(source),
      days: Math.floor((snapshot.now.epochMs - (source.lastSyncAt ?? 0)) / DAY),
      hasUsual:
        placeRules.some(({ type }) => type === 'otherwise') &&
        placeRules.some((rule) => readsSource(rule, source.id)),
    };
  });
