import { clockAt } from '../../../plugins/system-alarm';
import { type Face, faceAt } from '../../../plugins/watch';
import type { PhoneReport } from '../engine/snapshot';
import { faceWords } from './faceWords';

/** What a watch that holds this message shows, at the time of a snapshot. */
export const watchLines = (message: string, { now, hour12 }: Pick<PhoneReport, 'now' | 'hour12'>): Face =>
  faceAt(message, clockAt(now), hour12, faceWords());
