// A rule's link to calendars: whether it has one, and which calendars it reads.
import { countGraphemes } from 'unicode-segmenter/grapheme';

import type { Faults } from './faults';
import { givesKind } from './kindRules';
import { folded } from './keywords';
import { cleanName, isBlank } from './names';
import type { CalendarInputs, Link, Rule, RuleDraft } from './types';

export const MAX_KEYWORD_LENGTH = 60;
/** Beyond it a keyword is refused without being counted. */
const MAX_KEYWORD_CODE_UNITS = 1000;

export const keywordOf = ({ keyword }: Link) => (keyword && !isBlank(keyword) ? cleanName(keyword) : null);

export const isSameKeyword = (a: Link, b: Link) => folded(keywordOf(a) ?? '') === folded(keywordOf(b) ?? '');

export const hasLink = (link: Link) => Boolean(link.calendarSourceId) || keywordOf(link) !== null;

export function cleanLink(link: Link): Link {
  const [{ calendarSourceId, allDay }, keyword] = [link, keywordOf(link)];
  if (!calendarSourceId && !keyword) return {};
  return {
    ...(calendarSourceId && { calendarSourceId }),
    ...(keyword && { keyword }),
    ...(allDay && { allDay }),
  };
}

export function linkFaults(draft: RuleDraft, sourceIds: string[]): Faults {
  const { calendarSourceId, contextIds, keyword } = draft;
  if (!hasLink(draft)) return {};
  const isTooLong =
    (keyword ?? '').length > MAX_KEYWORD_CODE_UNITS ||
    countGraphemes(keywordOf(draft) ?? '') > MAX_KEYWORD_LENGTH;
  const unknown =
    calendarSourceId && !sourceIds.includes(calendarSourceId) ? 'calendarDisconnected' : undefined;
  return {
    contextIds: contextIds.length === 1 ? undefined : 'linkPlaceMissing',
    keyword: isTooLong ? 'keywordTooLong' : undefined,
    calendarSourceId: givesKind(draft) && !calendarSourceId ? 'kindCalendarMissing' : unknown,
  };
}

/** A keyword alone is looked for in every chosen calendar. */
export const readsSource = (link: Link, sourceId: string) =>
  link.calendarSourceId ? link.calendarSourceId === sourceId : keywordOf(link) !== null;

/** The calendars that this rule's link reads, but has not yet read on this phone. */
export const unreadBy = (rule: Rule, { sourceIds, links }: CalendarInputs) =>
  sourceIds.filter(
    (id) =>
      readsSource(rule, id) && !links.some(({ sourceId, ruleId }) => sourceId === id && ruleId === rule.id),
  );

/** Equal for two lists of rules whose links mean the same. */
export const linksIn = (rules: Rule[]) =>
  rules
    .filter(hasLink)
    .map((rule) => JSON.stringify([rule.id, rule.enabled, rule.contextIds, rule.dayKindIds, cleanLink(rule)]))
    .sort()
    .join();
