import { selectCurrentAlert } from '../../../src/store/alerts/alertSelectors';
import { getCurrentPhase, listPostedAlerts, sendSos, triggerSos } from '../../support/alerts';
import { createContact, createSettings } from '../../support/fixtures';
import {
  advanceTime,
  crashAndRestartApplication,
  startApplication,
  type StartOptions,
} from '../../support/startApplication';

async function startOffline(options?: StartOptions) {
  const app = await startApplication(options);
  app.server.network = 'offline';
  return app;
}

it('becomes offline_sms when the countdown ends without a confirmation', async () => {
  const app = await startOffline();

  await sendSos(app);

  expect(getCurrentPhase(app)).toBe('offline_sms');
});

it('opens the composer with the message, the link and every number', async () => {
  const phoneNumbers = ['+447700900123', '+447700900456', '+447700900789'];
  const app = await startOffline({
    contacts: phoneNumbers.map(phone => createContact({ id: phone, phone })),
    settings: createSettings({ message: 'At Fox & Hound #2' }),
  });

  await sendSos(app);

  expect(app.services.telephony.composedMessages).toEqual([
    {
      phoneNumbers,
      body: 'SOS from Maya Lindqvist at 21:00.\nhttps://maps.google.com/?q=51.5007%2C-0.1246\nAt Fox & Hound #2',
    },
  ]);
});

it('posts the alert and opens no composer when the system wrongly reports no connection', async () => {
  const app = await startApplication();
  app.services.network.setConnected(false);

  await sendSos(app);

  expect(app.server.alerts).toHaveLength(1);
  expect(app.services.telephony.composedMessages).toEqual([]);
});

it.each([
  ['a login page with status 200', 200, '<html>Sign in to Wi-Fi</html>'],
  ['a proxy error', 502, 'Bad Gateway'],
])('does not take %s as a confirmation', async (_description, status, body) => {
  const app = await startApplication();
  app.api.onPost('/alerts').reply(status, body);

  await sendSos(app);

  expect(getCurrentPhase(app)).toBe('offline_sms');
});

it('does not take JSON from a Wi-Fi login service as a confirmation', async () => {
  const app = await startApplication();
  app.server.network = 'captivePortal';

  await sendSos(app);

  expect(getCurrentPhase(app)).toBe('offline_sms');
});

it('keeps the message of a refusal', async () => {
  const app = await startApplication();
  app.api.onPost('/alerts').reply(429, { code: 'rate_limited', message: 'Too many alerts.' });

  await sendSos(app);

  expect(selectCurrentAlert(app.store.getState())?.refusal?.message).toBe('Too many alerts.');
});

it.each([
  [429, { code: 'rate_limited', message: 'Too many alerts.' }, 2],
  [403, '<html>Blocked by this network</html>', 2],
  [409, { code: 'no_contacts', message: 'Add a contact first' }, 1],
])('after status %i with %j, has made %i attempts in 5 s', async (status, body, attemptCount) => {
  const app = await startApplication();
  app.api.onPost('/alerts').reply(status, body);

  await sendSos(app);

  expect(listPostedAlerts(app)).toHaveLength(attemptCount);
});

it('posts again as soon as the connection returns', async () => {
  const app = await startOffline();
  app.services.network.setConnected(false);
  await sendSos(app);

  app.server.network = 'online';
  app.services.network.setConnected(true);
  await advanceTime();

  expect(getCurrentPhase(app)).toBe('active');
});

it('posts the alert with its age after a crash right at the trigger', async () => {
  const app = await startOffline();
  await advanceTime(1_000);
  await triggerSos(app);

  app.server.network = 'online';
  const restartedApp = await crashAndRestartApplication(app, 600_000);

  expect(listPostedAlerts(restartedApp)).toMatchObject([{ ageMs: 600_000 }]);
});

it('makes one alert when a response is lost and the request is repeated', async () => {
  const app = await startApplication();
  app.server.network = 'losingResponses';
  await triggerSos(app);

  app.server.network = 'online';
  await advanceTime(5_000);

  expect(listPostedAlerts(app)).toHaveLength(2);
  expect(app.server.alerts).toHaveLength(1);
});
