// Expands a file's repeat rules, within one limit of work for them all. ical.js only checks them, since it
// gives wrong days for BYWEEKNO and weekly BYSETPOS. `rrule` takes no limit, and runs on if a rule never matches.
import ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';

import { DAY } from '../../planning/units';
import { CalendarError } from '../ports';
import { dateOfTime, stampOf, type Time, timeIn } from './times';

/** A step is one date or period that the library tries. */
const STEPS_FOR_FILE = 4_000_000;
/** The library says only whether an allowance was enough, so each is tried, and paid for, in turn. */
const STEPS_FOR_RULE = [64, 256, 1024, 4096, 16_384];

const KNOWN_PART =
  /^(FREQ|INTERVAL|COUNT|WKST|RSCALE|SKIP|BY(SECOND|MINUTE|HOUR|(MONTH|YEAR)?DAY|WEEKNO|MONTH|SETPOS))=/;
/** Some programs write a count of -1 or 0 for none. */
const LEFT_OUT_PART = /^($|X-|UNTIL=|COUNT=(-1|0)$)/;

/** The last instant, or for an all-day series the last date, on which a rule may start an occurrence. */
function lastStart(until: Time, start: Time) {
  if (!start.isDate) return until.isDate ? start.zone(until.wall + DAY - 1000) : until.zone(until.wall);
  // The last second of a local day, as against its first.
  const isEndOfDay = new Date(until.wall).getUTCSeconds() === 59;
  return isEndOfDay ? dateOfTime({ ...until, wall: until.wall + 1000 }).wall - DAY : dateOfTime(until).wall;
}

export function createRepeats() {
  let stepsLeft = STEPS_FOR_FILE;

  function wallsBetween(rruleString: string, from: number, to: number): number[] {
    for (const steps of STEPS_FOR_RULE) {
      if ((stepsLeft -= steps) < 0) break;
      const rule = new RRuleTemporal({ rruleString, maxIterations: steps, maxCandidateEvaluations: steps });
      try {
        return rule.between(new Date(from), new Date(to), true).map((time) => time.epochMilliseconds);
      } catch {}
    }
    throw new CalendarError('malformed');
  }

  return {
    isOverLimit: () => stepsLeft < 0,

    /** The instants that a rule gives between two wall times. */
    startsOf(rule: string, start: Time, from: number, to: number): number[] {
      const all = rule.replace(/\s/g, '').toUpperCase().split(';');
      const until = all.find((part) => part.startsWith('UNTIL='))?.slice('UNTIL='.length);
      const last = until === undefined ? Infinity : lastStart(timeIn(until, start.zone), start);
      if (last + DAY < from || start.wall > to) return [];
      const parts = all.filter((part) => !LEFT_OUT_PART.test(part));
      // rrule-temporal would pass over a misspelt part, or a month 13, and give other days.
      if (!parts.every((part) => KNOWN_PART.test(part))) throw new CalendarError('malformed');
      ICAL.Recur.fromString(parts.join(';'));
      return wallsBetween(`DTSTART:${stampOf(start.wall)}\nRRULE:${parts.join(';')}`, from, to)
        .map(start.zone)
        .filter((at) => at <= last);
    },
  };
}

export type Repeats = ReturnType<typeof createRepeats>;
