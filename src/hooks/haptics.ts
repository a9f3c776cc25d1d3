import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTIC_PLAYERS = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

export type HapticKind = keyof typeof HAPTIC_PLAYERS;

export function playHaptic(kind: HapticKind): void {
  HAPTIC_PLAYERS[kind]().catch((error: unknown) => console.warn(`Haptic kind=${kind} failed`, error));
}
