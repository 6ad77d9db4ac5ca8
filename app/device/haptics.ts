import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A phone without a vibration motor simply stays still. */
export function buzz(outcome: 'Success' | 'Error'): void {
  notificationAsync(NotificationFeedbackType[outcome]).catch(() => {});
}
