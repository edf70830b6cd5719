import { weekdayName } from './days';
import { kindOf } from './kinds';
import { dateError } from './kinds/kind';
import { cleanLink, linkErrors } from './links';
import { isBlank, isTooLong, NAME_TOO_LONG, nameKey } from './names';
import { ENTER_A_TIME, isTimeOfDay } from './time';
import {
  type Context,
  type FieldErrors,
  type PlanInputs,
  type Rule,
  type RuleDraft,
  WEEKDAYS,
} from './types';

export const MIN_CONTEXTS = 2;
export const MAX_CONTEXTS = 3;
export const MAX_RULES = 200;

export const TOO_MANY_RULES = `You have reached the limit of ${MAX_RULES} rules. Delete one to add another.`;
export const TOO_FEW_CONTEXTS = `You need at least ${MIN_CONTEXTS} places, so this one cannot be deleted. You can rename it instead.`;

export const hasErrors = (errors: FieldErrors) => Object.values(errors).some(Boolean);

/** The first message for each field. */
const merged = (...all: FieldErrors[]): FieldErrors =>
  Object.fromEntries(
    all
      .reverse()
      .flatMap(Object.entries)
      .filter(([, message]) => message),
  );

function nameError({ name }: Context, others: Context[]): string | undefined {
  if (isTooLong(name)) return NAME_TOO_LONG;
  if (isBlank(name)) return 'Enter a name for this place.';
  const twin = others.find((other) => nameKey(other.name) === nameKey(name));
  return twin && `You already have a place called ${twin.name}.`;
}

export function validateContext(context: Context, contexts: Context[]): FieldErrors {
  const errors: FieldErrors = {};
  const others = contexts.filter(({ id }) => id !== context.id);
  const name = nameError(context, others);
  if (name) errors.name = name;
  if (others.length >= MAX_CONTEXTS) errors.form = `You can have at most ${MAX_CONTEXTS} places.`;
  if (!isTimeOfDay(context.defaultWake)) errors.defaultWake = ENTER_A_TIME;
  for (const weekday of WEEKDAYS) {
    const wake = context.weekdayWake[weekday];
    if (typeof wake === 'number' && !isTimeOfDay(wake)) {
      errors[`weekday${weekday}`] = `Enter a wake time for ${weekdayName(weekday)}.`;
    }
  }
  return errors;
}

/** A lone context can go, since nothing is planned yet. The last pair cannot. */
export const canDeleteContext = (contexts: Context[]) => contexts.length !== MIN_CONTEXTS;

/** The rule that a valid draft stands for, without the fields that its kind does not use. */
export function cleanRule(draft: RuleDraft): Rule {
  const { id, order, enabled, type, contextIds, startDate, endDate } = draft;
  const dates = { ...(startDate && { startDate }), ...(endDate && { endDate }) };
  return {
    id,
    order,
    enabled,
    type,
    contextIds,
    ...dates,
    ...cleanLink(draft),
    ...kindOf(draft).clean(draft),
  } as Rule;
}

const isLast = (rule: RuleDraft) => kindOf(rule).tier === 'last';
const endsBefore = ({ endDate }: RuleDraft, { startDate }: RuleDraft) =>
  Boolean(endDate && startDate && endDate < startDate);

export function validateRule(draft: RuleDraft, inputs: Pick<PlanInputs, 'contexts' | 'rules' | 'calendars'>) {
  const { contexts, rules, calendars } = inputs;
  const { contextIds, startDate, endDate } = draft;
  const others = rules.filter(({ id }) => id !== draft.id);
  const isSecondLast =
    isLast(draft) &&
    others.some((other) => isLast(other) && !endsBefore(other, draft) && !endsBefore(draft, other));
  const isKnown = contextIds.every((contextId) => contexts.some(({ id }) => id === contextId));
  return merged(
    { form: others.length >= MAX_RULES ? TOO_MANY_RULES : undefined },
    {
      form: isSecondLast
        ? 'You already have a rule for all other mornings. Change that one instead.'
        : undefined,
    },
    { startDate: dateError(startDate), endDate: dateError(endDate) },
    kindOf(draft).validate(draft),
    linkErrors(draft, calendars?.sourceIds ?? []),
    { contextIds: isKnown ? undefined : 'Choose a place instead of the one that was deleted.' },
    {
      endDate:
        startDate && endDate && endDate < startDate ? 'The end cannot be before the start.' : undefined,
    },
  );
}
