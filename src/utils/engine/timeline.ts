// Which morning is open, and what became of those before it.
import equal from 'fast-deep-equal';

import {
  type Ending,
  type JournalEntry,
  LONGEST_ABSENCE_DAYS,
  type MorningId,
} from '../../../plugins/system-alarm';
import { addDays, daysBetween } from '../planning/days';
import { DAY, MINUTE } from '../planning/units';
import { type DateSpan, type FinishedMorning, IN_DOUBT, UNSEEN } from '../storage/history';
import type { HistoryRow, Morning, Progress, Settings } from '../storage/schema';
import type { Records } from '../storage/stored';
import { datesLeft, Looks, recentOpenDates } from './looks';
import { changedTurn, closesAt, plannedTurn, hasClosed, plannedMorning } from './mornings';
import { comesTwice, isSameMorning, isSounding, hasRungOrEndedEarly, type PhoneStatus } from './phoneStatus';
import { isBeforeSetUp, setUpAfterPassing, setUpAfterReopening, setUpAfterRing } from './setUp';

const ENDINGS: Record<Ending, Pick<FinishedMorning, 'outcome' | 'witnessed'>> = {
  stopped: { outcome: 'rang', witnessed: true },
  upEarly: { outcome: 'upEarly', witnessed: true },
  gaveUp: { outcome: 'missed', witnessed: true },
  missed: { outcome: 'missed', witnessed: false },
  unknown: { outcome: 'unknown', witnessed: false },
};

/** A ring that is given up on later than this was cut off by the clock, which alone says that it was missed. */
const GIVEN_UP_WITHIN = 180 * MINUTE;

const isEnding = (kind: JournalEntry['kind']): kind is Ending => kind in ENDINGS;
const wallTime = ({ at, offsetMinutes }: Progress['seen']) => at + offsetMinutes * MINUTE;

/** Walks from the morning that was open to the one that is now. It changes nothing outside itself. */
class Timeline {
  readonly finished: FinishedMorning[] = [];
  readonly doubted: Advance['doubted'] = [];
  setUp: Settings['setUp'];
  /** Every date before this one is finished. */
  private cursor: string;
  private readonly looks: Looks;
  /** Nothing is concluded up to this instant, which the clock reached by a leap that nobody lived. */
  private leaptTo = -Infinity;
  private snoozes: number;
  private ringingOn: Progress['ringingOn'];

  constructor(
    private readonly before: Progress,
    private readonly records: Records,
    private readonly phone: PhoneStatus,
  ) {
    this.setUp = records.settings.setUp;
    this.cursor = before.open.date;
    this.looks = new Looks(before, (date) => closesAt(this.fresh(date), phone));
    [this.snoozes, this.ringingOn] = [before.snoozes, before.ringingOn];
  }

  private fresh = (date: string) =>
    plannedMorning(plannedTurn(date, this.records, this.phone), this.records, this.phone);

  private record(morning: Morning, end: Pick<FinishedMorning, 'outcome' | 'witnessed' | 'finishedAt'>) {
    const { date, turn, kind, source, context, shownMinutes } = morning;
    const seenAt = this.looks.before(date, closesAt(morning, this.phone));
    return {
      ...{ date, turn, wakeMinutes: shownMinutes, snoozes: 0, seenAt, ...end },
      contextName: context?.name ?? null,
      contextColour: context?.colour ?? null,
      source: kind === 'ask' ? null : source,
    } satisfies FinishedMorning;
  }

  private silentOutcome({ kind, source, wakeMinutes }: Morning): HistoryRow['outcome'] {
    if (kind === 'off') return source === 'skip' ? 'skipped' : 'noAlarm';
    return wakeMinutes !== null && this.phone.error === 'ERR_ALARM_UNREADABLE' ? 'unknown' : 'notArmed';
  }

  /** Records a morning that the journal has no word of. `closing` is its time as planned now. */
  private conclude(morning: Morning, at: number, closing = closesAt(morning, this.phone)) {
    const { open } = this.before;
    // The turn that was open has been taken back, and the one beneath it was finished before.
    const wasFinished = morning.date === open.date && morning.turn < open.turn;
    const hasRung = morning.wakeMinutes !== null && hasRungOrEndedEarly(this.phone, morning);
    const isTooEarly = isBeforeSetUp(this.setUp, closing, at, this.phone);
    if (isTooEarly) this.setUp = setUpAfterPassing(this.setUp, morning.date, this.before);
    if (isTooEarly || closing <= this.leaptTo || wasFinished || hasRung) return;
    const outcome = this.silentOutcome(morning);
    this.finished.push(this.record(morning, { outcome, witnessed: false, finishedAt: at }));
  }

  private latestOpenDateUpTo = (date: string) =>
    this.before.openDates.reduce((latest, each) => (each <= date && each > latest ? each : latest), '');

