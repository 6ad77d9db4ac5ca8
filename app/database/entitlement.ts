import type { Entitlement } from '@/domain/records/entitlement';
import { FREE } from '@/domain/subscription';
import type { Db } from './schema';

export async function readEntitlement(db: Db): Promise<Entitlement> {
  return (
    (await db
      .selectFrom('entitlement')
      .select(['pro', 'plan', 'expiresAt', 'checkedAt'])
      .executeTakeFirst()) ?? FREE
  );
}

export async function writeEntitlement(db: Db, entitlement: Entitlement): Promise<void> {
  await db
    .replaceInto('entitlement')
    .values({ ...entitlement, id: 1 })
    .execute();
}
