// Which contexts the calendars point to on each morning, and how firmly.
import { dayNumber } from './days';
import { ALL_DAY, DAYTIME, OVERNIGHT } from './eventMarks';
import { betweenItsDates, type Span } from './ruleTypes/ruleType';
import { givesKind, givesPlace } from './kindRules';
import { hasLink, isSameKeyword, readsSource, unreadBy } from './links';
import { type CalendarInputs, type LinkMarks, MORNINGS_AHEAD, type Rule, type RuleDraft } from './types';

/** Weakest first. `unsure` never settles a morning alone, and `daytime` never overrules `otherwise`. */
export const WEIGHTS = { unsure: 1, daytime: 2, sure: 3 } as const;
type Weight = (typeof WEIGHTS)[keyof typeof WEIGHTS];

/** The weight for each context. Null is one that was deleted. */
export type Votes = Map<string | null, Weight>;

export const daysOf = (rule: RuleDraft, links: LinkMarks[]) =>
  links
    .filter(({ ruleId, sourceId }) => ruleId === rule.id && readsSource(rule, sourceId))
    .flatMap(({ days }) => Object.entries(days).map(([day, kinds]) => ({ day: Number(day), kinds })));

/** The days on which a rule's link counts. Only a calendar rule's dates limit it. */
export const spanOf = (rule: RuleDraft): Span =>
  rule.type === 'calendar'
    ? (betweenItsDates(rule, [-Infinity, Infinity])[0] ?? [0, -1])
    : [-Infinity, Infinity];

export const isIn = (day: number, [first, last]: Span) => day >= first && day <= last;

const marksPlace = (rule: Rule) => rule.enabled && hasLink(rule) && givesPlace(rule);

type Vote = (day: number, weight: Weight) => void;

/** `joined` has every all-day date of the rule's context, so that adjacent events count as one. */
function voteAllDay({ allDay }: Rule, day: number, joined: Set<number>, vote: Vote) {
  if (allDay === 'mornings') return vote(day, WEIGHTS.sure);
  if (allDay === 'nights') return vote(day + 1, WEIGHTS.sure);
  const [goesBack, goesOn] = [joined.has(day - 1), joined.has(day + 1)];
  if (goesBack) vote(day, WEIGHTS.sure);
  if (goesOn) vote(day + 1, WEIGHTS.sure);
  if (!allDay || (!goesBack && !goesOn)) vote(day, WEIGHTS.unsure);
  // Until its meaning is chosen, a stay is sure only where all three meanings agree.
  if (!allDay) vote(day + 1, WEIGHTS.unsure);
}

function countVotes(rules: Rule[], links: LinkMarks[]): Map<number, Votes> {
  const linked = rules
    .filter(marksPlace)
    .map((rule) => ({ rule, contextId: rule.contextIds[0] ?? null, days: daysOf(rule, links) }));
  const joined = new Map(linked.map(({ contextId }) => [contextId, new Set<number>()]));
  for (const { contextId, days } of linked) {
    for (const { day, kinds } of days) if (kinds & ALL_DAY) joined.get(contextId)?.add(day);
  }
  const byDay = new Map<number, Votes>();
  for (const { rule, contextId, days } of linked) {
    const span = spanOf(rule);
    const vote: Vote = (day, weight) => {
      if (!isIn(day, span)) return;
      const votes: Votes = byDay.get(day) ?? new Map();
      if (weight > (votes.get(contextId) ?? 0)) byDay.set(day, votes.set(contextId, weight));
    };
    for (const { day, kinds } of days) {
      if (kinds & OVERNIGHT) vote(day, WEIGHTS.sure);
      if (kinds & DAYTIME) vote(day, WEIGHTS.daytime);
      if (kinds & ALL_DAY) voteAllDay(rule, day, joined.get(contextId) ?? new Set(), vote);
    }
  }
  return byDay;
}

// A pass plans several mornings one by one, and neither list is ever changed in place.
const counted = new WeakMap<Rule[], { links: LinkMarks[]; byDay: Map<number, Votes> }>();

export function votesByDay(rules: Rule[], links: LinkMarks[]) {
  const known = counted.get(rules);
  const byDay = known?.links === links ? known.byDay : countVotes(rules, links);
  counted.set(rules, { links, byDay });
  return byDay;
}

/** Gives a test for the days of this span: whether some link's reads on this phone have never covered one. */
export function unreadDays(rules: Rule[], { sourceIds, links }: CalendarInputs, [first, last]: Span) {
  const partlyRead = rules
    .filter(marksPlace)
    .flatMap((rule) =>
      sourceIds
        .filter((id) => readsSource(rule, id))
        .map((id) => ({
          span: spanOf(rule),
          covered: links.find(({ sourceId, ruleId }) => sourceId === id && ruleId === rule.id)?.covered ?? [],
        })),
    )
    .filter(({ covered }) => !covered.some((read) => isIn(first, read) && isIn(last, read)));
  return (day: number) =>
    partlyRead.some(({ span, covered }) => isIn(day, span) && !covered.some((read) => isIn(day, read)));
}

/** Another rule whose link takes the very same events as this one's, on some morning from this date on. */
export function sameLinkAs(draft: RuleDraft, rules: Rule[], from: string) {
  const [first, last] = spanOf(draft);
  return rules.find((rule) => {
    const [otherFirst, otherLast] = spanOf(rule);
    return (
      rule.enabled &&
      rule.id !== draft.id &&
      givesKind(rule) === givesKind(draft) &&
      isSameKeyword(rule, draft) &&
      (draft.calendarSourceId ? readsSource(rule, draft.calendarSourceId) : hasLink(rule)) &&
      Math.max(first, otherFirst, dayNumber(from)) <= Math.min(last, otherLast)
    );
  });
}

/** The day numbers of the coming year that this rule's link points to, in order. */
export function markedBy(rule: Rule, links: LinkMarks[], from: string): number[] {
  const first = dayNumber(from);
  return [...countVotes([{ ...rule, enabled: true }], links).keys()]
    .filter((day) => day >= first && day < first + MORNINGS_AHEAD)
    .sort((a, b) => a - b);
}

/** The first all-day stay that the link has found from this date on, as its first and last day. */
export function firstAllDayStay(rule: RuleDraft, links: LinkMarks[], from: string): [number, number] | null {
  const days = new Set(daysOf(rule, links).flatMap(({ day, kinds }) => (kinds & ALL_DAY ? day : [])));
  const coming = [...days].filter((day) => day >= dayNumber(from) - 1);
  if (coming.length === 0) return null;
  const whole = coming.filter((day) => !days.has(day - 1) && day >= dayNumber(from));
  const first = Math.min(...(whole.length > 0 ? whole : coming));
  let last = first;
  while (days.has(last + 1)) last += 1;
  return [first, last];
}

export type LinkMark = 'noCalendar' | 'unread' | 'needsMeaning' | 'noMatch';

/** What keeps the rule's link from doing its work. Null if nothing does, or it has none. */
export function markLink(rule: Rule, calendars: CalendarInputs | undefined, from: string): LinkMark | null {
  if (!hasLink(rule)) return null;
  if (!calendars?.sourceIds.some((id) => readsSource(rule, id))) return 'noCalendar';
  if (unreadBy(rule, calendars).length > 0) return 'unread';
  if (givesKind(rule))
    return daysOf(rule, calendars.links).some(({ day }) => day >= dayNumber(from)) ? null : 'noMatch';
  if (!rule.allDay && firstAllDayStay(rule, calendars.links, from)) return 'needsMeaning';
  return markedBy(rule, calendars.links, from).length > 0 ? null : 'noMatch';
}
