import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A phone with no vibration motor refuses, and nothing depends on the answer.
const ignore = () => {};

export const haptics = {
  press: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  tick: (): void => void selectionAsync().catch(ignore),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
