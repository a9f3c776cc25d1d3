import type { SqlExecutor } from '@/services/sqlConnection';
import type { StoreTransaction } from '@/services/storeClient';

import { MEMBERSHIP_ID, type Entitlement } from './entitlement';
import { getEntitlementId } from './products';

/** An entitlement whose expiresAt is at or before currentTime is returned with `active: false`. */
export async function listEntitlements(executor: SqlExecutor, currentTime: Date): Promise<Entitlement[]> {
  const rows = await executor.getRows<Omit<Entitlement, 'active'> & { active: number }>(
    `SELECT id, kind, expires_at AS expiresAt, last_verified_at AS lastVerifiedAt,
            active AND (expires_at IS NULL OR expires_at > ?) AS active
     FROM entitlements ORDER BY id`,
    [currentTime.toISOString()],
  );
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

/** Activates the entitlement of storeTransaction. If it is already active, the later expiry is kept. */
export async function grantEntitlement(
  executor: SqlExecutor,
  { productId, expiresAt }: StoreTransaction,
  currentTime: Date,
): Promise<void> {
  const id = getEntitlementId(productId);
  await executor.runStatement(
    `INSERT INTO entitlements (id, kind, active, expires_at, last_verified_at) VALUES (?, ?, 1, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       expires_at = iif(active, max(expires_at, excluded.expires_at), excluded.expires_at),
       active = 1, last_verified_at = excluded.last_verified_at`,
    [id, id === MEMBERSHIP_ID ? 'subscription' : 'lifetime', expiresAt, currentTime.toISOString()],
  );
}

/** Makes the cache match storeTransactions, the store's complete answer. Call it inside a database transaction. */
export async function replaceEntitlements(
  executor: SqlExecutor,
  storeTransactions: readonly StoreTransaction[],
  currentTime: Date,
): Promise<void> {
  await executor.runStatement('UPDATE entitlements SET active = 0, last_verified_at = ?', [currentTime.toISOString()]);
  for (const storeTransaction of storeTransactions) {
    if (!storeTransaction.isRevoked) await grantEntitlement(executor, storeTransaction, currentTime);
  }
}
