import type { Language } from '@/domain/records/language';
import { createPersistedStore } from './createPersistedStore';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

export const usePreferences = createPersistedStore<Preferences>('preferences', {
  theme: 'system',
  language: 'system',
});
