// From a calendar's events to what is stored. Titles go no further than this file.
import { fingerprintOf } from '../engine/fingerprint';
import { marksOf } from '../planning/eventMarks';
import { folded, keywordMatcher } from '../planning/keywords';
import { keywordOf, readsSource } from '../planning/links';
import type { Link } from '../planning/types';
import type { FoundLink } from '../storage/calendars';
import { CalendarError, type CalendarEvent } from './ports';
import type { YearAhead } from './read';

export type LinkedRule = Link & { id: string };

const isSound = ({ start, end, allDay }: CalendarEvent) => (allDay ? start < end : start <= end);

/** Gives a function that finds what each of some rules' links matches among one calendar's events. */
export function matcherOf(events: CalendarEvent[], sourceId: string, salt: string, year: YearAhead) {
  // A series repeats its title, and each is folded once for all links.
  const foldedTitles = new Map<string, string>();
  const fold = (title: string) =>
    foldedTitles.get(title) ?? (foldedTitles.set(title, folded(title)).get(title) as string);

  function find(rule: LinkedRule): FoundLink {
    const keyword = keywordOf(rule);
    const hasKeyword = keyword === null ? null : keywordMatcher(keyword);
    // A broken event that has lost its title too may have been the very one.
    const matches = hasKeyword
      ? events.filter((event) => (event.title ? hasKeyword(fold(event.title)) : !isSound(event)))
      : events;
    if (!matches.every(isSound)) throw new CalendarError('malformed');
    const cached = matches.map(({ id, start, end, allDay }) => ({
      hash: fingerprintOf(salt + id),
      start,
      end,
      allDay,
    }));
    // In no order, since a provider promises none.
    const times = cached.map(({ hash, start, end, allDay }) => `${hash} ${start} ${end} ${allDay}`).sort();
    const { span, zone, instantOf } = year;
    const digest = fingerprintOf(`${span} ${times}`);
    return {
      sourceId,
      ruleId: rule.id,
      keyword,
      digest,
      zone,
      span,
      events: cached,
      days: marksOf(cached, span, instantOf),
    };
  }

  return (rules: LinkedRule[]) => rules.filter((rule) => readsSource(rule, sourceId)).map(find);
}
