import type { ChangeOrder, DailyNote, PunchItem } from '@/domain/records/jobNotes';
import type { Report } from '@/domain/records/report';
import type { ColumnKinds, TableOf } from './columns';

export interface ReportTables {
  dailyNote: DailyNote;
  punchItem: PunchItem;
  changeOrder: TableOf<ChangeOrder>;
  report: TableOf<Report>;
}

export const reportColumns: ColumnKinds = { done: 'boolean', photoIds: 'json' };
