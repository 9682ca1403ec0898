import { act, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { discreetColors } from '../../../src/theme';
import { sendSos, triggerSos } from '../../support/alerts';
import { createAlert, createContact } from '../../support/fixtures';
import { openScreen, pressButton, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/startApplication';

describe('the countdown', () => {
  it('says that the server has the alert once it is confirmed', async () => {
    await triggerSos(await renderApp());

    expect(screen.getByText('Will send even if your phone turns off')).toBeOnTheScreen();
  });

  it('says that it is still connecting while the alert is unconfirmed', async () => {
    const app = await renderApp();
    app.server.network = 'offline';

    await triggerSos(app);

    expect(screen.getByText('Connecting to Holdfast…')).toBeOnTheScreen();
  });

  it('says when the server can reach no contact', async () => {
    await triggerSos(await renderApp({ contacts: [createContact({ email: null })] }));

    expect(screen.getByText(/Holdfast can’t reach your contacts/)).toBeOnTheScreen();
  });

  it('shows the accuracy of the fix', async () => {
    await triggerSos(await renderApp());

    expect(screen.getByText('Location found, within 12 m')).toBeOnTheScreen();
  });

  it('re-renders no text but the number on a tick', async () => {
    await triggerSos(await renderApp());
    await advanceTime(750);
    const propsBeforeTick = screen.getAllByText(/./).map(element => element.props);

    await advanceTime(250);

    const rerendered = screen
      .getAllByText(/./)
      .filter(element => !propsBeforeTick.includes(element.props));
    expect(rerendered.map(element => element.children)).toEqual([['4']]);
  });

  it('cannot be popped off the stack', async () => {
    const app = await renderApp();
    await triggerSos(app);

    await openScreen(app, { name: 'Tabs' });

    expect(screen.getByRole('heading', { name: 'Sending SOS' })).toBeOnTheScreen();
  });

  it('ignores Cancel directly after the hold', async () => {
    const app = await renderApp();
    await triggerSos(app);

    await pressButton('Cancel');

    expect(app.server.alerts).toMatchObject([{ resolution: null }]);
  });

  it.each(["I'm safe", 'Stop, it was a false alarm'])(
    'ignores "%s" just after it ends',
    async label => {
      const app = await renderApp();
      await sendSos(app);
      await advanceTime(1_000);

      await pressButton(label);

      expect(app.server.alerts).toMatchObject([{ resolution: null }]);
    },
  );
});

describe('an unconfirmed alert', () => {
  it('shows the text', async () => {
    const app = await renderApp();
    app.server.network = 'offline';

    await sendSos(app);

    expect(screen.getByText(/^SOS from Maya Lindqvist at 21:00/)).toBeOnTheScreen();
  });

  it('opens the composer again', async () => {
    const app = await renderApp();
    app.server.network = 'offline';
    await sendSos(app);

    await pressButton('Open the text again');

    expect(app.services.telephony.composedMessages).toHaveLength(2);
  });

  it('has the emergency call first, as the live status does', async () => {
    const app = await renderApp();
    app.server.network = 'offline';

    await sendSos(app);

    const labels = screen.getAllByText(/^(Call|Open the text)/).flatMap(label => label.children);
    expect(labels).toEqual(['Call 999', 'Open the text again']);
  });

  it('comes forward again on a duplicate trigger', async () => {
    const app = await renderApp();
    app.server.network = 'offline';
    await sendSos(app);
    await pressButton('Hide this screen');

    await triggerSos(app);

    expect(screen.getByRole('heading', { name: 'Not sent yet' })).toBeOnTheScreen();
  });

  it('shows the refusal', async () => {
    const app = await renderApp();
    app.api.onPost('/alerts').reply(429, { code: 'rate_limited', message: 'Too many alerts.' });

    await sendSos(app);

    expect(screen.getByRole('alert')).toHaveTextContent('Too many alerts.');
  });

  it('leads to sign-in after a 401', async () => {
    const app = await renderApp();
    app.api.onPost('/alerts').reply(401, { code: 'unauthenticated', message: 'Sign in.' });
    await sendSos(app);

    await pressButton(/Sign in again/);

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });
});

describe('a discreet alert', () => {
  it.each([
    { phase: 'countdown', network: 'online', elapsedMs: 0 },
    { phase: 'active', network: 'online', elapsedMs: 6_000 },
    { phase: 'offline_sms', network: 'offline', elapsedMs: 6_000 },
  ] as const)('never says SOS in the $phase phase', async ({ network, elapsedMs }) => {
    const app = await renderApp();
    app.server.network = network;

    await triggerSos(app, 'earphone');
    await advanceTime(elapsedMs);

    expect(screen.queryByText(/SOS/)).toBeNull();
  });

  it('keeps the screen dim when another alert starts', async () => {
    const app = await renderApp({ alerts: [createAlert({ reason: 'earphone' })] });
    await advanceTime(1_000);

    await triggerSos(app, 'timer');

    expect(screen.getByRole('heading', { name: 'Message sent' })).toHaveStyle({
      color: discreetColors.onSolid,
    });
  });

  it('dims a toast', async () => {
    await renderApp({ alerts: [createAlert({ reason: 'earphone' })] });

    act(() => Toast.show({ type: 'error', text1: 'No connection' }));

    expect(screen.getByText('No connection')).toHaveStyle({ color: discreetColors.danger.text });
  });
});
