import { ChangeOrderEditScreen } from '@/features/job-notes/ChangeOrderEditScreen';
import { ChangeOrdersScreen } from '@/features/job-notes/ChangeOrdersScreen';
import { NoteEditScreen } from '@/features/job-notes/NoteEditScreen';
import { PunchItemEditScreen } from '@/features/job-notes/PunchItemEditScreen';
import { PunchListScreen } from '@/features/job-notes/PunchListScreen';
import { ReportBuilderScreen } from '@/features/reports/ReportBuilderScreen';
import { ReportContentsScreen } from '@/features/reports/ReportContentsScreen';
import { ReportPairsScreen } from '@/features/reports/ReportPairsScreen';
import { ReportPreviewScreen } from '@/features/reports/ReportPreviewScreen';
import { ReportTextScreen } from '@/features/reports/ReportTextScreen';
import type { ScreensOf } from '@/types/routes';
import type { ReportRoutes } from '@/types/routes/reports';

export const reportScreens: ScreensOf<ReportRoutes> = {
  NoteEdit: NoteEditScreen,
  PunchList: PunchListScreen,
  PunchItemEdit: PunchItemEditScreen,
  ChangeOrders: ChangeOrdersScreen,
  ChangeOrderEdit: ChangeOrderEditScreen,
  ReportBuilder: ReportBuilderScreen,
  ReportText: ReportTextScreen,
  ReportContents: ReportContentsScreen,
  ReportPairs: ReportPairsScreen,
  ReportPreview: ReportPreviewScreen,
};
