import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import { logRejection } from '@/lib/logError';

/** For a bookmark, a switch, a reorder or a snap. */
export function playLightHaptic(): void {
  logRejection('Haptic feedback', impactAsync(ImpactFeedbackStyle.Light));
}

/** For a sent request or a finished puzzle. */
export function playSuccessHaptic(): void {
  logRejection('Haptic feedback', notificationAsync(NotificationFeedbackType.Success));
}
