import type { ColumnType } from 'kysely';
import type { ChangeOrder, DailyNote, PunchItem } from '@/domain/records/jobNotes';
import type { Report, ReportDraft, TextEdit } from '@/domain/records/report';
import type { ColumnKinds, TableOf } from './columns';

export interface ReportTables {
  dailyNote: DailyNote;
  punchItem: PunchItem;
  changeOrder: TableOf<ChangeOrder>;
  report: TableOf<Report>;
  reportDraft: TableOf<Omit<ReportDraft, 'textEdit'>> & {
    textEdit: ColumnType<TextEdit | null, string | null, string | null>;
  };
}

export const reportColumns: ColumnKinds = {
  done: 'boolean',
  photoIds: 'json',
  picks: 'json',
  textEdit: 'json',
};