  private passTo(date: string, at: number) {
    const isTooFar = () => !(daysBetween(this.cursor, date) <= LONGEST_ABSENCE_DAYS);
    if (isTooFar()) {
      // The latest may itself be from a clock that ran a few days ahead.
      const latest = this.latestOpenDateUpTo(date);
      this.cursor = this.before.openDates.filter((each) => daysBetween(each, latest) <= 7).sort()[0] ?? '';
    }
    if (isTooFar())
      [this.cursor, this.leaptTo] = [date, Math.min(at, this.phone.instantOf(addDays(date, 1), 0))];
    for (; this.cursor < date; this.cursor = addDays(this.cursor, 1)) {
      const { open } = this.before;
      const isOpen = open.date === this.cursor;
      // A date came twice only if it was seen to.
      const turn = Math.max(changedTurn(this.cursor, this.records), isOpen ? open.turn : 0);
      this.conclude(
        isOpen && open.kept ? open : plannedMorning({ date: this.cursor, turn }, this.records, this.phone),
        at,
      );
    }
  }

  /** Mornings that really went by under a clock running ahead are filled in, as seen on the first one's eve. */
  private goBackTo(date: string, at: number) {
    if (date >= this.cursor) return;
    const count = this.finished.length;
    const from = this.cursor;
    this.leaptTo = -Infinity;
    this.cursor = this.latestOpenDateUpTo(date);
    this.looks.leave(from, this.cursor);
    const seenAt = this.cursor ? this.phone.instantOf(addDays(this.cursor, -1), 0) : UNSEEN;
    this.passTo(date, at);
    for (const row of this.finished.slice(count)) row.seenAt = seenAt;
  }

  private doubt(date: string) {
    this.doubted.push({ first: date, last: date });
    for (const row of this.finished) if (row.date === date && !row.witnessed) row.seenAt = IN_DOUBT;
  }

  private end(entry: JournalEntry, ending: Ending) {
    const { date, minutes, at } = entry;
    const { open } = this.before;
    const isAsOpen =
      isSameMorning(open, entry) && open.wakeMinutes !== null && (open.kept || open.kind !== 'ask');
    const morning = isAsOpen ? open : plannedMorning(entry, this.records, this.phone);
    const wakeAt = this.phone.instantOf(date, minutes);
    // A ring can outlast a change of the clock, and then says nothing of the mornings between.
    if (wakeAt - at < DAY) this.passTo(date, at);
    this.looks.finish(date);
    const isCutOff = ending === 'gaveUp' && !(wakeAt <= at && at < wakeAt + GIVEN_UP_WITHIN);
    const row = this.record(morning, { ...ENDINGS[isCutOff ? 'missed' : ending], finishedAt: at });
    if (row.witnessed) this.setUp = setUpAfterRing(this.setUp, date, this.before.openDates);
    const snoozes = (this.ringingOn ?? date) === date ? this.snoozes : 0;
    if (row.witnessed || !isBeforeSetUp(this.setUp, wakeAt, at, this.phone)) {
      // To ring, it had to be looked at.
      const seenAt = isCutOff ? Math.max(row.seenAt, wakeAt - 1) : row.seenAt;
      this.finished.push({ ...row, wakeMinutes: minutes, snoozes, seenAt });
    }
    this.snoozes -= snoozes;
    if (this.ringingOn === date) this.ringingOn = null;
    if (this.cursor === date) this.cursor = addDays(date, 1);
  }

  /** Each entry is a look at the clock, as a pass is. */
  replay(entry: JournalEntry) {
    const { date, kind, at } = entry;
    if (this.looks.isBeforeLast(at)) {
      const today = this.phone.localTimeAt(at).date;
      this.goBackTo(closesAt(this.fresh(today), this.phone) <= at ? addDays(today, 1) : today, at);
    }
    // After one of these, the morning is another matter than when a wrong clock may have passed it.
    if (kind === 'rang' || kind === 'armFailed' || kind === 'answered') this.doubt(date);
    if (kind === 'rang') {
      this.ringingOn = date;
      this.looks.ring(date);
    }
    this.looks.add(at);
    if (kind === 'snoozed') this.snoozes += 1;
    if (isEnding(kind)) this.end(entry, kind);
  }

  /** A finished morning that is ahead again, by an edit, by travel or by the clock being put right. */
  private reopened(): string | undefined {
    const { phone, before } = this;
    const today = phone.now.date;
    const wentBack = wallTime({ ...phone.now, at: phone.now.epochMs }) < wallTime(before.seen);
    for (let date = today; date < this.cursor; date = addDays(date, 1)) {
      const morning = this.fresh(date);
      if (hasRungOrEndedEarly(phone, morning) || hasClosed(morning, phone)) continue;
      if (date > today || wentBack || comesTwice(phone, { date, turn: morning.turn - 1 })) return date;
      // An edit brings today back only with an alarm, and only if the module can say that it has not rung.
      if (morning.wakeMinutes !== null && phone.error === null) return date;
    }
    return undefined;
  }

