// What a pattern's form holds, and the rules that come of it.
import { addDays, dayNumber, isRealDate, modulo } from '../planning/days';
import type { Context, Rule, RuleDraft } from '../planning/types';
import { inMyCalendar, interview, paintMyOwn } from './catalogue';
import { nextChoice, type Painting } from './painting';
import { type Answers, type Pattern, type PatternRule, twoContexts } from './pattern';
import { answersFor, type SavedPattern, soleLink } from './recognise';

const FORTNIGHT = 14;

export interface PatternDraft {
  /** The morning from which it holds, as typed. */
  from: string | null;
  answers: Answers;
  /** The places given to single nights of a named cycle, by day number within the fortnight. */
  touchedUp: Partial<Record<number, string>>;
  /** For "Paint my own". */
  painting: Painting;
  /** For "It's in my calendar". */
  link: RuleDraft;
}

/** What a form is opened on. */
export interface Subject {
  pattern: Pattern;
  saved?: SavedPattern | undefined;
  contexts: Context[];
  /** The first morning that is still to come. */
  first: string;
  /** New rules take their ids from this one. */
  id: string;
}

/** A new pattern takes over the link that is there, as a second one like it would be refused. */
export function openDraft({ pattern, saved, id }: Subject, from: string, rules: Rule[]): PatternDraft {
  const own = saved?.rules[0];
  const link = pattern === inMyCalendar && soleLink(saved?.rules ?? rules);
  return {
    from,
    answers: saved?.answers ?? {},
    touchedUp: {},
    painting:
      own?.type === 'cycle'
        ? { anchorDate: own.anchorDate, ids: own.contextIds }
        : { anchorDate: from, ids: Array<null>(FORTNIGHT).fill(null) },
    link: link || { id: `${id}-link`, type: 'calendar', order: 0, enabled: true, contextIds: [] },
  };
}

/** The typed date, or the first morning while that cannot be used. */
export const startOf = ({ from }: PatternDraft, { first }: Subject) =>
  from && isRealDate(from) && from >= first ? from : first;

const settingOf = (draft: PatternDraft, subject: Subject) => ({
  contexts: subject.contexts,
  firstNight: addDays(startOf(draft, subject), -1),
});

export const interviewOf = (draft: PatternDraft, subject: Subject) =>
  interview(subject.pattern, settingOf(draft, subject), draft.answers);

/** From another morning. The nights stay on their dates, so the answers are put again in its terms. */
export function withStart(draft: PatternDraft, subject: Subject, from: string | null): PatternDraft {
  const [{ rules }, moved] = [interviewOf(draft, subject), { ...draft, from }];
  const answers = rules && answersFor(subject.pattern, settingOf(moved, subject), rules);
  return { ...moved, answers: { ...draft.answers, ...answers } };
}

const slotOf = (morning: string) => modulo(dayNumber(morning), FORTNIGHT);

const placeIn = ({ anchorDate, contextIds }: PatternRule, morning: string) =>
  contextIds[modulo(slotOf(morning) - slotOf(anchorDate ?? morning), FORTNIGHT)] ?? null;

/** With the next place on this night of a named cycle. Back at the pattern's own place, it follows the answers again. */
export function withTouchUp(draft: PatternDraft, subject: Subject, morning: string): PatternDraft {
  const [cycle] = interviewOf(draft, subject).rules ?? [];
  if (!cycle) return draft;
  const own = placeIn(cycle, morning);
  const { [slotOf(morning)]: old = own, ...others } = draft.touchedUp;
  const next = nextChoice(subject.contexts, old);
  return { ...draft, touchedUp: next === own || !next ? others : { ...others, [slotOf(morning)]: next } };
}

function patternRules(draft: PatternDraft, subject: Subject): PatternRule[] | null {
  const { painting, touchedUp } = draft;
  if (subject.pattern === paintMyOwn) {
    const isWhole = painting.ids.length > 0 && !painting.ids.includes(null);
    return isWhole ? [{ type: 'cycle', anchorDate: painting.anchorDate, contextIds: painting.ids }] : null;
  }
  const touchUp = ({ anchorDate, ...rule }: PatternRule): PatternRule =>
    anchorDate
      ? {
          ...rule,
          anchorDate,
          contextIds: rule.contextIds.map((id, day) => touchedUp[slotOf(addDays(anchorDate, day))] ?? id),
        }
      : rule;
  return interviewOf(draft, subject).rules?.map(touchUp) ?? null;
}

/** The link with its place: the one that is not the usual one. */
export function linkOf(draft: PatternDraft, subject: Subject): RuleDraft {
  const [, place] = twoContexts(settingOf(draft, subject), interviewOf(draft, subject).answers);
  const { saved } = subject;
  const movesWithIt = saved?.isScheduled && draft.link.startDate === saved.from;
  return {
    ...draft.link,
    contextIds: place ? [place] : [],
    ...(movesWithIt && { startDate: startOf(draft, subject) }),
  };
}

/**
 * The rules to save, or null until all is answered. A saved pattern's keep their ids and dates, so that the
 * patterns before and after it still meet it.
 */
export function rulesOf(draft: PatternDraft, subject: Subject): RuleDraft[] | null {
  const { saved, pattern, id } = subject;
  const { startDate, endDate, replacedBy } = saved?.rules[0] ?? {};
  const dates = { startDate: saved?.isScheduled ? startOf(draft, subject) : startDate, endDate, replacedBy };
  const rules = patternRules(draft, subject)?.map((rule, order) => ({
    ...rule,
    ...dates,
    id: saved?.rules.find(({ type }) => type === rule.type)?.id ?? `${id}-${order}`,
    order,
    enabled: true,
  }));
  if (!rules) return null;
  return pattern === inMyCalendar ? [linkOf(draft, subject), ...rules] : rules;
}
