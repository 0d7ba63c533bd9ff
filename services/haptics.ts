import * as Haptics from 'expo-haptics';

export function vibrate(occasion: 'ready' | 'result') {
  if (occasion === 'ready') void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  else void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
