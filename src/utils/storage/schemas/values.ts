import * as v from 'valibot';

import { isRealDate } from '../../planning/days';

export const between = (least: number, most: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));

export const date = v.pipe(v.string(), v.check(isRealDate));
export const minutes = between(0, 1439);
export const count = between(0, Number.MAX_SAFE_INTEGER);
export const wake = v.union([minutes, v.literal('off')]);
export const weekday = between(1, 7);
/** SQLite has no booleans. */
export const flag = v.pipe(
  v.union([v.number(), v.boolean()]),
  v.transform((value) => Boolean(value)),
);
