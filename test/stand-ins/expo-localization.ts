const DEFAULTS = { languageCode: 'en', timeZone: 'America/Chicago' };

export const phoneLocale = { ...DEFAULTS };

export const getCalendars = () => [{ timeZone: phoneLocale.timeZone }];
export const useLocales = () => [{ languageCode: phoneLocale.languageCode }];

export function resetStandIn() {
  Object.assign(phoneLocale, DEFAULTS);
}
