import * as Haptics from 'expo-haptics';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export type HapticKind = keyof typeof HAPTICS;

export function triggerHaptic(kind: HapticKind): void {
  // A device without a vibration motor rejects, which must not fail the user's action.
  HAPTICS[kind]().catch(() => undefined);
}
