import { createContext, use } from 'react';
import type { Company } from '@/domain/records/company';

export const CompanyContext = createContext<Company | null>(null);

/** For every screen after first run. */
export function useCompany(): Company {
  const company = use(CompanyContext);
  if (!company) throw new Error('There is no company before first run');
  return company;
}
