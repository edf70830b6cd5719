import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

/** Longer than the list takes to slide a dropped item into its slot. */
const SETTLED_MS = 300;

interface Drop {
  from: number;
  to: number;
}

/** The props for a reorderable list. It skips `onReorder` for a drop exactly on the new slot, but not `onDragEnd`. */
export function useDragGesture(move: (from: number, to: number) => unknown) {
  // Only an up-and-down drag, so that the sideways swipe still goes back.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));
  const pending = useRef<Drop | null>(null);
  // A cell keeps the offset of its drag until it gets a new key, which the list gives only with `onReorder`.
  const [exactDrops, setExactDrops] = useState(0);

  function finish() {
    const drop = pending.current;
    pending.current = null;
    if (drop) move(drop.from, drop.to);
  }

  function dropped(drop: Drop) {
    pending.current = drop;
    setTimeout(() => {
      if (pending.current !== drop || drop.from === drop.to) return;
      setExactDrops((count) => count + 1);
      finish();
    }, SETTLED_MS);
  }

  return {
    panGesture,
    keyExtractor: ({ id }: { id: string }) => `${id} ${exactDrops}`,
    onReorder: finish,
    onDragEnd: (drop: Drop) => {
      'worklet';
      scheduleOnRN(dropped, drop);
    },
  };
}
