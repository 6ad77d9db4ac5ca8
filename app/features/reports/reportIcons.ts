import type { ReportAudience, ReportFormat, ReportTemplate } from '@/domain/records/report';
import type { IconName } from '@/types/controls';

export const REPORT_ICONS: Record<ReportAudience | ReportTemplate | ReportFormat, IconName> = {
  client: 'home-outline',
  gc: 'construct-outline',
  inspector: 'search-outline',
  changeOrder: 'swap-horizontal-outline',
  daily: 'today-outline',
  beforeAfter: 'copy-outline',
  punch: 'checkbox-outline',
  photoLog: 'images-outline',
  pdf: 'document-text-outline',
  html: 'globe-outline',
  csv: 'grid-outline',
};
