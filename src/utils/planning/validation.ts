import moment from 'moment';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { weekdayName } from './days';
import { type Context, type Rule, WEEKDAYS } from './types';

export const MIN_CONTEXTS = 2;
export const MAX_CONTEXTS = 3;
const MAX_NAME_LENGTH = 24;
export const MAX_RULES = 200;
export const MAX_CYCLE_WEEKS = 8;
/** Room for 24 of the longest emoji. Beyond it a name is refused without being counted. */
const MAX_NAME_CODE_UNITS = 1000;

export const TOO_MANY_RULES = `You have reached the limit of ${MAX_RULES} rules. Delete one to add another.`;
export const TOO_FEW_CONTEXTS = `You need at least ${MIN_CONTEXTS} places, so this one cannot be deleted. You can rename it instead.`;

/** A message for each field that is wrong. `form` is about the whole. */
export type FieldErrors = Partial<Record<string, string>>;

export const hasErrors = (errors: FieldErrors) => Object.keys(errors).length > 0;

const SPACES_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164\ufe00-\ufe0f]/g;

export const cleanName = (name: string) => name.normalize('NFC').replace(SPACES_AND_CONTROLS, ' ').trim();

/** Equal for names that read the same. Going through upper case folds ß and final sigma. */
const nameKey = (name: string) =>
  cleanName(name.normalize('NFKC').replace(INVISIBLE, '')).replace(/’/g, "'").toUpperCase().toLowerCase();

function nameError(context: Context, others: Context[]): string | undefined {
  const tooLong = `That name is too long. Use at most ${MAX_NAME_LENGTH} characters.`;
  if (context.name.trim().length > MAX_NAME_CODE_UNITS) return tooLong;
  const key = nameKey(context.name);
  if (key === '') return 'Enter a name for this place.';
  if (countGraphemes(cleanName(context.name)) > MAX_NAME_LENGTH) return tooLong;
  const twin = others.find(({ name }) => nameKey(name) === key);
  return twin && `You already have a place called ${twin.name}.`;
}

/** A time field that is empty or half typed holds NaN. */
export const isTimeOfDay = (minutes: number) => Number.isInteger(minutes) && minutes >= 0 && minutes < 1440;

export function validateContext(context: Context, contexts: Context[]): FieldErrors {
  const errors: FieldErrors = {};
  const others = contexts.filter(({ id }) => id !== context.id);
  const name = nameError(context, others);
  if (name) errors.name = name;
  if (others.length >= MAX_CONTEXTS) errors.form = `You can have at most ${MAX_CONTEXTS} places.`;
  if (!isTimeOfDay(context.defaultWake)) errors.defaultWake = 'Enter a wake time.';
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

function dateError(date: string | null, missing: string): string | undefined {
  if (!date) return missing;
  // A year typed as "27" arrives as 0027.
  const valid = moment.utc(date, 'YYYY-MM-DD', true).isValid() && date >= '1970';
  return valid ? undefined : 'Enter a real date, with a four-digit year from 1970 on.';
}

function contextsError({ type, contextIds }: Rule, contexts: Context[]): string | undefined {
  if (type === 'alternatingWeeks') {
    if (contextIds.length > MAX_CYCLE_WEEKS) return `A cycle can have at most ${MAX_CYCLE_WEEKS} weeks.`;
    if (new Set(contextIds).size < 2)
      return 'Choose at least two different places, in the order of their weeks.';
  } else if (contextIds.length !== 1) return 'Choose a place.';
  const known = contextIds.every((contextId) => contexts.some(({ id }) => id === contextId));
  return known ? undefined : 'Choose a place instead of the one that was deleted.';
}

/** The rule without the fields that its type does not use. */
export function cleanRule(rule: Rule): Rule {
  const isRange = rule.type === 'dateRange';
  return {
    ...rule,
    anchorDate: rule.type === 'alternatingWeeks' ? rule.anchorDate : null,
    weekdays:
      !isRange && rule.weekdays?.length ? WEEKDAYS.filter((day) => rule.weekdays?.includes(day)) : null,
    startDate: isRange ? rule.startDate : null,
    endDate: isRange ? rule.endDate : null,
  };
}

export function validateRule(rule: Rule, { contexts, rules }: { contexts: Context[]; rules: Rule[] }) {
  const errors: FieldErrors = {};
  const check = (field: string, message: string | false | undefined) => {
    if (message) errors[field] = message;
  };
  check('form', rules.length >= MAX_RULES && !rules.some(({ id }) => id === rule.id) && TOO_MANY_RULES);
  check('contextIds', contextsError(rule, contexts));
  if (rule.type === 'weekdays') check('weekdays', !rule.weekdays?.length && 'Choose at least one day.');
  if (rule.type === 'alternatingWeeks') {
    check('anchorDate', dateError(rule.anchorDate, 'Choose the first morning of week 1.'));
  }
  if (rule.type === 'dateRange') {
    const backwards = (rule.endDate ?? '') < (rule.startDate ?? '') && 'The end cannot be before the start.';
    check('startDate', dateError(rule.startDate, 'Choose the first morning.'));
    check('endDate', dateError(rule.endDate, 'Choose the last morning.') ?? backwards);
  }
  return errors;
}
