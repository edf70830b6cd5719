import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ConfirmDiscard } from '../../components';
import { useChange } from '../../hooks/useChange';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSnapshot } from '../../hooks/useSnapshot';
import { daysBetween } from '../../utils/planning/days';
import type { ScreenProps } from '../routes';
import { ChangeForm } from './ChangeForm';
import { SwapForm } from './SwapForm';

/** A sheet left open until its morning is over has nothing more to change, and closes. */
function CloseSheet({ close }: { close: () => void }) {
  const isOnTop = useIsFocused();
  useEffect(() => {
    if (isOnTop) close();
  }, [isOnTop, close]);
  return null;
}

/** Both forms work on one change, so a time that was entered goes with the swap. */
function Forms({ date, close }: { date: string; close: () => void }) {
  const change = useChange(date);
  const { discarding, leave } = useLeaveGuard(change.isTouched);
  const onDone = () => leave();
  const [isSwapping, setIsSwapping] = useState(false);
  function showSwap(isShown: boolean) {
    change.clearErrors();
    setIsSwapping(isShown);
  }
  return (
    <>
      {isSwapping ? (
        <SwapForm change={change} onBack={() => showSwap(false)} close={onDone} />
      ) : (
        <ChangeForm
          change={change}
          onSwap={() => change.isDayClear() && showSwap(true)}
          onCancel={close}
          close={onDone}
        />
      )}
      {discarding && <ConfirmDiscard {...discarding} />}
    </>
  );
}

export function ChangeSheet({
  navigation,
  route: {
    params: { date },
  },
}: ScreenProps<'Change'>) {
  const isPlanned = useSnapshot(({ morning, plans }) => morning && daysBetween(morning.date, date) in plans);
  // A save can end the morning too, and then both would close the sheet.
  const close = () => navigation.isFocused() && navigation.goBack();

  return isPlanned ? <Forms date={date} close={close} /> : <CloseSheet close={close} />;
}
