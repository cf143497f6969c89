import * as Haptics from 'expo-haptics';

// A phone with no motor rejects these; the tap has worked all the same.
const play = (effect: Promise<void>): void => void effect.catch(() => undefined);

export const haptics = {
  select: () => play(Haptics.selectionAsync()),
  commit: () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failure: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
