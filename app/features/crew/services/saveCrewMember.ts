import { inTransaction } from '@/database/connection';
import { putCrewMember } from '@/database/crew';
import { listOpenEntries } from '@/database/timeEntries';
import { newId } from '@/device/ids';
import type { CrewMember } from '@/domain/records/time';
import { accept, refuse, type Result } from '@/domain/result';
import { setFirstRate } from '@/features/timesheet/services/rates';

interface CrewDetails extends Pick<CrewMember, 'name' | 'active' | 'onPayroll'> {
  /** Left out for someone new. */
  id?: string;
  firstRateCents?: number | null;
}

export function saveCrewMember({
  id = newId(),
  firstRateCents = null,
  name,
  active,
  onPayroll,
}: CrewDetails): Promise<Result<string, { kind: 'onTheClock' }>> {
  return inTransaction(async (db) => {
    if (!active && (await listOpenEntries(db)).some(({ crewId }) => crewId === id))
      return refuse({ kind: 'onTheClock' });
    await putCrewMember(db, { id, name, active, onPayroll, createdAt: Date.now() });
    if (firstRateCents !== null) await setFirstRate(db, id, firstRateCents);
    return accept(id);
  });
}
