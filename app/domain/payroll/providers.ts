import { groupBy } from '../collections';
import {
  PROVIDERS,
  type AccountField,
  type PayrollFormat,
  type Provider,
  type ProviderSetup,
  type WorkerField,
} from '../records/pay';
import { LIMITS } from '../limits';
import { foldText } from '../text';

const ALPHABETS = {
  digits: /^\d*$/,
  lettersAndDigits: /^[A-Za-z\d]*$/,
  // A code has to match letter for letter, so it cannot take the apostrophe that makes a formula inert.
  code: /^(?![=+\-@])[ -~]*$/,
};

export interface FieldRule<Field> {
  field: Field;
  longest: number;
  shortest?: number;
  alphabet?: keyof typeof ALPHABETS;
  optional?: boolean;
}

interface ProviderNeeds {
  account: FieldRule<AccountField>[];
  worker: FieldRule<WorkerField>[];
  /** Whether a second import is added to the first, instead of replacing it. */
  addsImports?: boolean;
}

const code = <Field>(field: Field, longest: number): FieldRule<Field> => ({
  field,
  longest,
  alphabet: 'code',
  optional: field === 'doubleTime',
});

export const PROVIDER_NEEDS: Record<Provider, ProviderNeeds> = {
  gusto: {
    account: [],
    worker: [
      { field: 'firstName', longest: LIMITS.line },
      { field: 'lastName', longest: LIMITS.line },
      { field: 'workerId', longest: LIMITS.line, alphabet: 'code', optional: true },
    ],
  },
  adpRun: {
    account: [code('companyCode', 10), code('overtime', 10), code('doubleTime', 10)],
    worker: [code('workerId', 15)],
  },
  adpWorkforceNow: {
    account: [
      { field: 'companyCode', shortest: 2, longest: 3, alphabet: 'lettersAndDigits' },
      code('doubleTime', LIMITS.line),
    ],
    worker: [{ field: 'workerId', longest: 6, alphabet: 'digits' }],
  },
  paychexFlex: {
    account: [
      { field: 'companyCode', longest: 8, alphabet: 'lettersAndDigits' },
      code('regular', 20),
      code('overtime', 20),
      code('doubleTime', 20),
    ],
    worker: [code('workerId', 10)],
    addsImports: true,
  },
  quickBooksDesktop: {
    account: [code('regular', LIMITS.line), code('overtime', LIMITS.line), code('doubleTime', LIMITS.line)],
    worker: [{ field: 'listedName', longest: LIMITS.line }],
    addsImports: true,
  },
};

export function isProvider(format: PayrollFormat): format is Provider {
  return PROVIDERS.some((provider) => provider === format);
}

export function faultIn(text: string, { longest, shortest = 0, alphabet }: FieldRule<unknown>) {
  if (alphabet && !ALPHABETS[alphabet].test(text)) return alphabet;
  if ([...text].length > longest) return 'tooLong';
  return text.length < shortest ? 'tooShort' : undefined;
}

type Worker = ProviderSetup['workers'][string];

/** Only a suggestion for the user to confirm: nothing can tell where "María José de la Cruz" divides. */
export function suggestWorker(name: string): Worker {
  const [firstName, ...rest] = name.split(' ');
  return { firstName, lastName: rest.join(' '), listedName: name };
}

/** The people whom the provider could not tell apart, each with the field that would settle it. */
export function findClashes(workers: ProviderSetup['workers']) {
  const people = Object.entries(workers).map(([crewId, worker]) => ({ crewId, ...worker }));
  const sharing = (textOf: (worker: Worker) => string | undefined) =>
    [...groupBy(people, (person) => foldText(textOf(person) ?? '').replace(/^0+(?=.)/, ''))].flatMap(
      ([text, group]) => (text && group.length > 1 ? group : []),
    );
  const namesakes = sharing(({ firstName, lastName }) => firstName && lastName && `${firstName}|${lastName}`);
  const clashes = [
    { kind: 'sameId', field: 'workerId', among: sharing(({ workerId }) => workerId) },
    { kind: 'sameName', field: 'listedName', among: sharing(({ listedName }) => listedName) },
    { kind: 'namesake', field: 'workerId', among: namesakes.filter(({ workerId }) => !workerId) },
  ] as const;
  return clashes.flatMap(({ among, ...clash }) => among.map(({ crewId }) => ({ ...clash, crewId })));
}

/** Which of these people the provider can match. */
export function knownWorkers({ provider, workers }: ProviderSetup, crewIds: readonly string[]): Set<string> {
  const among = Object.fromEntries(crewIds.map((crewId) => [crewId, workers[crewId] ?? {}]));
  const clashing = findClashes(among).map(({ crewId }) => crewId);
  const isComplete = (crewId: string) =>
    PROVIDER_NEEDS[provider].worker.every(({ field, optional }) => optional || workers[crewId]?.[field]);
  return new Set(crewIds.filter((crewId) => isComplete(crewId) && !clashing.includes(crewId)));
}

/** The double time code is needed only once there is double time to send. */
export function hasAccountCodes(
  { provider, accountCodes }: ProviderSetup,
  sendsDoubleTime: boolean,
): boolean {
  return PROVIDER_NEEDS[provider].account.every(
    ({ field, optional }) => accountCodes[field] || (optional && !sendsDoubleTime),
  );
}
