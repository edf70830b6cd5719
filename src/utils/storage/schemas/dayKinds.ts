import * as v from 'valibot';

import { DAY_KIND_SORTS, type DayKind } from '../../planning/types';
import { wake } from './values';

export const DayKindsSchema: v.GenericSchema<unknown, DayKind[]> = v.array(
  v.object({
    id: v.string(),
    name: v.string(),
    sort: v.picklist(DAY_KIND_SORTS),
    wakes: v.record(v.string(), v.union([wake, v.literal('sunday')])),
  }),
);
