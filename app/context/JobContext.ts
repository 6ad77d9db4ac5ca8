import { createContext, use } from 'react';
import type { Job } from '@/domain/records/job';

export const JobContext = createContext<Job | null>(null);

/** For the tabs of Job Detail. */
export function useOpenJob(): Job {
  const job = use(JobContext);
  if (!job) throw new Error('No job is open outside Job Detail');
  return job;
}
