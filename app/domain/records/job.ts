export type JobStatus = 'active' | 'archived';

export interface Job {
  id: string;
  name: string;
  clientName: string | null;
  address: string | null;
  /** Lines for reports, such as "Permit R-114". */
  referenceLines: string[];
  lat: number;
  lng: number;
  radiusM: number;
  status: JobStatus;
  createdAt: number;
  updatedAt: number;
  /** Triggers keep these two, so that the Jobs list never counts. */
  photoCount: number;
  lastActivityAt: number;
}

/** As much of a job as choosing one takes. */
export type JobSite = Pick<Job, 'id' | 'name' | 'lat' | 'lng' | 'radiusM'>;
