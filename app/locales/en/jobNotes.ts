export const jobNotes = {};
