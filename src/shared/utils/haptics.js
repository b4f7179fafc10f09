import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** @param {keyof typeof HAPTIC_EFFECTS} effect */
export function playHaptic(effect) {
  HAPTIC_EFFECTS[effect]();
}
