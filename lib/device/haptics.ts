import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

// A device without a motor rejects, which must not disturb the action that was felt.
const ignore = (): void => undefined;

export const haptics = {
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
