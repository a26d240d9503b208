import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticEffect } from './types';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

/** Ignores a failure: feedback must not fail the action that it accompanies. */
export function playHaptic(effect: HapticEffect): Promise<void> {
  return EFFECT_PLAYERS[effect]().catch(() => undefined);
}
