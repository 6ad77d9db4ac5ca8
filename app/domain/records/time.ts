export interface CrewMember {
  id: string;
  name: string;
  active: boolean;
  /** False for an owner or a subcontractor, who is left out of payroll providers' files. */
  onPayroll: boolean;
  createdAt: number;
}

export interface TimeEntry {
  id: string;
  crewId: string;
  jobId: string;
  clockIn: number;
  clockOut: number | null;
  /** The company's zone at clock-in. */
  timeZone: string;
  inLat: number | null;
  inLng: number | null;
  inAccuracyM: number | null;
  /** False for an entry made, or moved to another job, by hand. */
  locationChecked: boolean;
  status: 'open' | 'onBreak' | 'closed';
  editedReason: string | null;
  /** A voided entry is closed, keeps its history and counts nowhere. */
  voidedAt: number | null;
}

export interface Break {
  id: string;
  entryId: string;
  start: number;
  end: number | null;
}

export interface EntryWithBreaks extends TimeEntry {
  breaks: Break[];
}
