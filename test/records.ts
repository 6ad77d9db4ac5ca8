import { randomUUID } from 'node:crypto';
import { createCompany } from '@/database/company';
import type { Db, TableName } from '@/database/schema';
import { chunksOf } from '@/domain/collections';
import { pendingPhoto } from '@/domain/photos/newPhoto';
import type { Company } from '@/domain/records/company';
import type { Job } from '@/domain/records/job';
import type { DailyNote } from '@/domain/records/jobNotes';
import type { Photo } from '@/domain/records/photo';
import type { Break, CrewMember, TimeEntry } from '@/domain/records/time';
import { instantsAt } from '@/domain/timeZone';

export const ZONE = 'America/Chicago';
export const SITE = { lat: 35.12345, lng: -97.54321 };

/** From a wall time in the company's zone, such as `2027-01-05 07:00`. */
export const at = (wallTime: string) => instantsAt(wallTime.slice(0, 10), wallTime.slice(11), ZONE)[0];

export const metersNorth = (meters: number, from = SITE) => ({
  lat: from.lat + meters / 111_195,
  lng: from.lng,
});

const LONG_AGO = at('2026-01-05 08:00');

export const aCompany = (fields: Partial<Company> = {}): Company => ({
  name: 'Alder Creek Remodeling',
  logoPath: null,
  timeZone: ZONE,
  contactLine: null,
  licenseLine: null,
  createdAt: LONG_AGO,
  ...fields,
});

export const aJob = (fields: Partial<Job> = {}): Job => ({
  id: randomUUID(),
  name: 'Kitchen',
  clientName: null,
  address: null,
  referenceLines: [],
  ...SITE,
  radiusM: 150,
  status: 'active',
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  photoCount: 0,
  lastActivityAt: LONG_AGO,
  ...fields,
});

export const aCrewMember = (fields: Partial<CrewMember> = {}): CrewMember => ({
  id: randomUUID(),
  name: 'Dana Ortiz',
  active: true,
  onPayroll: true,
  createdAt: LONG_AGO,
  ...fields,
});

type With<Row, Needed extends keyof Row> = Partial<Row> & Pick<Row, Needed>;

/** Open unless it is given a `clockOut`. */
export const anEntry = (fields: With<TimeEntry, 'crewId' | 'jobId' | 'clockIn'>): TimeEntry => ({
  id: randomUUID(),
  clockOut: null,
  timeZone: ZONE,
  inLat: SITE.lat,
  inLng: SITE.lng,
  inAccuracyM: 5,
  locationChecked: true,
  status: fields.clockOut ? 'closed' : 'open',
  editedReason: null,
  voidedAt: null,
  ...fields,
});

export const aBreak = (fields: With<Break, 'entryId' | 'start'>): Break => ({
  id: randomUUID(),
  end: null,
  ...fields,
});

export const aPhoto = ({ id = randomUUID(), takenAt = LONG_AGO, ...fields }: With<Photo, 'jobId'>): Photo =>
  pendingPhoto({
    id,
    state: 'ready',
    takenAt,
    createdAt: takenAt,
    timeZone: ZONE,
    ...SITE,
    accuracyM: 5,
    source: 'camera',
    filedBy: 'fence',
    ...fields,
  });

export const aNote = (fields: With<DailyNote, 'jobId' | 'date' | 'text'>): DailyNote => ({
  id: randomUUID(),
  kind: 'work',
  area: null,
  createdAt: at(`${fields.date} 15:00`),
  ...fields,
});

/** Rows by table, parents first. */
export type Records = { company?: Partial<Company> } & {
  [Table in Exclude<TableName, 'company'>]?: object[];
};

const asStored = (row: object) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      value && typeof value === 'object' ? JSON.stringify(value) : value,
    ]),
  );

/** Adds rows, after making the company if there is none. A row replaces one with the same key. */
export async function insertRecords(db: Db, { company, ...tables }: Records = {}): Promise<void> {
  if (!(await db.selectFrom('company').select('id').executeTakeFirst()))
    await createCompany(db, aCompany(company));
  for (const [table, rows] of Object.entries(tables)) {
    for (const chunk of chunksOf(rows, 200)) {
      await db
        .insertInto(table as TableName)
        .orReplace()
        .values(chunk.map(asStored))
        .execute();
    }
  }
}

/** Spread into `Records` for a subscriber. */
export const PRO = {
  entitlement: [{ id: 1, pro: true, plan: 'annual', expiresAt: Date.UTC(2100, 0), checkedAt: LONG_AGO }],
};
