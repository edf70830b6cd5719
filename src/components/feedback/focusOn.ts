import { AccessibilityInfo, Platform, type View } from 'react-native';

/** Moves the screen reader, or the browser's keyboard, to a control. */
export function focusOn(control: View) {
  if (Platform.OS === 'web') control.focus();
  else AccessibilityInfo.sendAccessibilityEvent(control, 'focus');
}
