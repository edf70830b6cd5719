import type { Fault, Faults } from './faults';
import { untilReplaced } from './replacement';
import { isLast, isRange, logicOf } from './ruleTypes';
import { dateFault } from './ruleTypes/ruleType';
import { cleanLink, linkFaults } from './links';
import { isBlank, isTooLong, nameKey } from './names';
import { isTimeOfDay } from './time';
import { type Context, type PlanInputs, type Rule, type RuleDraft, WEEKDAYS } from './types';

export const MIN_CONTEXTS = 2;
export const MAX_CONTEXTS = 3;
export const MAX_RULES = 200;

/** The first fault for each field. */
const merged = (...all: Faults[]): Faults =>
  Object.fromEntries(
    all
      .reverse()
      .flatMap(Object.entries)
      .filter(([, fault]) => fault),
  );

function nameFault({ name }: Context, others: Context[]): Fault | undefined {
  if (isTooLong(name)) return 'nameTooLong';
  if (isBlank(name)) return 'nameMissing';
  const twin = others.find((other) => nameKey(other.name) === nameKey(name));
  return twin && { code: 'nameTaken', name: twin.name };
}

export function validateContext(context: Context, contexts: Context[]): Faults {
  const faults: Faults = {};
  const others = contexts.filter(({ id }) => id !== context.id);
  const name = nameFault(context, others);
  if (name) faults.name = name;
  if (others.length >= MAX_CONTEXTS) faults.form = 'tooManyPlaces';
  if (!isTimeOfDay(context.defaultWake)) faults.defaultWake = 'timeMissing';
  for (const weekday of WEEKDAYS) {
    const wake = context.weekdayWake[weekday];
    if (typeof wake === 'number' && !isTimeOfDay(wake)) {
      faults[`weekday${weekday}`] = { code: 'weekdayTimeMissing', weekday };
    }
  }
  return faults;
}

/** A lone context can go, since nothing is planned yet. The last pair cannot. */
export const canDeleteContext = (contexts: Context[]) => contexts.length !== MIN_CONTEXTS;

/** The rule that a valid draft stands for, without the fields that its type does not use. */
export function cleanRule(draft: RuleDraft): Rule {
  const { id, order, enabled, type, contextIds, startDate, endDate, replacedBy } = draft;
  const dates = { ...(startDate && { startDate }), ...(endDate && { endDate }) };
  return {
    id,
    order,
    enabled,
    type,
    contextIds,
    ...dates,
    ...(replacedBy && !isRange(draft) && { replacedBy }),
    ...cleanLink(draft),
    ...logicOf(draft).clean(draft),
  } as Rule;
}

const endsBefore = ({ endDate }: RuleDraft, { startDate }: RuleDraft) =>
  Boolean(endDate && startDate && endDate < startDate);

/** Two saved ones can come to overlap when the pattern between them goes. That does not make either invalid. */
function isSecondLast(draft: RuleDraft, rules: Rule[]) {
  if (!isLast(draft) || draft.replacedBy) return false;
  const isSaved = rules.some(({ id }) => id === draft.id);
  return rules
    .filter((other) => isLast(other) && other.id !== draft.id && !(isSaved && other.replacedBy))
    .some((other) => !endsBefore(untilReplaced(other, rules), draft) && !endsBefore(draft, other));
}

export function validateRule(draft: RuleDraft, inputs: Pick<PlanInputs, 'contexts' | 'rules' | 'calendars'>) {
  const { contexts, rules, calendars } = inputs;
  const { contextIds, startDate, endDate } = draft;
  const others = rules.filter(({ id }) => id !== draft.id);
  const isKnown = contextIds.every((contextId) => contexts.some(({ id }) => id === contextId));
  return merged(
    { form: others.length >= MAX_RULES ? 'tooManyRules' : undefined },
    { form: isSecondLast(draft, rules) ? 'secondOtherwise' : undefined },
    { startDate: dateFault(startDate), endDate: dateFault(endDate) },
    logicOf(draft).validate(draft),
    linkFaults(draft, calendars?.sourceIds ?? []),
    { contextIds: isKnown ? undefined : 'placeToReplace' },
    {
      endDate: startDate && endDate && endDate < startDate ? 'endBeforeStart' : undefined,
    },
  );
}
