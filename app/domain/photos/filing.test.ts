import fc from 'fast-check';
import { metersNorth } from '@test/records';
import { chooseJob } from '../activeJob';
import { awaitsFix, fileShot, shotsBorneOut, shotsForNewJob, suggestMove, withLateFix } from './filing';

const NOW = 1_800_000_000_000;
const siteAt = (id, meters) => ({ id, ...metersNorth(meters), radiusM: 150 });
const fixAt = (meters) => ({ ...metersNorth(meters), accuracyM: 5 });
const [kitchen, nextDoor, roof] = [siteAt('kitchen', 0), siteAt('nextDoor', 40), siteAt('roof', 2000)];
const jobs = [kitchen, nextDoor, roof];

const bannerFor = ({ fix = null, pickedJobId = null, heldPick = null } = {}) =>
  chooseJob({ jobs, fix, pickedJobId, heldPick, lastUsedJobId: 'roof', today: '2027-01-15' });

const shoot = (situation = {}) =>
  fileShot('shot', NOW, {
    banner: bannerFor(situation),
    fix: situation.fix ?? null,
    pickedThisVisit: Boolean(situation.pickedJobId),
  });

const offerFor = (shot, situation) =>
  suggestMove([shot], bannerFor(situation), situation.fix ?? null, jobs)?.job.id;

test('with no fix, a shot goes to the job on the banner and has no coordinates', () => {
  expect(shoot()).toMatchObject({ jobId: 'roof', filedBy: 'lastUsed', position: null });
});

test.each([
  ['at once', 0, true],
  ['after 10 seconds', 10_000, true],
  ['just past 10 seconds', 10_001, false],
  ['after the clock was set back', -3_600_000, false],
])('a fix %s (%d ms) reaches the shot: %s', (_when, later, reaches) => {
  expect(awaitsFix(shoot(), NOW + later)).toBe(reaches);
});

test('a shot that has its fix takes no other', () => {
  expect(awaitsFix(shoot({ fix: fixAt(0) }), NOW)).toBe(false);
});

test('a late fix files to the nearest center, and outside every fence only adds coordinates', () => {
  expect(withLateFix(shoot(), fixAt(30), jobs)).toMatchObject({
    jobId: 'nextDoor',
    filedBy: 'fence',
    position: fixAt(30),
  });
  expect(withLateFix(shoot(), fixAt(900), jobs)).toMatchObject({
    jobId: 'roof',
    filedBy: 'lastUsed',
    position: fixAt(900),
  });
});

test('no fix moves a shot picked by hand, or offers to', () => {
  fc.assert(
    fc.property(fc.constantFrom(...jobs), fc.integer({ min: -200, max: 2200 }), ({ id }, meters) => {
      const shot = shoot({ pickedJobId: id });
      const fix = fixAt(meters);
      expect(withLateFix(shot, fix, jobs)).toEqual({ ...shot, position: fix });
      expect(offerFor(shot, { fix, pickedJobId: id })).toBeUndefined();
    }),
  );
});

test('a pick held over from this morning stays put, but the move is offered', () => {
  const heldPick = { jobId: 'roof', day: '2027-01-15' };
  const shot = withLateFix(shoot({ heldPick }), fixAt(0), jobs);
  expect(shot).toMatchObject({ jobId: 'roof', filedBy: 'hand' });
  expect(offerFor(shot, { fix: fixAt(0), heldPick })).toBe('kitchen');
});

test.each([
  ['nothing new is known', {}, undefined],
  ['a fix names another job', { fix: fixAt(0) }, 'kitchen'],
  ['a fix names the same job', { fix: fixAt(2000) }, undefined],
  ['a fix is outside every fence', { fix: fixAt(900) }, undefined],
  ['the user picks another job', { pickedJobId: 'kitchen' }, 'kitchen'],
  ['the user picks the job next door', { fix: fixAt(0), pickedJobId: 'nextDoor' }, 'nextDoor'],
])('the move offered when %s', (_when, situation, jobId) => {
  expect(offerFor(shoot(), situation)).toBe(jobId);
});

test('only a fix on their own job bears shots out', () => {
  const borneOutAt = (meters) =>
    shotsBorneOut([shoot()], bannerFor({ fix: fixAt(meters) }), fixAt(meters)).length;
  expect([2000, 900, 0].map(borneOutAt)).toEqual([1, 0, 0]);
});

test('a new job takes the shots that fell to the last-used job here, and no others', () => {
  const taken = [shoot(), shoot({ fix: fixAt(950) })];
  const left = [shoot({ fix: fixAt(1400) }), shoot({ fix: fixAt(0) }), shoot({ pickedJobId: 'roof' })];
  expect(shotsForNewJob([...taken, ...left], fixAt(900))).toEqual(taken);
});
