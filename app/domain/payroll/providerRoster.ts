import type { ExportedPerson, ProviderSetup } from '../records/pay';
import type { CrewMember } from '../records/time';
import { hasAccountCodes, knownWorkers } from './providers';
import type { Finding } from './review';
import { allKinds, sumFigures, type PersonSheet } from './timesheet';

export interface Roster {
  included: PersonSheet[];
  leftOut: { person: PersonSheet; why: 'notOnPayroll' | 'unknownWorker' }[];
  findings: Finding[];
  lacksCodes: boolean;
}

/**
 * Who goes in a provider's file. `sentBefore` are the people of its earlier files for this period: Gusto
 * keeps their hours until a zero overwrites them, so one whose time has all gone still gets a row.
 */
export function providerRoster(
  people: readonly PersonSheet[],
  crew: readonly CrewMember[],
  setup: ProviderSetup,
  sentBefore: readonly ExportedPerson[],
): Roster {
  const isOnPayroll = ({ crewId }: PersonSheet) =>
    crew.some(({ id, onPayroll }) => id === crewId && onPayroll);
  const worked = people.filter(({ minutes }) => allKinds(minutes) > 0);
  const paid = worked.filter(isOnPayroll);
  const zeroed = crew
    .filter(({ id }) => setup.provider === 'gusto' && !paid.some(({ crewId }) => crewId === id))
    .filter(({ id }) => sentBefore.some(({ crewId, inFile }) => crewId === id && inFile))
    .map(({ id, name }) => ({ crewId: id, name, rows: [], grossCents: null, ...sumFigures([]) }));

  const wanted = [...paid, ...zeroed];
  const known = knownWorkers(
    setup,
    wanted.map(({ crewId }) => crewId),
  );
  const included = wanted.filter(({ crewId }) => known.has(crewId));
  const unknown = paid.filter(({ crewId }) => !known.has(crewId));
  const listedName = ({ crewId }: PersonSheet) => setup.workers[crewId]?.listedName ?? '';
  const finding = (kind: 'unknownWorker' | 'accentedName') => (person: PersonSheet) => ({
    kind,
    key: `${kind} ${setup.provider} ${person.crewId} ${listedName(person)}`,
    person,
  });

  return {
    included,
    leftOut: worked
      .filter((person) => !included.includes(person))
      .map((person) => ({ person, why: isOnPayroll(person) ? 'unknownWorker' : 'notOnPayroll' })),
    findings: [
      ...unknown.map(finding('unknownWorker')),
      ...included.filter((person) => /[^ -~]/.test(listedName(person))).map(finding('accentedName')),
    ],
    lacksCodes: !hasAccountCodes(
      setup,
      paid.some(({ minutes }) => minutes.doubleTime > 0),
    ),
  };
}
