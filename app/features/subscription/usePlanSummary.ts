import { useTranslation } from 'react-i18next';
import { useCompany } from '@/context/CompanyContext';
import { dayOf } from '@/domain/timeZone';
import { useFormat } from '@/hooks/useFormat';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { activeEntitlement } from './services/activeEntitlement';

/** The subscriber's plan in words. Null for a free user, and undefined while loading. */
export function usePlanSummary(): string | null | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useCompany();
  const entitlement = useLiveQuery(['entitlement'], activeEntitlement);
  if (!entitlement) return entitlement;
  const { plan, expiresAt } = entitlement;
  if (!plan || expiresAt === null) return t('subscription.pro');
  return t(`subscription.${plan}.until`, { date: format.day(dayOf(expiresAt, timeZone)) });
}
