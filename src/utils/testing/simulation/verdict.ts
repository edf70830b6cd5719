// What became of a morning, and whether the app was at fault.
import { type AlarmAt, type Delivered, FakeIphone } from '../../../../plugins/system-alarm/testing';
import { alarmWords } from '../../engine/alarmWords';
import { HOUR } from '../../planning/units';
import { after, local } from './dates';
import { type Row, silentRow, type TrueRows } from './history';
import type { Life } from './life';
import { add, type Outcome, WITHOUT_ALARM } from './result';
import type { Heard } from './rings';
import type { Wish } from './wishes';

export interface Morning {
  date: string;
  wish: Wish;
  dueAt: number | null;
  heard: Heard[];
  /** The question or warning that was on the screen when the light went out. */
  notice?: Delivered;
  isPastLastWarning?: boolean;
  isUpEarly?: boolean;
  /** `held` is the alarm that the system had beforehand. */
  outage?: { from: number; until: number; held?: AlarmAt; wasToldMissed: boolean; wasRefused: boolean };
  flownOver?: { held?: AlarmAt };
}

/** It counts only if it came on the date's own eve, and Home has not said Armed since. */
export function noticeAbout(life: Life, date: string): Delivered | undefined {
  const notice = life.system.onScreen.get(`evening-${date}`);
  const since = life.reassured.date === date ? life.reassured.at + 1 : life.at(after(date, -1), 0);
  return notice && notice.at >= since ? notice : undefined;
}

/** The morning as things stand at bedtime. */
export function awaitMorning(life: Life, date: string, wish: Wish): Morning {
  const { system } = life;
  const isPastLastWarning =
    system instanceof FakeIphone &&
    system.waiting.length === 0 &&
    Boolean(system.delivered.findLast(({ date }) => date !== '')?.body.includes(alarmWords().lastEvening));
  const dueAt = wish.minutes === null ? null : life.at(date, wish.minutes);
  return { date, wish, dueAt, heard: [], notice: noticeAbout(life, date), isPastLastWarning };
}

const warnsOfSilence = ({ notice }: Morning) => /to arm it|No alarm is set/.test(notice?.body ?? '');
const warnsOfRing = ({ notice }: Morning) => /will ring|it rings at/.test(notice?.body ?? '');
const wasOffAt = ({ outage }: Morning, at: number) =>
  outage !== undefined && outage.from < at && at <= outage.until;

function isRight({ at, label }: Heard, morning: Morning, life: Life) {
  const { dueAt, outage, wish } = morning;
  if (dueAt === null || morning.isUpEarly || label !== (life.wishes.nameOf(wish) ?? 'Wake up')) return false;
  return at === dueAt || (wasOffAt(morning, dueAt) && at === outage?.until && at - dueAt <= HOUR);
}

function ifSilent(morning: Morning, life: Life): Outcome | { fault: string } {
  const { dueAt, outage, wish } = morning;
  if (morning.flownOver) return 'lost to the date line';
  if (morning.isUpEarly) return 'up early';
  if (dueAt === null && wish.source !== null) return 'wanted no alarm';
  if (warnsOfSilence(morning)) return dueAt === null ? 'asked, and not answered' : WITHOUT_ALARM[0];
  if (outage && wasOffAt(morning, dueAt ?? life.at(morning.date, 0))) {
    // Android has to ring late, or else to tell of the alarm that it held.
    const owes = life.system.make === 'android' && dueAt !== null && outage.held && !outage.wasToldMissed;
    if (owes) return { fault: 'untold missed alarm' };
    return dueAt === null ? 'asked, and not answered' : 'the phone was off';
  }
  if (dueAt === null && morning.notice) return 'asked, and not answered';
  if (outage?.wasRefused) return 'refused after a restart, and told at once';
  if (morning.isPastLastWarning) return 'past the last warning that an iPhone holds';
  return { fault: dueAt === null ? 'unasked question' : 'unwarned silence' };
}

function outcomeOf(morning: Morning, life: Life): Outcome | { fault: string } {
  const [first, ...others] = morning.heard;
  if (!first) return ifSilent(morning, life);
  if (!others.every((ring) => isRight(ring, morning, life))) return { fault: 'double alarm' };
  if (!isRight(first, morning, life)) {
    if (first.isRepeat && warnsOfRing(morning)) return 'the repeat rang wrongly, as its eve had warned';
    if (first.isRepeat && morning.isPastLastWarning) return 'past the last warning that an iPhone holds';
    return { fault: 'wrong alarm' };
  }
  if (others.length > 0) return { fault: 'double alarm' };
  if (first.end === 'ignored') return 'rang, and was ignored';
  return first.at === morning.dueAt ? 'rang on time' : 'rang late, once the phone was on';
}

function trueRows(morning: Morning, life: Life): TrueRows {
  const { make, zone } = life.system;
  const silent = silentRow(morning.date, morning.wish, life.wishes, zone);
  const unheard: Row['outcome'] = make === 'android' ? 'missed' : 'unknown';
  if (morning.heard.length > 0) {
    return morning.heard.map((ring) => ({
      ...silent,
      wakeMinutes: isRight(ring, morning, life) ? silent.wakeMinutes : local(ring.at, zone).minutes,
      outcome: ring.end === 'stopped' ? 'rang' : unheard,
      snoozes: ring.snoozes,
    }));
  }
  if (morning.isUpEarly) return [{ ...silent, outcome: 'upEarly' }];
  const { held } = morning.flownOver ?? morning.outage ?? {};
  const couldNotRing = held && (morning.flownOver ?? (morning.outage && held.at <= morning.outage.until));
  if (!couldNotRing) return [silent];
  // The alarm that was held, and any that would have followed it.
  const lost = { ...silent, outcome: unheard, ...(make === 'iphone' && { wakeMinutes: held.entry.minutes }) };
  if (morning.flownOver) return [lost, { ...silent, outcome: 'missed' }, silent];
  return local(held.at, zone).date === morning.date ? [lost] : [lost, silent];
}

export function judge(life: Life, morning: Morning) {
  const outcome = outcomeOf(morning, life);
  if (typeof outcome === 'object') life.fault(`${outcome.fault}, ${JSON.stringify(morning)}`);
  add(
    life.isAbsent ? life.result.absent : life.result.present,
    typeof outcome === 'object' ? 'fault' : outcome,
  );
  life.history.add(morning.date, trueRows(morning, life));
}
