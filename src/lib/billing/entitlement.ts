export const MEMBERSHIP_ID = 'membership';

export interface Entitlement {
  /** MEMBERSHIP_ID, or the productId of a course. */
  id: string;
  kind: 'subscription' | 'lifetime';
  active: boolean;
  expiresAt: string | null;
  lastVerifiedAt: string;
}

export function hasEntitlement(entitlements: readonly Entitlement[], entitlementId: string | null): boolean {
  return entitlements.some((entitlement) => entitlement.id === entitlementId && entitlement.active);
}
