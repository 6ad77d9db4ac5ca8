import { useTranslation } from 'react-i18next';
import { formatters, type Formatter } from '@/domain/format';
import type { Language } from '@/domain/records/language';

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormat(): Formatter {
  return formatters[useLanguage()];
}
