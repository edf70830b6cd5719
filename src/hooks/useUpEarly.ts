import { HOUR } from '../utils/planning/units';
import { haptics } from './haptics';
import { useEngine } from './useApp';
import { useSnapshot } from './useSnapshot';

const OFFERED_WITHIN = 3 * HOUR;

/** "I'm up", and its Undo. Each is null while it is not on offer. */
export function useUpEarly() {
  const engine = useEngine();
  const soon = useSnapshot(({ alarm, morning, now }) =>
    alarm?.status === 'armed' && alarm.date === morning?.date && alarm.at - now.epochMs <= OFFERED_WITHIN
      ? alarm.date
      : null,
  );
  const finished = useSnapshot(({ upEarly }) => upEarly);
  return {
    getUp: soon === null ? null : () => (haptics.stop(), void engine.finishEarly(soon)),
    undo: finished === null ? null : () => void engine.undoFinishEarly(finished).then(haptics.arming),
  };
}
