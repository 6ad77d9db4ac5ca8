import { getCompany } from '@/database/company';
import { inTransaction } from '@/database/connection';
import { nextChangeOrderNumber, putChangeOrder, putNote, putPunchItem } from '@/database/jobNotes';
import { listAreas } from '@/database/photos';
import { newId } from '@/device/ids';
import type { Day } from '@/domain/calendar';
import { settleArea } from '@/domain/photos/areas';
import type { ChangeOrder, DailyNote, PunchItem } from '@/domain/records/jobNotes';
import { dayOf, instantsAt } from '@/domain/timeZone';

/** A new record comes without the fields that saving gives it. */
type Unsaved<Row, Given extends keyof Row> = Omit<Row, Given> & Partial<Pick<Row, Given>>;

const newRecord = () => ({ id: newId(), createdAt: Date.now() });

export function saveNotes(notes: readonly Unsaved<DailyNote, 'id' | 'createdAt'>[]): Promise<void> {
  return inTransaction(async (db) => {
    for (const note of notes) {
      const area = note.area && settleArea(note.area, await listAreas(db, note.jobId));
      await putNote(db, { ...newRecord(), ...note, area });
    }
  });
}

/** A null `doneOn` leaves the item open. */
export function savePunchItem(
  item: Unsaved<PunchItem, 'id' | 'createdAt' | 'done' | 'doneAt'>,
  doneOn: Day | null,
): Promise<void> {
  return inTransaction(async (db) => {
    const { timeZone } = await getCompany(db);
    const known = [item.doneAt, Date.now()].find((instant) => instant && dayOf(instant, timeZone) === doneOn);
    const doneAt = doneOn ? (known ?? instantsAt(doneOn, '12:00', timeZone)[0]) : null;
    await putPunchItem(db, { ...newRecord(), ...item, doneAt });
  });
}

export function saveChangeOrder(order: Unsaved<ChangeOrder, 'id' | 'createdAt' | 'number'>): Promise<void> {
  return inTransaction(async (db) => {
    const number = order.number ?? (await nextChangeOrderNumber(db, order.jobId));
    await putChangeOrder(db, { ...newRecord(), ...order, number });
  });
}
