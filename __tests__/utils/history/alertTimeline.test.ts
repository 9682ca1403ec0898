import { listTimelineEvents } from '../../../src/utils/history/alertTimeline';
import { createAlert, createDelivery, createRecipient } from '../../support/fixtures';

it('lists the events of an alert in time order', () => {
  const alert = createAlert({
    reason: 'timer',
    triggeredAt: '2027-01-15T20:50:00.000Z',
    deliveries: [
      createDelivery(),
      createDelivery({ round: 2, attemptedAt: '2027-01-15T21:05:00.000Z' }),
    ],
    recipients: [
      createRecipient({ respondedAt: '2027-01-15T21:08:00.000Z' }),
      createRecipient({
        contactId: 'contact-2',
        name: 'Dad',
        respondedAt: '2027-01-15T21:06:00.000Z',
      }),
    ],
    resolvedAt: '2027-01-15T21:20:00.000Z',
    resolution: 'contact',
    resolvedByName: 'Dad',
  });

  expect(listTimelineEvents(alert).map(event => event.label)).toEqual([
    'Timer ran out',
    'Reached Holdfast',
    'Sending started',
    'No response, so we tried again',
    'Dad responded',
    'Sam Okafor responded',
    'Dad ended it',
  ]);
});

it('omits the arrival of an alert that was not delayed', () => {
  expect(listTimelineEvents(createAlert()).map(event => event.label)).toEqual([
    'SOS button',
    'Sending started',
  ]);
});
