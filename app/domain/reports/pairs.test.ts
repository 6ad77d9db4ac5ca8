import { roofPhoto } from '@test/reports';
import { addPair, idsOfPair, pairPhotos, swapPhotos } from './pairs';

const photosOf = (...shots) =>
  shots.map((shot, index) => {
    const [id, category, area = null] = shot.split(' ');
    return roofPhoto(`1${index}:00`, { id, category, area });
  });
const pairsOf = (text) => text.split(' ').map(([beforeId, afterId]) => ({ beforeId, afterId }));
const textOf = (pairs) => pairs.map((pair) => idsOfPair(pair).join('')).join(' ');

test.each([
  ['by area', ['a before Bath', 'b before Hall', 'c after Hall', 'd after Bath'], 'ad bc'],
  ['first with first', ['a before', 'b before', 'c after', 'd after', 'e after'], 'ac bd'],
  ['never backward in time', ['a after', 'b before'], ''],
  ['damage when the befores run out', ['a damage', 'b before', 'c after', 'd after'], 'bc ad'],
  [
    'the latest progress while there is no after',
    ['a before Bath', 'b progress Bath', 'c progress Bath'],
    'ac',
  ],
])('pairs %s', (_, shots, expected) => {
  expect(textOf(pairPhotos(photosOf(...shots), null))).toBe(expected);
});

test('a photo is in one pair at most, and a chosen pair goes with either of its photos', () => {
  expect(textOf(swapPhotos(pairsOf('ab cd'), 'b', 'd'))).toBe('ad cb');
  expect(textOf(addPair(pairsOf('ab cd'), pairsOf('ae')[0]))).toBe('cd ae');
  expect(textOf(pairPhotos(photosOf('a other', 'c other', 'd other'), pairsOf('ab cd')))).toBe('cd');
});
