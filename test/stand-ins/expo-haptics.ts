export const NotificationFeedbackType = { Success: 'success', Error: 'error' };

export const notificationAsync = jest.fn(async () => {});

export const resetStandIn = () => notificationAsync.mockClear();