  /** The alarm that an edit would otherwise push into the past. */
  private keptAlarm(fresh: Morning, edited: boolean): Morning | null {
    const { open } = this.before;
    const { alarm } = this.phone;
    const held = isSameMorning(alarm, fresh) ? alarm?.minutes : undefined;
    const minutes = held ?? (edited || open.kept ? open.wakeMinutes : null);
    if (fresh.kind === 'off' || minutes === null || minutes === fresh.wakeMinutes) return null;
    const shownMinutes = this.phone.localTimeAt(this.phone.instantOf(fresh.date, minutes)).minutes;
    const times = { wakeMinutes: minutes, shownMinutes, closingMinutes: minutes };
    return { ...open, ...times, kind: 'alarm', kept: true };
  }

  /** Finishes every morning that is over by the clock, and gives the first that is not. */
  settle(edited: boolean): Morning {
    const { phone, before } = this;
    const now = phone.now.epochMs;
    // A ledger that was replaced never ends its ring.
    if (phone.error === null && (phone.alarm?.status ?? 'armed') === 'armed') this.ringingOn = null;
    const again = this.reopened();
    if (again && this.looks.isBeforeLast(now)) this.goBackTo(again, now);
    else if (again) {
      this.cursor = again;
      this.setUp = setUpAfterReopening(this.setUp, again, now);
    }
    this.looks.add(now);
    const yesterday = addDays(phone.now.date, -1);
    const isRingingOn = phone.alarm?.date === yesterday && this.cursor <= yesterday;
    this.passTo(isRingingOn ? yesterday : phone.now.date, now);

    for (; ; this.cursor = addDays(this.cursor, 1)) {
      const fresh = this.fresh(this.cursor);
      const wasOpen = isSameMorning(before.open, fresh);
      if (isSounding(phone, fresh)) {
        // One that rings ahead of its time will ring again, and so follows its plan.
        const isAsItRang = wasOpen && before.open.wakeMinutes !== null && hasClosed(before.open, phone);
        return isAsItRang ? before.open : fresh;
      }
      if (!hasRungOrEndedEarly(phone, fresh) && !hasClosed(fresh, phone)) return fresh;
      const kept = wasOpen && !hasRungOrEndedEarly(phone, fresh) ? this.keptAlarm(fresh, edited) : null;
      if (kept && !hasClosed(kept, phone)) return kept;
      // An edit that gives a silent morning no time still ahead does not change what History says of it.
      const asItWas = edited && wasOpen && before.open.wakeMinutes === null ? before.open : fresh;
      this.conclude(kept ?? asItWas, now, closesAt(kept ?? fresh, phone));
    }
  }

  progressAt(open: Morning, hadNews: boolean): Progress {
    const { before, snoozes, ringingOn } = this;
    const seen = { at: this.phone.now.epochMs, offsetMinutes: this.phone.now.offsetMinutes };
    const openDates = recentOpenDates(open.date, [...this.looks.left, ...before.openDates]);
    const isSame = !hadNews && equal(open, before.open) && seen.at >= before.seen.at;
    // The same object, so that a pass that finds nothing new writes nothing.
    return isSame && seen.offsetMinutes === before.seen.offsetMinutes
      ? before
      : { open, seen, openDates, snoozes, ringingOn };
  }
}

export interface Advance {
  progress: Progress;
  finished: FinishedMorning[];
  setUp: Settings['setUp'];
  /** What was concluded of these dates before gives way to what becomes of them now. */
  doubted: DateSpan[];
}

/** Planning begins with today, if its morning is still ahead. */
function begin(records: Records, phone: PhoneStatus): Pick<Advance, 'progress' | 'setUp'> {
  const { date, epochMs: at, offsetMinutes } = phone.now;
  const today: MorningId = plannedTurn(date, records, phone);
  const open = plannedMorning(today, records, phone);
  const progress = { open, seen: { at, offsetMinutes }, openDates: [], snoozes: 0, ringingOn: null };
  return { progress, setUp: records.settings.setUp ?? { date, at, offsetMinutes } };
}

/** How the records have changed since the progress was stored, if they have. */
export type Edit = 'byUser' | 'automatic' | null;

/** Follows the journal and then the clock. */
export function advance(
  stored: Progress | null,
  journal: JournalEntry[],
  records: Records,
  phone: PhoneStatus,
  edit: Edit,
): Advance {
  const start = stored ? { progress: stored, setUp: records.settings.setUp } : begin(records, phone);
  const settings = { ...records.settings, setUp: start.setUp };
  const timeline = new Timeline(start.progress, { ...records, settings }, phone);
  for (const entry of journal) timeline.replay(entry);
  const progress = timeline.progressAt(timeline.settle(edit !== null), journal.length > 0 || !stored);
  const { finished, setUp, doubted } = timeline;
  // The user's edit or a flight west, after going back, is meant for all the mornings ahead.
  const { seen } = start.progress;
  const hasFlown = progress.seen.at >= seen.at && progress.seen.offsetMinutes < seen.offsetMinutes;
  const last = datesLeft(progress).sort().at(-1);
  if (last && (edit === 'byUser' || hasFlown)) doubted.push({ first: progress.open.date, last });
  return { progress, finished, setUp, doubted };
}
