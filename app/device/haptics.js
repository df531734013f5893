import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

// A phone without a motor is no reason to fail.
const play = (type) => notificationAsync(type).catch(() => {});

export const feelSuccess = () => play(NotificationFeedbackType.Success);
export const feelError = () => play(NotificationFeedbackType.Error);
