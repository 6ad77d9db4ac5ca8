import fc from 'fast-check';
import { aReport, roofNote, roofPhoto } from '@test/reports';
import { applyChanges, lineChanges } from './lineChanges';

const porch = roofPhoto('09:00', { area: 'Porch', note: 'Loose rail.' });
const slope = roofPhoto('10:00', { area: 'Back slope', note: 'Soft plywood.' });
const work = roofNote('Took the shingles off.');
const delay = roofNote('The helper overslept.', { kind: 'delay' });
const records = { photos: [porch, slope], notes: [work, delay] };
const delayMadePrivate = { notes: [work, { ...delay, kind: 'private' }] };
const porchMadePrivate = { photos: [{ ...porch, isPrivate: true }, slope] };

/** Edits the text, then changes the records behind it. */
function after(edit, changes, picks = {}) {
  const basis = aReport(records).written;
  const changed = { ...records, ...changes };
  return {
    ...aReport(changed, { picks, textEdit: { text: edit(basis.text), basis } }).body,
    fresh: aReport(changed, { picks }).text,
  };
}

const greet = (text) => text.replace('Hello Nora Quill,', 'Hi Nora!');

test.each([
  ['a note is added', { notes: [work, delay, roofNote('Cap the ridge.', { kind: 'next' })] }],
  ['a note is made private', delayMadePrivate],
  ['a photo is made private', porchMadePrivate],
])('when %s, the edit stays and the other lines follow the records', (_, changes) => {
  const { text, clashingLines, fresh } = after(greet, changes);
  expect([text, clashingLines]).toEqual([greet(fresh), []]);
});

test.each([
  ['reworded', (text) => text.replace('helper overslept', 'helper slept in')],
  ['moved', (text) => `${text.replace('The helper overslept.\n', '')}\nPS the helper overslept, sorry`],
])('a line that was %s cannot be kept once its note is private', (_, edit) => {
  const { text, clashingLines, textKeepingClashes } = after(edit, delayMadePrivate);
  expect(text).not.toContain('helper');
  expect(clashingLines).toEqual([expect.stringContaining('helper')]);
  expect(textKeepingClashes).toBeNull();
});

test('an edited line whose note is only unticked can be kept', () => {
  const body = after((text) => text.replace('overslept', 'was late'), {}, { leftOutIds: [delay.id] });
  expect(body.text).toBe(body.fresh);
  expect(body.textKeepingClashes).toContain('What held us up:\nThe helper was late.');
});

test('keeping one edited line does not bring back a private one beside it', () => {
  const body = after((text) => text.replace('overslept', 'was late'), {
    notes: [work],
    photos: [porch, { ...slope, isPrivate: true }],
  });
  expect(`${body.text}${body.textKeepingClashes}`).not.toContain('Soft plywood');
});

test('photo numbers in the user’s own lines follow their photos', () => {
  const edit = (text) =>
    `Look at photo 2, 10:12, first.\n${text.replace('Soft plywood', 'Very soft plywood')}`;
  const { text, clashingLines } = after(edit, porchMadePrivate);
  expect(clashingLines).toEqual([]);
  expect(text).toContain('Look at photo 1, 10:12, first.');
  expect(text).toContain('Very soft plywood (photo 1).');
  expect(text).not.toContain('rail');
});

test('a line that cites a photo which has left is asked about, and never points at another', () => {
  const body = after((text) => `${text}\nSee photos 1 and 2.`, { photos: [slope] });
  expect(body.clashingLines).toEqual(['See photos [?] and 1.']);
  expect(body.textKeepingClashes).toContain('See photos [?] and 1.');
});

test('a line that the user took out stays out when its photo number changes', () => {
  expect(after((text) => text.replace(/• Back slope.*\n/, ''), porchMadePrivate).text).not.toContain(
    'plywood',
  );
});

test('the changes between two texts turn one into the other', () => {
  const lines = fc.array(fc.constantFrom('a', 'b', 'c', ''));
  fc.assert(
    fc.property(lines, lines, (from, to) => expect(applyChanges(from, lineChanges(from, to))).toEqual(to)),
  );
});
