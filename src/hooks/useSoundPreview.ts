import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { PlaceSound } from '../utils/planning/types';
import { useEngine } from './useApp';

/** Plays a few seconds of a place's sound, or of the standard one. Leaving the screen ends it. */
export function useSoundPreview() {
  const engine = useEngine();
  useFocusEffect(useCallback(() => () => void engine.previewSound(null), [engine]));
  return (sound: PlaceSound | undefined) => void engine.previewSound(sound ?? 'standard');
}
