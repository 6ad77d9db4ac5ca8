export const dailyLog = {};
