import { settleArea, suggestAreas } from './areas';

const earlier = ['North slope', 'Baño', 'Kitchen'];

test.each([
  [' kitchen ', 'Kitchen'],
  ['bano', 'Baño'],
  ['  South   slope', 'South slope'],
  ['   ', null],
])('"%s" is the area %s', (typed, area) => {
  expect(settleArea(typed, earlier)).toBe(area);
});

test('suggestions narrow while typing, and all return once one is chosen', () => {
  expect(suggestAreas('slo', earlier)).toEqual(['North slope']);
  expect(suggestAreas('Kitchen', earlier)).toEqual(['Baño', 'Kitchen', 'North slope']);
});
