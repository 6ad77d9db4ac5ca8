import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { palettes } from '@/theme/palette';

// Phones get another Tailwind preset than the browser, and only the part of CSS that React Native has.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'app/theme/global.css'],
  { env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
);
const { rules } = cssToReactNativeRuntime(css);

const classesUsed = readdirSync('app', { recursive: true })
  .filter((path) => path.endsWith('.tsx'))
  .flatMap((path) => readFileSync(join('app', path), 'utf8').match(/lassName=("[^"]*"|\{`[^`]*`)/g) ?? [])
  .flatMap((attribute) => attribute.split(/[\s"'`]+/));

test('every class that a screen uses works on a phone', () => {
  expect(classesUsed).toContain('border-hairline');
  const isDropped = (name) => rules[name]?.warnings?.some(({ property }) => !property.startsWith('-'));
  expect(classesUsed.filter(isDropped)).toEqual([]);
});

test("a color's class sets that color and nothing else", () => {
  const colorClasses = Object.keys(palettes.light)
    .flatMap((color) => [`bg-${color}`, `border-${color}`, `text-${color}`])
    .filter((name) => rules[name]);
  expect(colorClasses).toContain('border-hairline');
  expect(colorClasses.filter((name) => rules[name].n.flatMap(({ d }) => d).length !== 1)).toEqual([]);
});
