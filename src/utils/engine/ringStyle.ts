import type { RingStyle } from '../../../plugins/system-alarm';
import type { Context } from '../planning/types';

/** How a place's alarm rings. With no place, it has the standard sound. */
export const ringStyleOf = (place?: Pick<Context, 'sound' | 'vibratesFirst'>): RingStyle => ({
  sound: place?.sound ?? 'standard',
  vibratesFirst: place?.vibratesFirst ?? false,
});
