import { useMemo } from 'react';
import { getDraft } from '@/database/reportDrafts';
import type { ReportChoice } from '@/domain/records/report';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { loadRecords, reportFrom, type OpenReport } from './services/loadReport';

export const RECORD_TABLES = [
  'company',
  'job',
  'photo',
  'dailyNote',
  'punchItem',
  'changeOrder',
  'crewMember',
  'timeEntry',
  'break',
  'payRules',
] as const;

/** Undefined while loading, and null once the job is deleted. A tick reloads the draft alone. */
export function useReport(choice: ReportChoice): OpenReport | null | undefined {
  const records = useLiveQuery(RECORD_TABLES, loadRecords, choice);
  const draft = useLiveQuery(['reportDraft'], getDraft, choice);
  return useMemo(() => records && draft && reportFrom(records, draft), [records, draft]);
}
