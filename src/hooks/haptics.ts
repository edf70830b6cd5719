import * as Haptics from 'expo-haptics';

import type { ScreenSnapshot } from '../utils/engine/snapshot';

/** Only for what the user has just tapped: a refresh in the background never vibrates. */
export const haptics = {
  choose: () => void Haptics.selectionAsync(),
  snooze: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  stop: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  arming(snapshot: ScreenSnapshot | null) {
    const status = snapshot?.morning?.status;
    if (status === 'armed') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    if (status === 'notArmed') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  },
};
