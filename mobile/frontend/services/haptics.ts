import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** A phone that cannot vibrate must not fail the action that it was to confirm. */
const play = (feedback: () => Promise<void>) => () => void Promise.allSettled([feedback()]);

export const haptics = {
  success: play(() => notificationAsync(NotificationFeedbackType.Success)),
  error: play(() => notificationAsync(NotificationFeedbackType.Error)),
  tap: play(() => selectionAsync()),
};
