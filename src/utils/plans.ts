import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { Entitlement } from '../api/types';
import type { Product, ProductId } from '../services/billing/BillingService';
import { PLAN_LABELS } from './labels';
import { formatCount } from './text';
import { formatCalendarDate, formatDayAndTime } from './time';

const MONTH_COUNT_BY_PRODUCT: Record<ProductId, number> = { annual: 12, monthly: 1, pass: 1 };

/** A purchase starts at once, so the rest of the current plan is lost. */
const MIN_ADDED_DAY_COUNT = 14;

/** `covered`: buying the product now would add little or nothing to the current plan. */
export type ProductAvailability = 'available' | 'current' | 'covered';

function getProductExpiry(productId: ProductId, purchasedAtMs: number): Date {
  return addMonths(purchasedAtMs, MONTH_COUNT_BY_PRODUCT[productId]);
}

export function getProductAvailability(
  productId: ProductId,
  { plan, expiresAt }: Entitlement,
  nowMs: number,
): ProductAvailability {
  if (plan === 'free') {
    return 'available';
  }
  const productExpiry = getProductExpiry(productId, nowMs);
  const addedDayCount = expiresAt === null ? 0 : differenceInDays(productExpiry, expiresAt);
  const isWorthBuying = addedDayCount >= MIN_ADDED_DAY_COUNT;
  if (plan === productId) {
    return plan === 'pass' && isWorthBuying ? 'available' : 'current';
  }
  return isWorthBuying ? 'available' : 'covered';
}

/** Says what buying `productId` at `nowMs` does to the paid plan that is running. */
export function describeReplacement(
  productId: ProductId,
  { plan, expiresAt }: Entitlement,
  nowMs: number,
): string {
  const endDate = formatCalendarDate(getProductExpiry(productId, nowMs), nowMs);
  const newPeriod =
    productId === 'pass'
      ? `The new pass starts today and ends on ${endDate}.`
      : `${PLAN_LABELS[productId]} starts today and renews on ${endDate}.`;
  const dayCount = expiresAt === null ? 0 : differenceInCalendarDays(expiresAt, nowMs);
  const remainingTime = dayCount > 0 ? formatCount(dayCount, 'day') : 'time';
  return `${newPeriod} You lose the ${remainingTime} left on your current ${plan === 'pass' ? 'pass' : 'plan'}.`;
}

/** Compares the annual product with 12 monthly payments. Returns 0 if it saves nothing. */
export function getAnnualSavingPercent(products: Product[]): number {
  const annual = products.find(product => product.id === 'annual');
  const monthly = products.find(product => product.id === 'monthly');
  if (!annual || !monthly) {
    return 0;
  }
  const priceRatio = annual.price / (monthly.price * MONTH_COUNT_BY_PRODUCT.annual);
  return Math.max(0, Math.floor((1 - priceRatio) * 100));
}

/** Returns null for a plan without an expiry. */
export function describeExpiry({ plan, expiresAt }: Entitlement, nowMs: number): string | null {
  if (expiresAt === null) {
    return null;
  }
  if (plan === 'free') {
    return `Your paid plan ended on ${formatCalendarDate(expiresAt, nowMs)}`;
  }
  return plan === 'pass'
    ? `Ends ${formatDayAndTime(expiresAt, nowMs)}`
    : `Active until ${formatCalendarDate(expiresAt, nowMs)}`;
}
