import type { installMark as onPhones } from './installMark';

const KEY = 'install';

export const installMark: typeof onPhones = {
  read: async () => localStorage.getItem(KEY),
  write: async (mark) => localStorage.setItem(KEY, mark),
};
