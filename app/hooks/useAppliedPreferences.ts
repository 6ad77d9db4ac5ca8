import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { system } from '@/device/system';
import { LANGUAGES } from '@/domain/records/language';
import { i18n } from '@/locales/i18n';
import { usePreferences } from '@/store/preferences';

/** Keeps the language and the system's own controls in step with Settings and the phone. */
export function useAppliedPreferences(): void {
  const { theme, language: chosen } = usePreferences();
  const [phoneLanguage = 'en'] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((known) => known === languageCode),
  );
  const language = chosen === 'system' ? phoneLanguage : chosen;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    system.applyLanguage?.(language);
  }, [language]);
  useLayoutEffect(() => system.applyTheme(theme), [theme]);
}
