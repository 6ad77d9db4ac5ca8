import { aBreak, aCrewMember, anEntry } from '@test/records';
import { MINUTE_MS } from '@/domain/calendar';
import { FROM_THE_BEGINNING, type PayRate } from '@/domain/records/pay';
import { fixNear, type JobId } from './jobs';
import { scatter } from './scatter';
import type { Timeline } from './timeline';

type Shift = [job: JobId, clockIn: string, clockOut: string, lunch?: string];

/** Capitals are long days, and `s` is split between two jobs. */
const DAYS: Record<string, Shift[]> = {
  k: [['kitchen', '07:00', '15:24', '11:45']],
  K: [['kitchen', '07:00', '17:00', '12:00']],
  r: [['roof', '06:30', '14:54', '11:00']],
  R: [['roof', '06:30', '17:15', '11:30']],
  w: [['water', '08:00', '15:45', '12:00']],
  g: [['garage', '07:30', '15:30', '12:00']],
  s: [
    ['water', '07:30', '11:30'],
    ['kitchen', '11:30', '15:45', '12:30'],
  ],
};

/** A letter for each of the ten workdays. */
const CREW = [
  { id: 'ray', name: 'Ray Castellano', hourlyRate: 4500, days: 'kk-w-r--r-', onPayroll: false },
  { id: 'dana', name: 'Dana Ortiz', hourlyRate: 3400, days: 'kKkkkkKkkK' },
  { id: 'luis', name: 'Luis Peña', hourlyRate: 2850, days: 'kKkkk-KkkK' },
  { id: 'joanne', name: "Joanne O'Neill", hourlyRate: 2600, days: 'gggwwkkwss' },
  { id: 'marcus', name: 'Marcus Bell', hourlyRate: 3000, days: 'gggk-rRRrr' },
  { id: 'tomas', name: 'Tomás Herrera', hourlyRate: 2150, days: 'kkgwwrRRrr' },
];

export function sampleTime({ at, setUpAt }: Timeline) {
  const shifts = CREW.flatMap(({ id: crewId, days }, person) =>
    [...days].flatMap((letter, workday) =>
      (DAYS[letter] ?? []).map(([jobId, clockIn, clockOut, lunch]) => {
        const seed = person * 10 + workday;
        const around = (time: string) =>
          at(workday, time) + Math.round(6 * scatter(seed + parseInt(time, 10) / 24) - 3) * MINUTE_MS;
        const { lat: inLat, lng: inLng, accuracyM: inAccuracyM } = fixNear(jobId, seed);
        const id = `${crewId}-${workday}-${jobId}`;
        return {
          entry: anEntry({
            id,
            crewId,
            jobId,
            clockIn: around(clockIn),
            clockOut: around(clockOut),
            inLat,
            inLng,
            inAccuracyM,
          }),
          breaks: lunch
            ? [
                aBreak({
                  id: `${id}-lunch`,
                  entryId: id,
                  start: around(lunch),
                  end: around(lunch) + 30 * MINUTE_MS,
                }),
              ]
            : [],
        };
      }),
    ),
  );
  return {
    crewMember: CREW.map(({ id, name, onPayroll = true }) =>
      aCrewMember({ id, name, onPayroll, createdAt: setUpAt }),
    ),
    payRate: CREW.map(({ id, hourlyRate }): PayRate => ({
      crewId: id,
      effectiveFrom: FROM_THE_BEGINNING,
      hourlyRate,
    })),
    timeEntry: shifts.map(({ entry }) => entry),
    break: shifts.flatMap(({ breaks }) => breaks),
  };
}
