import { en } from './en';
import { es } from './es';
import { i18n } from './i18n';

const placeholders = (texts) =>
  typeof texts === 'string'
    ? [...new Set(texts.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort()
    : Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, placeholders(value)]));

test('Spanish has every English text, with the same placeholders', () => {
  expect(placeholders(es)).toEqual(placeholders(en));
});

test.each(['{{value}}', '{{label}}', '$t(common.ok)', '<b>&', "$& $' $$"])('%s stays as typed', (typed) => {
  expect(i18n.t('common.labeledValue', { label: typed, value: 'x' })).toBe(`${typed}: x`);
  expect(i18n.t('common.labeledValue', { label: 'x', value: typed })).toBe(`x: ${typed}`);
});

test('counts take their plural and their thousands mark', () => {
  expect([1, 5000].map((count) => i18n.t('common.photoCount', { count }))).toEqual([
    '1 photo',
    '5,000 photos',
  ]);
});
