// What rings at a place. Strongest first: a shift, a break, a holiday, the place's usual time.
import { type Context, type DayKind, type KindWake, type Plan, type Wake, WEEKDAYS } from './types';

export const SUNDAY = 7;

/** What lies over a morning, wherever it starts. */
export type Day = Pick<Plan, 'inBreak' | 'dayKinds'>;

interface Waking {
  wake: Wake;
  /** The kind that gives that time, if one does. */
  dayKind?: DayKind;
}

export const wakeOn = (context: Context, weekday: number): Wake =>
  context.weekdayWake[weekday] ?? context.defaultWake;

const isBefore = (one: Wake, other: Wake) => one !== 'off' && (other === 'off' || one < other);

/** No alarm counts as the latest. */
export const earliestOf = (wakings: Waking[]): Waking =>
  wakings.reduce(
    (first, each) => (isBefore(each.wake, first.wake) ? each : first),
    wakings[0] ?? { wake: 'off' },
  );

function wakeOfKind({ wakes }: DayKind, context: Context): Wake | undefined {
  const wake = wakes[context.id] ?? undefined;
  return wake === 'sunday' ? wakeOn(context, SUNDAY) : wake;
}

/** A holiday at 06:40 delays a Tuesday at 06:15, and leaves a Sunday at 08:00 alone. */
export function withHolidays(context: Context, weekday: number, { dayKinds = [] }: Day): Waking {
  let latest: Waking = { wake: wakeOn(context, weekday) };
  for (const dayKind of dayKinds) {
    const wake = dayKind.sort === 'holiday' ? wakeOfKind(dayKind, context) : undefined;
    if (wake !== undefined && isBefore(latest.wake, wake)) latest = { wake, dayKind };
  }
  return latest;
}

/** "As on Sunday" does nothing for someone who has not given Sundays a time of their own. */
export const delaysNothing = (holiday: DayKind, contexts: Context[]) =>
  contexts.every((context) =>
    WEEKDAYS.every((weekday) => !withHolidays(context, weekday, { dayKinds: [holiday] }).dayKind),
  );

/** A morning that is silent stays silent. */
function withBreak(usual: Waking, { inBreak }: Day): Waking {
  if (!inBreak || usual.wake === 'off') return usual;
  return inBreak.keepsLater && isBefore(inBreak.wake, usual.wake) ? usual : { wake: inBreak.wake };
}

/** Of two shifts the earlier alarm wins. One with no alarm does not silence a break's time. */
export function wakingAt(context: Context, weekday: number, day: Day): Waking {
  const { inBreak, dayKinds } = day;
  const beneath = withBreak(withHolidays(context, weekday, day), day);
  if (dayKinds?.[0]?.sort !== 'shift' || inBreak?.overShifts) return beneath;
  const shifts = dayKinds.filter(({ sort }) => sort === 'shift');
  return earliestOf(
    shifts.map((dayKind) => {
      const wake = wakeOfKind(dayKind, context);
      return wake === undefined || (wake === 'off' && inBreak) ? beneath : { wake, dayKind };
    }),
  );
}

export const wakeAt = (context: Context, weekday: number, day: Day) => wakingAt(context, weekday, day).wake;

/**
 * A kind once the places have changed. If it covered every place it covers a new one too, at its earliest time:
 * an early shift must not go by because it starts from somewhere new.
 */
export function acrossPlaces(dayKind: DayKind, before: Context[], after: Context[]): DayKind {
  const lateness = (wake?: KindWake) => (typeof wake === 'number' ? wake : wake === 'sunday' ? 1440 : 1441);
  const old = before.map(({ id }) => dayKind.wakes[id]).sort((a, b) => lateness(a) - lateness(b));
  const isKnown = (id: string) => before.some((context) => context.id === id);
  const fresh = old.includes(undefined) ? undefined : old[0];
  const wakes = after.map(({ id }) => [id, isKnown(id) ? dayKind.wakes[id] : fresh]);
  return { ...dayKind, wakes: Object.fromEntries(wakes) as DayKind['wakes'] };
}

/** The times at those places that have an alarm. */
export const wakesOn = (contexts: Context[], weekday: number, day?: Day) =>
  contexts
    .map((context) => (day ? wakeAt(context, weekday, day) : wakeOn(context, weekday)))
    .filter((wake) => wake !== 'off');
