import * as Haptics from 'expo-haptics';

const FEELINGS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** A device with no motor rejects, which changes nothing for the user. */
export function feel(feeling: keyof typeof FEELINGS): void {
  FEELINGS[feeling]().catch(() => undefined);
}
