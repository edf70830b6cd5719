// One-line views of a test phone, so that tests read as short stories.
import { reasonWords } from '../format/reasons';
import { formatTime } from '../planning/time';
import type { Phone } from './phone';

const utc = (at: number) => `${new Date(at).toISOString().slice(0, 16)}Z`;
const words = (...parts: unknown[]) => parts.filter(Boolean).join(' ');
const timeOf = (minutes: number | null) => minutes !== null && formatTime(minutes);

/** As "2027-02-09 06:15 B armed". */
export function home({ state }: Phone) {
  const morning = state.snapshot?.morning;
  return morning
    ? words(
        morning.date,
        morning.wakeMinutes !== null && timeOf(morning.shownMinutes),
        morning.source !== 'skip' && morning.context?.name,
        morning.status,
      )
    : null;
}

/** Home's reason, or that of the morning so many days after Home's. */
export function reason({ state: { snapshot } }: Phone, days = 0) {
  const plan = snapshot?.plans[days];
  return snapshot && plan && reasonWords(plan, snapshot);
}

export const pending = ({ system }: Phone) => system.pending.map(({ at }) => utc(at));

export const rings = ({ system }: Phone) => system.rings.map(({ at }) => utc(at));

/** The notifications since the last look. */
export const news = ({ system }: Phone) =>
  system.delivered.splice(0).map(({ title, sound }) => words(title, !sound && '(soundless)'));

/** The newest page, as "2027-02-09 06:15 B auto rang ×1". */
export async function history(phone: Phone) {
  await phone.open();
  const rows = await phone.engine.history();
  return rows.map((row) =>
    words(
      row.date,
      timeOf(row.wakeMinutes),
      row.contextName,
      row.dayKindName,
      row.source,
      row.outcome,
      row.snoozes && `×${row.snoozes}`,
    ),
  );
}
