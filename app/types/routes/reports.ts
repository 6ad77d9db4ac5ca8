import type { Day } from '@/domain/calendar';
import type { ReportChoice } from '@/domain/records/report';

export type ReportRoutes = {
  /** A new note is today's unless given a date. */
  NoteEdit: { jobId: string; noteId?: string; date?: Day };
  PunchList: { jobId: string };
  PunchItemEdit: { jobId: string; itemId?: string };
  ChangeOrders: { jobId: string };
  ChangeOrderEdit: { jobId: string; orderId?: string };
  ReportBuilder: { jobId: string } & Partial<ReportChoice>;
  ReportText: ReportChoice;
  ReportContents: ReportChoice;
  ReportPairs: ReportChoice;
  ReportPreview: ReportChoice;
};
