import {
  describeReplacement,
  getAnnualSavingPercent,
  getProductAvailability,
} from '../../src/utils/plans';
import { createEntitlement, START_TIME } from '../support/fixtures';

const NOW_MS = Date.parse(START_TIME);

it.each([
  ['monthly', 'available', 'free', null],
  ['monthly', 'current', 'monthly', '2027-02-01T12:00:00Z'],
  ['annual', 'available', 'monthly', '2027-02-01T12:00:00Z'],
  ['pass', 'available', 'pass', '2027-01-17T12:00:00Z'],
  ['pass', 'current', 'pass', '2027-02-14T12:00:00Z'],
  ['pass', 'covered', 'annual', '2027-06-01T12:00:00Z'],
  ['monthly', 'available', 'annual', '2027-01-17T12:00:00Z'],
] as const)('%s is %s on the %s plan that ends at %s', (productId, expected, plan, expiresAt) => {
  const entitlement = createEntitlement({ plan, expiresAt });

  expect(getProductAvailability(productId, entitlement, NOW_MS)).toBe(expected);
});

it.each([
  [29.99, 37],
  [59.99, 0],
])('an annual price of %d saves %d%% against 3.99 a month', (annualPrice, expectedPercent) => {
  const savingPercent = getAnnualSavingPercent([
    { id: 'annual', price: annualPrice, displayPrice: '' },
    { id: 'monthly', price: 3.99, displayPrice: '' },
  ]);

  expect(savingPercent).toBe(expectedPercent);
});

it.each([
  [
    'pass',
    'pass',
    '2027-01-17T12:00:00Z',
    'The new pass starts today and ends on 15 Feb. You lose the 2 days left on your current pass.',
  ],
  [
    'monthly',
    'pass',
    '2027-01-15T23:00:00Z',
    'Monthly starts today and renews on 15 Feb. You lose the time left on your current pass.',
  ],
  [
    'annual',
    'monthly',
    '2027-01-16T12:00:00Z',
    'Annual starts today and renews on 15 Jan 2028. You lose the 1 day left on your current plan.',
  ],
] as const)(
  'describes %s replacing the %s plan that ends at %s',
  (productId, plan, expiresAt, expectedText) => {
    const entitlement = createEntitlement({ plan, expiresAt });

    expect(describeReplacement(productId, entitlement, NOW_MS)).toBe(expectedText);
  },
);
