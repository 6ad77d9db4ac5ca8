import type { Company } from '@/domain/records/company';
import type { Entitlement } from '@/domain/records/entitlement';
import type { Job } from '@/domain/records/job';
import type { Break, CrewMember, TimeEntry } from '@/domain/records/time';
import type { ColumnKinds, TableOf } from './columns';

export interface CoreTables {
  company: Company & { id: 1 };
  job: TableOf<Job>;
  crewMember: CrewMember;
  timeEntry: TimeEntry;
  break: Break;
  entitlement: Entitlement & { id: 1 };
}

export const coreColumns: ColumnKinds = {
  referenceLines: 'json',
  active: 'boolean',
  onPayroll: 'boolean',
  locationChecked: 'boolean',
  pro: 'boolean',
};
