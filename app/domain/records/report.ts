import type { Day } from '../calendar';
import type { Language } from './language';

export const REPORT_TEMPLATES = ['daily', 'beforeAfter', 'punch', 'photoLog'] as const;
export const REPORT_AUDIENCES = ['client', 'gc', 'inspector', 'changeOrder'] as const;
export const REPORT_FORMATS = ['pdf', 'html', 'csv'] as const;

export type ReportTemplate = (typeof REPORT_TEMPLATES)[number];
export type ReportAudience = (typeof REPORT_AUDIENCES)[number];
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export interface Report {
  id: string;
  jobId: string;
  template: ReportTemplate;
  audience: ReportAudience;
  language: Language;
  rangeStart: Day;
  rangeEnd: Day;
  photoIds: string[];
  bodyText: string;
  format: ReportFormat;
  filePath: string;
  createdAt: number;
}
