import { metersNorth } from '@test/records';
import { chooseJob } from './activeJob';

const site = (id, meters) => ({ id, ...metersNorth(meters), radiusM: 150 });
const standing = (meters) => ({ ...metersNorth(meters), accuracyM: 5 });
const today = '2027-01-05';
const usual = {
  jobs: [site('kitchen', 0), site('nextDoor', 40), site('roof', 5000)],
  fix: standing(0),
  pickedJobId: null,
  heldPick: null,
  lastUsedJobId: 'roof',
  today,
};
const heldPick = { jobId: 'nextDoor', day: today };

test.each([
  ['inside a fence', {}, 'kitchen', 'fence'],
  ['outside every fence', { fix: standing(2000) }, 'roof', 'lastUsed'],
  ['with no fix', { fix: null }, 'roof', 'lastUsed'],
  ['when the last-used job is gone', { fix: null, lastUsedJobId: 'deleted' }, 'kitchen', 'lastUsed'],
  ['picked from afar', { pickedJobId: 'roof' }, 'roof', 'hand'],
  ['with a held pick', { heldPick }, 'nextDoor', 'hand'],
  ['with a held pick and no fix', { heldPick, fix: null }, 'nextDoor', 'hand'],
  ['away from a held pick', { heldPick, fix: standing(5000) }, 'roof', 'fence'],
  ['the day after a held pick', { heldPick, today: '2027-01-06' }, 'kitchen', 'fence'],
])('%s', (_name, changes, id, filedBy) => {
  expect(chooseJob({ ...usual, ...changes })).toMatchObject({ job: { id }, filedBy });
});

test('with no jobs there is none', () => expect(chooseJob({ ...usual, jobs: [] })).toBeNull());
