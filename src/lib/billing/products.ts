import type { Course } from '../catalogue/schemas/course';
import { hasEntitlement, MEMBERSHIP_ID, type Entitlement } from './entitlement';

/** In paywall order. Both plans grant the one membership entitlement. */
export const PLANS = [
  { name: 'yearly', productId: 'membership_yearly', periodMonths: 12 },
  { name: 'monthly', productId: 'membership_monthly', periodMonths: 1 },
] as const;

export function findPlan(productId: string): (typeof PLANS)[number] | undefined {
  return PLANS.find((plan) => plan.productId === productId);
}

export function getEntitlementId(productId: string): string {
  return findPlan(productId) ? MEMBERSHIP_ID : productId;
}

/** Returns what the paywall sells: nothing to the owner of `course`, and no plan to a member. */
export function listOfferedProductIds(course: Course | null, entitlements: readonly Entitlement[]): string[] {
  if (course && hasEntitlement(entitlements, course.productId)) return [];
  const planIds = hasEntitlement(entitlements, MEMBERSHIP_ID) ? [] : PLANS.map((plan) => plan.productId);
  return course?.productId ? [...planIds, course.productId] : planIds;
}
