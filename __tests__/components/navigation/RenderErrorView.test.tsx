import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createEndedAlert } from '../../support/history';
import { START_TIME } from '../../support/fixtures';
import { pressButton, renderApp } from '../../support/renderApp';

function BrokenMapView(): never {
  throw new Error('MapView failed to render');
}

function renderBrokenScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  services.views.MapView = BrokenMapView;
  const alert = createEndedAlert({
    location: {
      lat: 51.5,
      lng: -0.12,
      accuracyM: 8,
      capturedAt: START_TIME,
      isApproximate: false,
      batteryPercent: null,
    },
  });
  return renderApp({
    services,
    alerts: [alert],
    initialScreen: { name: 'AlertDetail', params: { alertId: alert.id } },
  });
}

it('replaces a screen that throws', async () => {
  await renderBrokenScreen();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('returns to Home after Try again', async () => {
  await renderBrokenScreen();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
});

it('opens the dialer with the emergency number', async () => {
  const app = await renderBrokenScreen();

  await pressButton('Call 999');

  expect(app.services.telephony.dialedNumbers).toEqual(['999']);
});
