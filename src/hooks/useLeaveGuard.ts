import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Asks before an edit is lost to the Back button, Android's back or the iPhone's swipe. */
export function useLeaveGuard(isEdited: boolean) {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const [held, setHeld] = useState<{ exit: () => void } | null>(null);

  usePreventRemove(isEdited, ({ data }) => {
    const exit = () => navigation.dispatch(data.action);
    if (isReleased.current) exit();
    else setHeld({ exit });
  });

  return {
    /** The props of `ConfirmDiscard`, while it should be shown. */
    discarding: held && { onConfirm: held.exit, onCancel: () => setHeld(null) },
    /** Leaves without the question, as after a save. */
    leave(exit = () => navigation.goBack()) {
      // Someone who left while the save ran must not be taken back a second screen.
      if (!navigation.isFocused()) return;
      isReleased.current = true;
      exit();
      isReleased.current = false;
    },
    /** For a step that loses the edit but stays on the screen. */
    askBefore: (exit: () => void) => (isEdited ? setHeld({ exit }) : exit()),
  };
}
