export const reportText = {};
