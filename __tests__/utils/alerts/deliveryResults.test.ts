import type { Delivery } from '../../../src/api/types';
import { listAlertedContacts } from '../../../src/utils/alerts/alertedContacts';
import { listChannelResults } from '../../../src/utils/alerts/deliveryResults';
import {
  describeAlertFailure,
  describeResultError,
  getResultLabel,
} from '../../../src/utils/alerts/deliveryWording';
import { createAlert, createDelivery } from '../../support/fixtures';

const UNANSWERED_CALL: Partial<Delivery> = { channel: 'call', state: 'failed', error: 'no_answer' };

function describeDeliveries(...deliveries: Partial<Delivery>[]) {
  const alert = createAlert({ deliveries: deliveries.map(createDelivery) });
  return listAlertedContacts(alert)
    .flatMap(listChannelResults)
    .map(result => [getResultLabel(result).label, describeResultError(result)]);
}

it('shows a redial in progress', () => {
  expect(describeDeliveries(UNANSWERED_CALL, { channel: 'call', state: 'queued' })).toEqual([
    ['Calling again', null],
  ]);
});

it('counts repeated failures', () => {
  expect(describeDeliveries(UNANSWERED_CALL, UNANSWERED_CALL)).toEqual([
    ['Failed', 'The call wasn’t answered (tried 2 times)'],
  ]);
});

it('keeps a delivered call when a later round fails', () => {
  expect(
    describeDeliveries({ channel: 'call', state: 'delivered' }, { ...UNANSWERED_CALL, round: 2 }),
  ).toEqual([['Delivered', null]]);
});

it('shows a temporary failure as a retry', () => {
  expect(describeDeliveries({ state: 'queued', error: 'provider_unavailable' })).toEqual([
    ['Retrying', 'The email service didn’t respond'],
  ]);
});

it('gives the plan as the reason when every delivery was skipped for it', () => {
  const deliveries = [
    createDelivery({ channel: 'sms', state: 'skipped', error: 'plan_restricted' }),
  ];

  expect(describeAlertFailure(createAlert({ deliveries }))).toBe(
    'Free alerts go by email, and none of your contacts can be emailed.',
  );
});
