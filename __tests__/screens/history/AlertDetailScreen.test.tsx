import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import type { Alert, Location } from '../../../src/api/types';
import { createAlert, createRecipient, START_TIME } from '../../support/fixtures';
import { createEndedAlert } from '../../support/history';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';
import type { StartOptions } from '../../support/startApplication';

const LOCATION: Location = {
  lat: 51.5007,
  lng: -0.1246,
  accuracyM: 8,
  capturedAt: START_TIME,
  isApproximate: false,
  batteryPercent: null,
};

function openDetail(alert: Alert, options: StartOptions = {}) {
  return renderApp({
    ...options,
    alerts: [alert],
    initialScreen: { name: 'AlertDetail', params: { alertId: alert.id } },
  });
}

it('shows the location on a map', async () => {
  await openDetail(createEndedAlert({ location: LOCATION }));

  expect(screen.getByLabelText('Map of the alert’s location')).toBeOnTheScreen();
});

it('links to the coordinates on a phone without a map', async () => {
  const services = createFakeServices({ hasMap: false });
  await openDetail(createEndedAlert({ location: LOCATION }), { services });

  await pressControl('link', /51.50070, -0.12460/);

  expect(services.links.openedUrls).toEqual(['https://maps.google.com/?q=51.5007%2C-0.1246']);
});

it('says when there was no location', async () => {
  await openDetail(createEndedAlert({ location: null }));

  expect(screen.getByText(/location unavailable/)).toBeOnTheScreen();
});

it.each(['message', 'note'])('shows the %s', async fieldName => {
  await openDetail(createEndedAlert({ [fieldName]: 'Along the canal' }));

  expect(screen.getByText('Along the canal')).toBeOnTheScreen();
});

it('shows the result and the response of a contact', async () => {
  await openDetail(
    createEndedAlert({ recipients: [createRecipient({ respondedAt: START_TIME })] }),
  );

  expect(screen.getByLabelText('Sam Okafor. Email: Sent. Responded at 21:00')).toBeOnTheScreen();
});

it('does not offer to delete an active alert', async () => {
  await openDetail(createAlert());

  expect(screen.queryByRole('button', { name: 'Delete alert' })).toBeNull();
});

it('leads from an active alert to its live status', async () => {
  await openDetail(createAlert());

  await pressButton(/This alert hasn’t finished/);

  expect(screen.getByRole('heading', { name: 'SOS sent' })).toBeOnTheScreen();
});

it('says when the alert no longer exists', async () => {
  await renderApp({ initialScreen: { name: 'AlertDetail', params: { alertId: 'deleted-alert' } } });

  expect(screen.getByRole('heading', { name: 'Alert not found' })).toBeOnTheScreen();
});

it('leads from an alert that no longer exists to History', async () => {
  await renderApp({ initialScreen: { name: 'AlertDetail', params: { alertId: 'deleted-alert' } } });

  await pressButton('Open History');

  expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
});
