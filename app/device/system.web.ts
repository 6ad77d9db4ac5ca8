import type { System } from './system.types';

export const system: System = {
  interceptBack(onBack) {
    const onKey = (event: KeyboardEvent) => event.key === 'Escape' && onBack();
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  },
  applyTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  applyLanguage(language) {
    document.documentElement.lang = language;
  },
  openSettings: null,
};
