import { writeCsv } from './csv';

test('text is quoted and made inert, and numbers are left alone', () => {
  expect(writeCsv([['=1+1', 'Ortiz, "Dee"', '-5 ft', { number: '-97.5' }], ['a\nb']])).toBe(
    `'=1+1,"Ortiz, ""Dee""",'-5 ft,-97.5\r\n"a\nb"\r\n`,
  );
});
