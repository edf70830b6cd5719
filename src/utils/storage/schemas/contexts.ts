import * as v from 'valibot';

import { isTimeOfDay } from '../../planning/time';
import { type Context, CONTEXT_COLOURS, PLACE_SOUNDS } from '../../planning/types';
import { flag, minutes, wake } from './values';

const row = v.object({
  id: v.string(),
  name: v.string(),
  defaultWake: minutes,
  weekdayWake: v.record(v.string(), v.nullable(v.union([wake, v.object({ off: minutes })]))),
  colour: v.picklist(CONTEXT_COLOURS),
  sound: v.nullable(v.picklist(PLACE_SOUNDS)),
  vibratesFirst: flag,
  createdAt: v.string(),
});

/** A Friday that was 05:45 until it was switched off is stored as `{ "5": { "off": 345 } }`. */
export const storedWeekdays = ({ weekdayWake, wakeBeforeOff }: Context) =>
  Object.fromEntries(
    Object.entries(weekdayWake).map(([weekday, own]) => {
      const before = wakeBeforeOff?.[Number(weekday)] ?? NaN;
      return [weekday, own === 'off' && isTimeOfDay(before) ? { off: before } : own];
    }),
  );

function contextOf({ weekdayWake, sound, vibratesFirst, ...rest }: v.InferOutput<typeof row>): Context {
  const context: Context = {
    ...rest,
    weekdayWake: {},
    ...(sound && { sound }),
    ...(vibratesFirst && { vibratesFirst }),
  };
  for (const [key, own] of Object.entries(weekdayWake)) {
    const isKept = own !== null && typeof own === 'object';
    context.weekdayWake = { ...context.weekdayWake, [key]: isKept ? 'off' : own };
    if (isKept) context.wakeBeforeOff = { ...context.wakeBeforeOff, [key]: own.off };
  }
  return context;
}

export const ContextsSchema = v.array(v.pipe(row, v.transform(contextOf)));
