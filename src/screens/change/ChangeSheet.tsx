import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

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

export function ChangeSheet({
  navigation,
  route: {
    params: { date },
  },
}: ScreenProps<'Change'>) {
  const isPlanned = useSnapshot(({ morning, plans }) => morning && daysBetween(morning.date, date) in plans);
  const [isSwapping, setIsSwapping] = useState(false);
  // A save can end the morning too, and then both would close the sheet.
  const close = () => navigation.isFocused() && navigation.goBack();

  if (!isPlanned) return <CloseSheet close={close} />;
  if (isSwapping) return <SwapForm date={date} onBack={() => setIsSwapping(false)} close={close} />;
  return <ChangeForm date={date} onSwap={() => setIsSwapping(true)} close={close} />;
}
