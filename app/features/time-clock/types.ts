import type { NamedEntry } from '@/database/timeEntries';

/** An active crew member, with their open entry while they are on the clock. */
export interface RosterPerson {
  id: string;
  name: string;
  open: NamedEntry | undefined;
}
