import { addMonths } from 'date-fns/addMonths';
import { differenceInDays } from 'date-fns/differenceInDays';
import type { Entitlement } from '../api/types';
import type { Product, ProductId } from '../services/billing/BillingService';
import { formatCalendarDate, formatDayAndTime } from './time';

const MONTH_COUNT_BY_PRODUCT: Record<ProductId, number> = { annual: 12, monthly: 1, pass: 1 };

/** A purchase starts at once, so the rest of the current plan is lost. */
const MIN_ADDED_DAY_COUNT = 14;

/** `covered`: buying the product now would add little or nothing to the current plan. */
export type ProductAvailability = 'available' | 'current' | 'covered';

export function getProductAvailability(
  productId: ProductId,
  { plan, expiresAt }: Entitlement,
  nowMs: number,
): ProductAvailability {
  if (plan === 'free') {
    return 'available';
  }
  if (plan === productId && plan !== 'pass') {
    return 'current';
  }
  const productExpiry = addMonths(nowMs, MONTH_COUNT_BY_PRODUCT[productId]);
  const addedDayCount = expiresAt === null ? 0 : differenceInDays(productExpiry, expiresAt);
  return addedDayCount >= MIN_ADDED_DAY_COUNT ? 'available' : 'covered';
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
