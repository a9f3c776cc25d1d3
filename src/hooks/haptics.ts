import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

const HAPTIC_PLAYERS = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export type HapticKind = keyof typeof HAPTIC_PLAYERS;

/** On Android the players above run the vibrator, which ignores the touch feedback setting. These types follow it. */
const ANDROID_HAPTICS: Record<HapticKind, AndroidHaptics> = {
  press: AndroidHaptics.Virtual_Key,
  impact: AndroidHaptics.Long_Press,
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Context_Click,
};

export function playHaptic(kind: HapticKind): void {
  const feedback =
    Platform.OS === 'android' ? performAndroidHapticsAsync(ANDROID_HAPTICS[kind]) : HAPTIC_PLAYERS[kind]();
  feedback.catch((error: unknown) => console.warn(`Haptic kind=${kind} failed`, error));
}
