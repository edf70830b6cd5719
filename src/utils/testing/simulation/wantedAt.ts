import type { Context, DayKind, Wake } from '../../planning/types';

const SUNDAY = 7;

const lateness = (wake: Wake) => (wake === 'off' ? Infinity : wake);

/** When someone wants to wake at a place, on a day of these kinds. Nobody here works two shifts in a day. */
export function wantedAt(place: Context, weekday: number, kinds: DayKind[], breakWake?: Wake): Wake {
  const usualOn = (day: number) => place.weekdayWake[day] ?? place.defaultWake;
  const wakesOf = (wanted: DayKind['sort']) =>
    kinds
      .flatMap(({ sort, wakes }) => (sort === wanted ? (wakes[place.id] ?? []) : []))
      .map((wake) => (wake === 'sunday' ? usualOn(SUNDAY) : wake));

  const [shift] = wakesOf('shift');
  if (shift !== undefined && (shift !== 'off' || breakWake === undefined)) return shift;
  const latest = Math.max(...[usualOn(weekday), ...wakesOf('holiday')].map(lateness));
  return latest === Infinity ? 'off' : (breakWake ?? latest);
}
