import { coordinatesText, readCoordinates } from './coordinates';

test.each([
  '35.12345, -97.54321',
  '  35.12345   -97.54321\n',
  '(35.12345,−97.54321)',
  '35,12345, -97,54321',
  '35,12345; -97,54321',
  'Lat: 35.12345 Long: -97.54321',
  '35.12345° N, 97.54321° W',
  '35,12345° N, 97,54321° O',
  `35°07'24.42"N 97°32'35.56"W`,
  '35° 7’ 24.42” n, 97° 32′ 35.56″ w',
  'N 35 07.407 W 97 32.5926',
  'geo:35.12345,-97.54321',
  'https://maps.example/?ll=35.12345%2C-97.54321&q=Pin',
  'https://maps.example/maps/@35.12345,-97.54321,17z',
  'https://maps.example/maps/place/Mill+Lane/@35.2,-97.6,15z/data=!3d35.12345!4d-97.54321',
])('%j is read', (pasted) => expect(coordinatesText(readCoordinates(pasted))).toBe('35.12345, -97.54321'));

test('the other hemispheres keep their signs', () => {
  expect(readCoordinates('33.5 S, 151.25 E')).toEqual({ lat: -33.5, lng: 151.25 });
});

test.each([
  '',
  '35.12345',
  '35,12',
  '12 Mill Lane',
  '0.0, 0.0',
  '-97.54321, 35.12345',
  '35.1, 197.5',
  `35°70'N 97°W`,
  'https://maps.example/AbCd',
])('%j is refused', (pasted) => expect(readCoordinates(pasted)).toBeNull());
