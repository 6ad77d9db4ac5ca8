import type { Day, DayRange } from '../calendar';
import type { Language } from './language';

export const REPORT_TEMPLATES = ['daily', 'beforeAfter', 'punch', 'photoLog'] as const;
export const REPORT_AUDIENCES = ['client', 'gc', 'inspector', 'changeOrder'] as const;
export const REPORT_FORMATS = ['pdf', 'html', 'csv'] as const;

export type ReportTemplate = (typeof REPORT_TEMPLATES)[number];
export type ReportAudience = (typeof REPORT_AUDIENCES)[number];
export type ReportFormat = (typeof REPORT_FORMATS)[number];

/** What sets one report apart from another. An edited text belongs to one of these. */
export type ReportChoice = {
  jobId: string;
  template: ReportTemplate;
  audience: ReportAudience;
  language: Language;
  rangeStart: Day;
  rangeEnd: Day;
};

export const rangeOf = ({ rangeStart, rangeEnd }: ReportChoice): DayRange => ({
  start: rangeStart,
  end: rangeEnd,
});

export interface Report extends ReportChoice {
  id: string;
  photoIds: string[];
  bodyText: string;
  changeOrderNumber: number | null;
  format: ReportFormat;
  filePath: string;
  createdAt: number;
}

export interface PhotoPair {
  beforeId: string;
  afterId: string;
}

export interface ReportPicks {
  /** Unticked photos, notes and punch items. */
  leftOutIds: string[];
  /** Null pairs by area and time. */
  pairs: PhotoPair[] | null;
  /** Null takes the latest. */
  changeOrderId: string | null;
}

export const NO_PICKS: ReportPicks = { leftOutIds: [], pairs: null, changeOrderId: null };

/** The app's own text, with what it was made from. */
export interface WrittenText {
  text: string;
  /** In the order of their numbers. */
  photoIds: string[];
  /** Users' own words, by the id of their photo or note. */
  quotes: Record<string, string>;
}

export interface TextEdit {
  text: string;
  /** What the user was editing, which tells their lines from the app's. */
  basis: WrittenText;
}

export interface ReportDraft extends ReportChoice {
  picks: ReportPicks;
  textEdit: TextEdit | null;
  /** Null unless there are edits that no export has carried yet. */
  unsentSince: number | null;
}
