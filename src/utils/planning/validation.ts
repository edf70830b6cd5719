import type { Fault, Faults } from './faults';
import { untilReplaced } from './replacement';
import { isLast, isRange, logicOf } from './ruleTypes';
import { dateFault } from './ruleTypes/ruleType';
import { asItsTypeReads, givesKind } from './kindRules';
import { cleanLink, linkFaults } from './links';
import { isBlank, isTooLong, nameKey } from './names';
import { isTimeOfDay } from './time';
import { type Context, type DayKind, type PlanInputs, type Rule, type RuleDraft, WEEKDAYS } from './types';

export const MIN_CONTEXTS = 2;
export const MAX_CONTEXTS = 3;
export const MAX_RULES = 200;
export const MAX_DAY_KINDS = 6;

type Known = Pick<PlanInputs, 'contexts' | 'dayKinds' | 'rules' | 'calendars'>;

/** The first fault for each field. */
const merged = (...all: Faults[]): Faults =>
  Object.fromEntries(
    all
      .reverse()
      .flatMap(Object.entries)
      .filter(([, fault]) => fault),
  );

function nameFault(name: string, others: { name: string }[], of: 'place' | 'kind'): Fault | undefined {
  if (isTooLong(name)) return 'nameTooLong';
  if (isBlank(name)) return of === 'place' ? 'nameMissing' : 'kindNameMissing';
  const twin = others.find((other) => nameKey(other.name) === nameKey(name));
  return twin && { code: of === 'place' ? 'nameTaken' : 'kindNameTaken', name: twin.name };
}

export function validateContext(context: Context, contexts: Context[]): Faults {
  const faults: Faults = {};
  const others = contexts.filter(({ id }) => id !== context.id);
  const name = nameFault(context.name, others, 'place');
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

/** A wake's fault is under its context's id. */
export function validateDayKind({ id, name, wakes }: DayKind, dayKinds: DayKind[]): Faults {
  const others = dayKinds.filter((other) => other.id !== id);
  const unfinished = Object.entries(wakes).filter(
    ([, wake]) => typeof wake === 'number' && !isTimeOfDay(wake),
  );
  return merged(
    {
      name: nameFault(name, others, 'kind'),
      form: others.length >= MAX_DAY_KINDS ? 'tooManyKinds' : undefined,
    },
    Object.fromEntries(unfinished.map(([contextId]) => [contextId, 'timeMissing'])),
  );
}

/** A lone context can go, since nothing is planned yet. The last pair cannot. */
export const canDeleteContext = (contexts: Context[]) => contexts.length !== MIN_CONTEXTS;

/** The rule that a valid draft stands for, without the fields that its type does not use. */
export function cleanRule(draft: RuleDraft): Rule {
  const { id, order, enabled, type, contextIds, dayKindIds, startDate, endDate, replacedBy } = draft;
  const dates = { ...(startDate && { startDate }), ...(endDate && { endDate }) };
  return {
    id,
    order,
    enabled,
    type,
    contextIds,
    ...(dayKindIds && { contextIds: [], dayKindIds }),
    ...dates,
    ...(replacedBy && !isRange(draft) && { replacedBy }),
    ...cleanLink(draft),
    ...logicOf(draft).clean(dayKindIds ? { ...draft, wake: null } : draft),
  } as Rule;
}

const endsBefore = ({ endDate }: RuleDraft, { startDate }: RuleDraft) =>
  Boolean(endDate && startDate && endDate < startDate);

/** Two saved ones can come to overlap when the pattern between them goes. That does not make either invalid. */
function isSecondLast(draft: RuleDraft, rules: Rule[]) {
  if (!isLast(draft) || draft.replacedBy) return false;
  const isSaved = rules.some(({ id }) => id === draft.id);
  return rules
    .filter((other) => isLast(other) && givesKind(other) === givesKind(draft))
    .filter((other) => other.id !== draft.id && !(isSaved && other.replacedBy))
    .some((other) => !endsBefore(untilReplaced(other, rules), draft) && !endsBefore(draft, other));
}

/** A rule's faults in its kinds are under `contextIds` too. */
function choiceFault(
  { contextIds, dayKindIds }: RuleDraft,
  { contexts, dayKinds = [] }: Known,
): Fault | undefined {
  if (!dayKindIds) {
    return contextIds.every((each) => contexts.some(({ id }) => id === each)) ? undefined : 'placeToReplace';
  }
  const given = dayKindIds.filter((each) => each !== null);
  return given.length > 0 && given.every((each) => dayKinds.some(({ id }) => id === each))
    ? undefined
    : 'kindMissing';
}

export function validateRule(draft: RuleDraft, inputs: Known) {
  const { rules, calendars } = inputs;
  const { startDate, endDate } = draft;
  const others = rules.filter(({ id }) => id !== draft.id);
  const [read, choice] = [asItsTypeReads(draft), { contextIds: choiceFault(draft, inputs) }];
  return merged(
    { form: others.length >= MAX_RULES ? 'tooManyRules' : undefined },
    { form: isSecondLast(draft, rules) ? 'secondOtherwise' : undefined },
    { startDate: dateFault(startDate), endDate: dateFault(endDate) },
    givesKind(draft) ? choice : {},
    logicOf(draft).validate(read),
    linkFaults(read, calendars?.sourceIds ?? []),
    choice,
    {
      endDate: startDate && endDate && endDate < startDate ? 'endBeforeStart' : undefined,
    },
  );
}
