export const markup = {};
