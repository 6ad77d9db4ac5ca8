import { isOnline } from '@/device/network';
import type { Entitlement } from '@/domain/records/entitlement';
import { hasPro } from '@/domain/subscription';
import { billing } from './billing';

/** Null for a free user. */
export async function activeEntitlement(): Promise<Entitlement | null> {
  const [entitlement, online] = await Promise.all([billing.getEntitlement(), isOnline()]);
  return hasPro(entitlement, Date.now(), { online }) ? entitlement : null;
}
