export const jobs = { archived: 'Archived', edit: 'Edit job' };
