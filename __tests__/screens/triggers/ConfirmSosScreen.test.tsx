import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { listPostedAlerts } from '../../support/alerts';
import { DAD, SAM } from '../../support/contacts';
import { createEntitlement } from '../../support/fixtures';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';
import { advanceTime, type StartOptions } from '../../support/startApplication';
import { simulateEvent } from '../../support/triggers';

/** The share launches the app. */
function renderSharedText(options?: StartOptions) {
  const services = createFakeServices({ platform: 'android' });
  services.extensions.emitSosRequest({ reason: 'message_ext', text: 'At Fox & Hound #2' });
  return renderApp({ services, ...options });
}

it('shows the shared text', async () => {
  await renderSharedText();

  expect(screen.getByText('At Fox & Hound #2')).toBeOnTheScreen();
});

it('names only the contacts that the plan reaches', async () => {
  await renderSharedText({
    contacts: [SAM, DAD],
    entitlement: createEntitlement({ plan: 'free' }),
  });

  expect(screen.getByText(/^This alerts Sam\./)).toBeOnTheScreen();
});

it('warns when the plan reaches no contact', async () => {
  await renderSharedText({ contacts: [DAD], entitlement: createEntitlement({ plan: 'free' }) });

  expect(screen.getByText('No contact can be reached')).toBeOnTheScreen();
});

it('sends nothing by itself', async () => {
  const app = await renderSharedText();

  await advanceTime(60_000);

  expect(listPostedAlerts(app)).toEqual([]);
});

it('ignores a press as the screen opens', async () => {
  const app = await renderSharedText();

  await pressButton('Send SOS');

  expect(listPostedAlerts(app)).toEqual([]);
});

it('sends the reason and the text of the request', async () => {
  const app = await renderSharedText();
  await advanceTime(700);

  await pressButton('Send SOS');

  expect(listPostedAlerts(app)).toMatchObject([
    { reason: 'message_ext', message: 'At Fox & Hound #2' },
  ]);
});

it('opens the countdown after sending', async () => {
  await renderSharedText();
  await advanceTime(700);

  await pressButton('Send SOS');

  expect(screen.getByRole('heading', { name: 'Sending SOS' })).toBeOnTheScreen();
});

it('omits the text when the user switches it off', async () => {
  const app = await renderSharedText();
  await advanceTime(700);

  await pressControl('switch', /Send this text/);
  await pressButton('Send SOS');

  expect(listPostedAlerts(app).map(alert => alert.message)).toEqual([undefined]);
});

it('returns to Home when the user declines', async () => {
  await renderSharedText();

  await pressButton('Don’t send');

  expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
});

it('asks a signed-out user to sign in', async () => {
  const { services } = await renderApp({ isSignedIn: false });

  await simulateEvent(() => services.extensions.emitSosRequest({ reason: 'voice', text: null }));

  expect(screen.getByText('Sign in to send an SOS')).toBeOnTheScreen();
});
