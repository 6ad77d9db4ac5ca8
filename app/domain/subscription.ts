import { DAY_MS } from './calendar';
import type { Entitlement, Plan } from './records/entitlement';
import type { Result } from './result';

interface PlanOffer {
  plan: Plan;
  priceCents: number;
  trialDays: number;
}

/** The app's side of a store's billing. */
export interface Billing {
  /** False for a version that takes no money, which the Paywall then says. */
  charges: boolean;
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: Plan): Promise<Result<Entitlement, { kind: 'declined' }>>;
  restore(): Promise<Result<Entitlement, { kind: 'nothingToRestore' }>>;
  /** What the store last said, asked again if it can be reached. */
  getEntitlement(): Promise<Entitlement>;
}

export const FREE: Entitlement = { pro: false, plan: null, expiresAt: null, checkedAt: 0 };

const OFFLINE_GRACE_MS = 3 * DAY_MS;

export function hasPro(
  { pro, expiresAt }: Entitlement,
  now: number,
  { online }: { online: boolean },
): boolean {
  return pro && (expiresAt === null || now <= expiresAt + (online ? 0 : OFFLINE_GRACE_MS));
}
