export const timesheet = {};
