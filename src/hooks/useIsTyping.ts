import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Whether the keyboard is taking up part of the screen. */
export function useIsTyping() {
  const [isTyping, setIsTyping] = useState(false);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => setIsTyping(true));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setIsTyping(false));
    return () => [shown, hidden].forEach((subscription) => subscription.remove());
  }, []);
  return isTyping;
}
