import { createInstance } from 'i18next';
import { formatters } from '@/domain/format';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    parseInterpolation: false;
  }
}

// i18next looks for `{{name}}` and `$t(x)` in values that it has already put in. Users' text can
// hold those, so their first characters travel as Unicode noncharacters until it has finished.
const hideSyntax = (value: string) => value.replaceAll('{', '\uFDD0').replaceAll('$', '\uFDD1');
const showSyntax = (text: string) => text.replaceAll('\uFDD0', '{').replaceAll('\uFDD1', '$');

export const i18n = createInstance();

void i18n.use({ type: 'postProcessor', name: 'showSyntax', process: showSyntax }).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: true, escape: hideSyntax },
  postProcess: 'showSyntax',
});

i18n.services.formatter?.add('count', formatters.en.count);
