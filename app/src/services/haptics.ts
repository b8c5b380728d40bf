import * as Haptics from 'expo-haptics';

/** Never awaited: a phone without a vibrator must not delay or fail the tap. */
const fire = (effect: () => Promise<void>) => (): void => void effect().catch(() => {});

export const haptics = {
  tap: fire(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  longPress: fire(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: fire(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
