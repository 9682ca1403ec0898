import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { listPostedAlerts, sendSos } from '../../support/alerts';
import { createAlert, createEntitlement, createSettings } from '../../support/fixtures';
import { createEndedAlert } from '../../support/history';
import { mountApp, pressButton, renderApp } from '../../support/renderApp';
import { dragFromSosButton, releaseSosButton, touchSosButton } from '../../support/sosButton';
import { advanceTime, restartApplication, startApplication } from '../../support/startApplication';

describe('the SOS button', () => {
  it('sends an alert after a 2 s hold', async () => {
    const app = await renderApp();

    await touchSosButton();
    await advanceTime(2_000);

    expect(listPostedAlerts(app)).toMatchObject([{ reason: 'button' }]);
  });

  it('sends nothing when the finger lifts at 1.9 s', async () => {
    const app = await renderApp();

    await touchSosButton();
    await advanceTime(1_900);
    await releaseSosButton();
    await advanceTime(1_000);

    expect(listPostedAlerts(app)).toEqual([]);
  });

  it('continues the hold while the finger moves', async () => {
    const app = await renderApp();

    await touchSosButton();
    await advanceTime(1_000);
    await dragFromSosButton();
    await advanceTime(1_000);

    expect(listPostedAlerts(app)).toHaveLength(1);
  });

  it('sends the fix that was found when the hold started', async () => {
    const app = await renderApp();

    await touchSosButton();
    app.services.location.setPosition(null);
    await advanceTime(2_000);

    expect(listPostedAlerts(app)).toMatchObject([{ location: { lat: 51.5007, ageMs: 2_000 } }]);
  });

  it('vibrates at the start and at the end of the hold', async () => {
    const app = await renderApp();

    await touchSosButton();
    await advanceTime(2_000);

    expect(app.services.haptics.playedPatterns).toEqual(['impact', 'alertTriggered']);
  });

  it('explains the hold after a tap', async () => {
    await renderApp();

    await touchSosButton();
    await releaseSosButton();

    expect(screen.getByText('Not sent. Hold until the ring closes.')).toBeOnTheScreen();
  });

  it.each(['accessibilityAction', 'accessibilityTap'])('sends at once on %s', async eventName => {
    const app = await renderApp();

    fireEvent(screen.getByRole('button', { name: 'SOS' }), eventName);
    await advanceTime();

    expect(listPostedAlerts(app)).toHaveLength(1);
  });

  it('asks for a contact when there is none', async () => {
    await renderApp({ contacts: [] });

    await touchSosButton();
    await advanceTime(2_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/Add a contact first/);
  });
});

it('leads to the contact form when there is no contact', async () => {
  await renderApp({ contacts: [] });

  await pressButton('Add a contact');

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('does not suggest a test when there is no contact', async () => {
  await renderApp({ contacts: [] });

  expect(screen.queryByText(/Send a test/)).toBeNull();
});

it('warns when the phone loses its connection', async () => {
  const app = await renderApp();

  act(() => app.services.network.setConnected(false));
  await advanceTime();

  expect(screen.getByRole('button', { name: /^No connection/ })).toBeOnTheScreen();
});

it('opens Plan from the plan badge', async () => {
  await renderApp({ entitlement: createEntitlement({ plan: 'monthly', active: true }) });

  await pressButton('Plan: Monthly');

  expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
});

it('shows the send mode', async () => {
  await renderApp({ settings: createSettings({ mode: 'sequential' }) });

  expect(screen.getByRole('button', { name: 'Send mode: One by one' })).toBeOnTheScreen();
});

it('shows the last alert from the cache when no request returns', async () => {
  const app = await startApplication({ alerts: [createEndedAlert()] });
  app.server.network = 'offline';

  await mountApp(await restartApplication(app));

  expect(screen.getByRole('button', { name: /Last alert/ })).toHaveTextContent(
    /15 Jan · sent to 1 of 1Safe/,
  );
});

it('leads back to an active alert', async () => {
  await renderApp({ alerts: [createAlert()] });
  await pressButton('Hide this screen');

  await pressButton(/Your SOS is active/);

  expect(screen.getByRole('heading', { name: 'SOS sent' })).toBeOnTheScreen();
});

it('leads back to an unconfirmed ending', async () => {
  const app = await renderApp({ alerts: [createAlert()] });
  app.server.network = 'offline';
  await pressButton("I'm safe");
  await advanceTime(4_000);
  await pressButton('Close and keep trying');

  await pressButton(/Still ending your alert/);

  expect(screen.getByRole('heading', { name: 'Not ended yet' })).toBeOnTheScreen();
});

it('does not show an active discreet alert as the last alert', async () => {
  await sendSos(await renderApp(), 'earphone');

  await pressButton('Hide this screen');

  expect(screen.queryByText('Last alert')).toBeNull();
});

it('does not name a discreet alert in its banner', async () => {
  const app = await renderApp();
  await sendSos(app, 'earphone');

  await pressButton('Hide this screen');

  expect(screen.getByRole('button', { name: /Message status/ })).not.toHaveTextContent(/SOS/);
});

it('scrolls back to the SOS button when the app is reopened', async () => {
  const { services } = await renderApp();
  act(() => services.appState.setForeground(false));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  act(() => services.appState.setForeground(true));
  await advanceTime();

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});
