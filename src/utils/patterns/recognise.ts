// Which saved rules make up which pattern. Nothing but the rules is stored, so a pattern is recognised by trying
// its answers until they give the same rules.
import { addDays, dayNumber, modulo } from '../planning/days';
import { givesPlace } from '../planning/kindRules';
import { hasLink } from '../planning/links';
import { untilReplaced } from '../planning/replacement';
import { hasEnded } from '../planning/ruleOrder';
import { cycleReason } from '../planning/ruleTypes/cycle';
import type { Context, Rule, RuleType } from '../planning/types';
import { inMyCalendar, interview, mostlyOnePlace, paintMyOwn, PATTERNS } from './catalogue';
import type { Answers, Pattern, PatternRule, Setting } from './pattern';
import { oddAndEvenWeeks } from './rotations';
import { weekendsOfTheMonth } from './weekends';

export interface SavedPattern {
  /** Its first rule's. */
  id: string;
  pattern: Pattern;
  rules: Rule[];
  /** For its form, which opens on `from`. */
  answers: Answers;
  /** Its first morning that is still to come. */
  from: string;
  /** Its last morning, if it ends or a later pattern replaces it. */
  until: string | null;
  /** It has not begun. */
  isScheduled: boolean;
}

const sorted = (numbers?: number[] | null) => [...(numbers ?? [])].sort();

/** Equal for two rules that give the same places, whichever of its mornings a cycle is anchored on. */
function essence({ type, contextIds, anchorDate, ordinals, weekdays, handoverWeekday }: PatternRule) {
  const turn = anchorDate ? modulo(-dayNumber(anchorDate), contextIds.length) : 0;
  const places = [...contextIds.slice(turn), ...contextIds.slice(0, turn)];
  return JSON.stringify([type, places, sorted(ordinals), sorted(weekdays), handoverWeekday]);
}

const essenceOf = (rules: PatternRule[]) => rules.map(essence).join();

/** Every way to answer the pattern's questions, with the optional ones left out first. */
function* allAnswers(pattern: Pattern, setting: Setting, answers: Answers = {}): Generator<Answers> {
  const question = pattern.questions(setting, answers).find(({ key }) => !(key in answers));
  if (!question) return yield answers;
  const values = question.options.map(({ value }) => value);
  for (const value of question.optional ? [undefined, ...values] : values) {
    yield* allAnswers(pattern, setting, { ...answers, [question.key]: value });
  }
}

/** The answers with which the pattern makes these rules, if there are any. */
export function answersFor(pattern: Pattern, setting: Setting, rules: PatternRule[]): Answers | null {
  const used = setting.contexts.filter(({ id }) => rules.some(({ contextIds }) => contextIds.includes(id)));
  const [narrowed, wanted] = [{ ...setting, contexts: used }, essenceOf(rules)];
  for (const answers of allAnswers(pattern, narrowed)) {
    if (essenceOf(pattern.rules(narrowed, answers)) !== wanted) continue;
    const second = used.find(({ id }) => id !== answers.first)?.id;
    return interview(pattern, setting, { second, ...answers }).answers;
  }
  return null;
}

/** The patterns that a rule may begin, likeliest first, each with its rules. `others` share the rule's dates. */
function candidates(rule: Rule, others: Rule[]): [Pattern, Rule[]][] {
  const ofType = (type: RuleType) => others.filter((other) => other.type === type);
  switch (rule.type) {
    case 'cycle': {
      const { name } = cycleReason(rule.contextIds);
      return PATTERNS.filter(({ cycleName }) => cycleName === name).map((pattern) => [pattern, [rule]]);
    }
    case 'weekParity':
      return [[oddAndEvenWeeks, [rule]]];
    case 'monthlyWeekends': {
      const isMidweek = (other: PatternRule) =>
        other.weekdays?.length === 1 && other.contextIds[0] === rule.contextIds[0];
      const midweek = ofType('weekdays').filter(isMidweek).slice(-1);
      const usual = ofType('otherwise').slice(0, 1);
      return [midweek, []].map((middle) => [weekendsOfTheMonth, [rule, ...middle, ...usual]]);
    }
    case 'otherwise':
      return [[mostlyOnePlace, [rule]]];
    default:
      return [];
  }
}

/** The link that, with this usual place, is all that "It's in my calendar" saves. */
export function soleLink(rules: Rule[]): Rule | undefined {
  const [link, another] = rules.filter(
    (rule) => rule.enabled && rule.type === 'calendar' && givesPlace(rule),
  );
  return another || link?.endDate || link?.contextIds.includes(null) ? undefined : link;
}

/** The running patterns from the `first` morning on, and then those that are scheduled, by date. */
export function savedPatterns(rules: Rule[], contexts: Context[], first: string): SavedPattern[] {
  let free = rules.filter(
    (rule) => rule.enabled && givesPlace(rule) && !hasLink(rule) && !hasEnded(rule, rules, first),
  );
  const patterns: SavedPattern[] = [];
  for (const rule of free) {
    if (!free.includes(rule) || rule.type === 'dateRange' || rule.type === 'weekdays') continue;
    const from = rule.startDate && rule.startDate > first ? rule.startDate : first;
    const until = untilReplaced(rule, rules).endDate ?? null;
    if (until && until < from) continue;
    const alike = free.filter(
      (other) =>
        other.startDate === rule.startDate && (untilReplaced(other, rules).endDate ?? null) === until,
    );
    const setting = { contexts, firstNight: addDays(from, -1) };
    const fits = candidates(rule, alike).flatMap(([pattern, own]) => {
      const answers = answersFor(pattern, setting, own);
      return answers ? { pattern, rules: own, answers } : [];
    });
    const fit: Pick<SavedPattern, 'pattern' | 'rules' | 'answers'> | false =
      fits[0] ?? (rule.type === 'cycle' && { pattern: paintMyOwn, rules: [rule], answers: {} });
    if (!fit) continue;
    free = free.filter((other) => !fit.rules.includes(other));
    patterns.push({ id: rule.id, ...fit, from, until, isScheduled: from > first });
  }
  return withLink(
    patterns.sort((a, b) => a.from.localeCompare(b.from)),
    soleLink(rules),
  );
}

/** The link belongs to the first usual place that it takes nights from, and that does not begin before it. */
function withLink(patterns: SavedPattern[], link: Rule | undefined): SavedPattern[] {
  const owner = patterns.find(
    ({ pattern, answers, from }) =>
      pattern === mostlyOnePlace && answers.first !== link?.contextIds[0] && (link?.startDate ?? '') <= from,
  );
  return patterns.map((each) =>
    link && each === owner
      ? {
          ...each,
          pattern: inMyCalendar,
          rules: [...each.rules, link],
          answers: { ...each.answers, second: link.contextIds[0] ?? undefined },
        }
      : each,
  );
}
