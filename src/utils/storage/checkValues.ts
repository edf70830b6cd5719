// Holds every value of a backup to the schemas, and to the limits that the editors keep.
import { hasFaults } from '../planning/faults';
import { isTooLong } from '../planning/names';
import { type CalendarInputs, type Context, type Rule, WEEKDAYS } from '../planning/types';
import {
  MAX_CONTEXTS,
  MAX_DAY_KINDS,
  MAX_RULES,
  MIN_CONTEXTS,
  validateContext,
  validateDayKind,
  validateRule,
} from '../planning/validation';
import { BackupError } from './backupError';
import type { Database } from './database';
import { HistorySchema, parseStored, SettingsSchema } from './schema';
import { createStoredReader, type Records } from './stored';
import { USER_TABLES } from './wholeFile';

/** Over two centuries of mornings. */
const MAX_ROWS = 100_000;
/** Several times the longest rule. Every pass reads these rows, so none may be padded. */
const MAX_ROW_BYTES = 10_000;
const BEFORE_ANY_DATE = '0001-01-01';

export interface Contents extends Records {
  /** History. The dates are null while it is empty. */
  mornings: {
    count: number;
    first: string | null;
    last: string | null;
    /** A line for each, by which two Histories are compared. */
    summaries: string[];
  };
}

function must(condition: boolean) {
  if (!condition) throw new BackupError('unexpectedValues');
}

const isNoDate = (column: string) =>
  `${column} IS NOT date(${column}, '+0 days') OR ${column} < '${BEFORE_ANY_DATE}'`;
const isNoNumber = (column: string) => `typeof(${column}) NOT IN ('integer', 'real')`;

/** What the schemas never see, or would see only by walking the years on the screen's thread. */
const SELECT_ODD_ROWS = `
  SELECT 1 FROM history WHERE ${isNoDate('date')} OR witnessed NOT IN (0, 1) OR ${isNoNumber('finished_at')}
  UNION ALL SELECT 1 FROM decisions WHERE ${isNoDate('date')} OR is_off NOT IN (0, 1)
    OR octet_length(concat(context_id, day_kind_id, swap, undo)) > ${MAX_ROW_BYTES}
  UNION ALL SELECT 1 FROM contexts WHERE octet_length(concat(id, weekday_wake, created_at)) > ${MAX_ROW_BYTES}
  UNION ALL SELECT 1 FROM day_kinds WHERE octet_length(concat(id, wakes)) > ${MAX_ROW_BYTES}
  UNION ALL SELECT 1 FROM rules WHERE octet_length(concat(id, fields)) > ${MAX_ROW_BYTES}
  UNION ALL SELECT 1 FROM calendar_sources WHERE octet_length(concat(id, title)) > ${MAX_ROW_BYTES}
  UNION ALL SELECT 1 FROM settings WHERE octet_length(value) > ${MAX_ROW_BYTES}
    OR name NOT IN (SELECT value FROM json_each(?))
  ${USER_TABLES.map((table) => `UNION ALL SELECT 1 FROM (SELECT 1 FROM ${table} LIMIT 1 OFFSET ${MAX_ROWS})`).join(' ')}
  LIMIT 1`;

/** Years of mornings come in a few dozen shapes, and each is parsed once. */
async function checkHistory(copy: Database): Promise<Contents['mornings']> {
  const rows = await copy.getAllAsync<{ date: string; last: string; summaries: string }>(
    `SELECT min(date) AS date, max(date) AS last, turn, wake_minutes AS wakeMinutes,
       context_name AS contextName, context_colour AS contextColour, day_kind_name AS dayKindName,
       source, outcome, snoozes,
       json_group_array(concat_ws(' ', date, turn, wake_minutes, outcome)) AS summaries
     FROM history GROUP BY turn, wake_minutes, context_name, context_colour, day_kind_name, source, outcome, snoozes`,
    [],
  );
  const names = new Set(
    parseStored(HistorySchema, rows).flatMap((row) => [row.contextName ?? '', row.dayKindName ?? '']),
  );
  must(![...names].some(isTooLong));
  const dates = rows.flatMap(({ date, last }) => [date, last]).sort();
  const summaries = rows.flatMap((row) => JSON.parse(row.summaries) as string[]);
  return { count: summaries.length, first: dates[0] ?? null, last: dates.at(-1) ?? null, summaries };
}

const isValidContext = (context: Context, contexts: Context[]) =>
  !hasFaults(validateContext(context, contexts)) &&
  Object.keys(context.weekdayWake).every((key) => WEEKDAYS.some((weekday) => String(weekday) === key));

/** A saved rule may outlive its contexts and its calendar, so it is checked as if they were still there. */
function isValidRule(rule: Rule, { contexts, dayKinds, rules }: Records) {
  const contextIds = rule.contextIds.map((id, index) => id ?? `deleted ${index}`);
  const deleted = contextIds.filter((id) => !rule.contextIds.includes(id)).map((id) => ({ id }) as Context);
  const calendars = { sourceIds: [rule.calendarSourceId ?? ''] } as CalendarInputs;
  return !hasFaults(
    validateRule(
      { ...rule, contextIds },
      { contexts: [...contexts, ...deleted], dayKinds, rules, calendars },
    ),
  );
}

export async function checkValues(copy: Database): Promise<Contents> {
  const settingNames = JSON.stringify(Object.keys(SettingsSchema.entries));
  must((await copy.getAllAsync(SELECT_ODD_ROWS, [settingNames])).length === 0);
  const { phoneState: _, ...records } = await createStoredReader()(copy, BEFORE_ANY_DATE);
  const { contexts, dayKinds, rules } = records;
  // Restoring it would cancel the alarm and give nothing in return.
  if (contexts.length < MIN_CONTEXTS) throw new BackupError('notSetUp');
  must(contexts.length <= MAX_CONTEXTS && contexts.every((context) => isValidContext(context, contexts)));
  must(
    dayKinds.length <= MAX_DAY_KINDS && !dayKinds.some((each) => hasFaults(validateDayKind(each, dayKinds))),
  );
  const holidays = records.settings.publicHolidays;
  must(!holidays || dayKinds.some(({ id, sort }) => id === holidays.dayKindId && sort === 'holiday'));
  must(rules.length <= MAX_RULES && rules.every((rule) => isValidRule(rule, records)));
  return { ...records, mornings: await checkHistory(copy) };
}
