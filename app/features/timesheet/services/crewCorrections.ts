import { getCompany } from '@/database/company';
import { inTransaction } from '@/database/connection';
import { listCrew } from '@/database/crew';
import { listEntriesAround } from '@/database/entryDays';
import type { Db } from '@/database/schema';
import { listOpenEntries, type NamedEntry } from '@/database/timeEntries';
import { newId } from '@/device/ids';
import { floorToMinute, HOUR_MS, type Day } from '@/domain/calendar';
import {
  clockTimeOf,
  closedAt,
  instantOn,
  isSameShift,
  spanOn,
  type ClockTime,
  type ShiftFault,
} from '@/domain/payroll/shifts';
import { suggestClockOut } from '@/domain/payroll/suggestions';
import type { Shift } from '@/domain/records/pay';
import type { CrewMember } from '@/domain/records/time';
import { accept, refuse, type Result } from '@/domain/result';
import { dayOf } from '@/domain/timeZone';
import { checkShift, findEntry, kindOfEdit, recordCorrection } from './corrections';

const SAME_START_MS = 2 * HOUR_MS;

export type CrewFix = { day: Day; until: ClockTime } & (
  | { kind: 'shift'; from: ClockTime; job: { id: string; name: string } }
  | { kind: 'break'; from: ClockTime }
  | { kind: 'clockOut' }
);

export interface PersonsDay {
  person: CrewMember;
  /** Those that touch the day, in time order. */
  entries: NamedEntry[];
}

interface PersonsFault {
  name: string;
  fault: ShiftFault | { kind: 'noEntry' };
}

/** Everyone, inactive people too, by name. */
export async function listCrewOnDay(db: Db, day: Day): Promise<PersonsDay[]> {
  const nearby = [...(await listEntriesAround(db, { start: day, end: day })), ...(await listOpenEntries(db))];
  const onDay = nearby.filter(
    ({ clockIn, clockOut, timeZone }) =>
      dayOf(clockIn, timeZone) <= day && (clockOut === null || dayOf(clockOut - 1, timeZone) >= day),
  );
  const crew = await listCrew(db);
  return crew.map((person) => ({ person, entries: onDay.filter(({ crewId }) => crewId === person.id) }));
}

/** A likely end for an open entry, and everyone left on the clock with it, since crews forget together. */
export async function suggestCrewClockOut(db: Db, entryId: string) {
  const entry = await findEntry(db, entryId);
  if (!entry) return null;
  const { jobId, timeZone } = entry;
  const { day, ...clockOut } = clockTimeOf(suggestClockOut(entry, Date.now()), timeZone);
  const crewIds = (await listOpenEntries(db))
    .filter((open) => open.jobId === jobId && Math.abs(open.clockIn - entry.clockIn) <= SAME_START_MS)
    .map(({ crewId }) => crewId);
  return { day, jobId, clockOut, crewIds };
}

function handMadeEntry(person: CrewMember, shift: Omit<Shift, 'breaks'>, timeZone: string): NamedEntry {
  return {
    ...shift,
    id: newId(),
    crewId: person.id,
    crewName: person.name,
    timeZone,
    breaks: [],
    inLat: null,
    inLng: null,
    inAccuracyM: null,
    locationChecked: false,
    status: 'closed',
    editedReason: null,
    voidedAt: null,
  };
}

/** The entry that a fix is about, and what it would become. Times are read in that entry's own zone. */
function applyFix(fix: CrewFix, { person, entries }: PersonsDay, companyZone: string) {
  if (fix.kind === 'clockOut') {
    const entry = entries.at(-1);
    return entry && { entry, shift: closedAt(entry, instantOn(fix.day, fix.until, entry.timeZone)) };
  }
  const spanIn = (timeZone: string) => spanOn(fix.day, fix.from, fix.until, timeZone);
  if (fix.kind === 'break') {
    const entry = entries.findLast(
      ({ clockIn, timeZone }) => floorToMinute(clockIn) <= spanIn(timeZone).start,
    );
    return entry && { entry, shift: { ...entry, breaks: [...entry.breaks, spanIn(entry.timeZone)] } };
  }
  const { start, end } = spanIn(companyZone);
  const shift = { jobId: fix.job.id, jobName: fix.job.name, clockIn: start, clockOut: end };
  const entry = handMadeEntry(person, shift, companyZone);
  return { entry, shift: entry };
}

/** Adds a shift or a break, or sets the clock-out, for all of these people or for none of them. */
export function correctCrew(
  crewIds: readonly string[],
  fix: CrewFix,
  reason: string,
): Promise<Result<null, { kind: 'faults'; faults: PersonsFault[] }>> {
  return inTransaction(async (db) => {
    const { timeZone } = await getCompany(db);
    const ticked = (await listCrewOnDay(db, fix.day)).filter(({ person }) => crewIds.includes(person.id));
    const faults: PersonsFault[] = [];
    const changes: { entry: NamedEntry; shift: Shift }[] = [];

    for (const personsDay of ticked) {
      const change = applyFix(fix, personsDay, timeZone);
      const checked = change ? await checkShift(db, change.entry, change.shift) : refuse({ kind: 'noEntry' });
      if (!checked.ok) faults.push({ name: personsDay.person.name, fault: checked.refusal });
      else if (change) changes.push({ entry: change.entry, shift: checked.value });
    }
    if (faults.length > 0) return refuse({ kind: 'faults', faults });

    for (const { entry, shift } of changes) {
      const kind = fix.kind === 'shift' ? 'added' : kindOfEdit(entry, shift);
      if (kind === 'added' || !isSameShift(entry, shift))
        await recordCorrection(db, entry, shift, { kind, reason });
    }
    return accept(null);
  });
}
