import { fileNamePart, matchesSearch } from './text';

test('search ignores case, accents, order and stray spaces', () => {
  expect(matchesSearch('  ROOF pena ', 'Peña roof', null)).toBe(true);
  expect(matchesSearch('deck', 'Peña roof')).toBe(false);
});

test.each([
  ['Peña roof', 'Peña roof'],
  ['../../etc/x', 'etc x'],
  ['Unit #4: 50% "done"?', 'Unit 4 50 done'],
  ["O'Neil", 'ONeil'],
  ['..', '_'],
])('%j is %j in a file name', (text, name) => expect(fileNamePart(text)).toBe(name));
