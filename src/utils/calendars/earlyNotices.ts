// The notification before the next morning with an early event. The phone holds it, so it comes with the app closed.
import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import equal from 'fast-deep-equal';

import { instantOf } from '../../../plugins/system-alarm';
import type { Engine } from '../engine/engine';
import type { Snapshot } from '../engine/snapshot';
import { latestWins } from '../outputs/latestWins';
import { addDays } from '../planning/days';
import { formatTime } from '../planning/time';
import type { CalendarPorts } from './ports';

type Notice = Snapshot['earlyNotices'][number];

const idOf = ({ date }: Notice) => `early-event-${date}`;

/** Those whose evening has come, which stay on screen until they are dealt with, and the next. */
function noticesFor({ earlyEvents, settings, now }: Snapshot, ports: CalendarPorts): Notice[] {
  const notices: Notice[] = [];
  for (const { date, startMinutes } of earlyEvents) {
    const at = instantOf(addDays(date, -1), settings.eveningMinutes, ports.offsetsAround(now));
    notices.push({ date, startMinutes, at });
    if (at > now.epochMs) break;
  }
  return notices;
}

/** Gives a function that keeps them in step with a snapshot, or with none after Delete all data. */
export function createEarlyNotices(engine: Pick<Engine, 'remember'>, ports: CalendarPorts) {
  const port = ports.earlyNotices;
  let given: Notice[] | undefined;
  let givenWording: string | undefined;

  async function show(notice: Notice, { now, hour12 }: Snapshot) {
    const { date, startMinutes, at } = notice;
    // After midnight its sound would be an alarm of its own.
    if (date <= now.date) return;
    const time = formatTime(startMinutes, hour12);
    const body = `${t`Your first event starts at ${time}.`} ${t`Open the app to wake in time for it.`}`;
    await port.show(idOf(notice), { title: t`Early event tomorrow`, body, ...(at > now.epochMs && { at }) });
  }

  return latestWins(async (snapshot: Snapshot | null) => {
    const old = given ?? snapshot?.earlyNotices ?? [];
    const wanted = snapshot ? noticesFor(snapshot, ports) : [];
    const wording = `${i18n.locale} ${snapshot?.hour12}`;
    // At a launch the waiting one is set again: Android forgets it when the app is force-stopped.
    if (given && wording === givenWording && equal(wanted, old)) return;
    for (const notice of old)
      if (!wanted.some(({ date }) => date === notice.date)) await port.withdraw(idOf(notice));
    if (!snapshot) return void (given = []);
    const hasCome = ({ date, startMinutes }: Notice) =>
      old.some(
        (each) => each.date === date && each.startMinutes <= startMinutes && each.at <= snapshot.now.epochMs,
      );
    for (const notice of wanted) if (!hasCome(notice)) await show(notice, snapshot);
    [given, givenWording] = [wanted, wording];
    if (!equal(wanted, old)) await engine.remember({ earlyNotices: wanted });
  });
}
