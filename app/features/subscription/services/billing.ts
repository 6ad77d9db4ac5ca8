import { addMonths } from 'date-fns/addMonths';
import { database } from '@/database/connection';
import { readEntitlement, writeEntitlement } from '@/database/entitlement';
import { DAY_MS } from '@/domain/calendar';
import { accept, refuse } from '@/domain/result';
import { hasPro, type Billing } from '@/domain/subscription';

const MONTHS = { monthly: 1, annual: 12 };
const TRIAL_DAYS = 14;

/** The local version: it keeps the entitlement on this phone and charges nothing. */
export const billing: Billing = {
  charges: false,

  async getPlans() {
    const isNewcomer = (await billing.getEntitlement()).plan === null;
    return [
      { plan: 'annual', priceCents: 14_999, trialDays: isNewcomer ? TRIAL_DAYS : 0 },
      { plan: 'monthly', priceCents: 1_999, trialDays: 0 },
    ];
  },

  async purchase(plan) {
    const now = Date.now();
    const trialDays = (await billing.getPlans()).find((offer) => offer.plan === plan)?.trialDays ?? 0;
    const expiresAt = addMonths(now + trialDays * DAY_MS, MONTHS[plan]).getTime();
    const entitlement = { pro: true, plan, expiresAt, checkedAt: now };
    await writeEntitlement(database(), entitlement);
    return accept(entitlement);
  },

  async restore() {
    const entitlement = await billing.getEntitlement();
    return hasPro(entitlement, Date.now(), { online: true })
      ? accept(entitlement)
      : refuse({ kind: 'nothingToRestore' });
  },

  getEntitlement: () => readEntitlement(database()),
};
