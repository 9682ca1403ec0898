import { signOut, startSession } from '../../../src/store/session/sessionThunks';
import { setEarphoneTrigger } from '../../../src/store/triggers/triggersThunks';
import { listPostedAlerts, startThunk } from '../../support/alerts';
import { createUser } from '../../support/fixtures';
import { restartApplication, startApplication } from '../../support/startApplication';
import { pressVolumeUp, setForeground, triplePressVolumeUp } from '../../support/triggers';

async function startWithEarphoneOn() {
  const app = await startApplication();
  await startThunk(app, setEarphoneTrigger(true));
  return app;
}

it('does not listen until the user opts in', async () => {
  const { services } = await startApplication();

  expect(services.volume.isListening()).toBe(false);
});

it('raises an alert with the reason earphone for a triple press', async () => {
  const app = await startWithEarphoneOn();

  await triplePressVolumeUp(app);

  expect(listPostedAlerts(app)).toMatchObject([{ reason: 'earphone' }]);
});

it('confirms by vibration only', async () => {
  const app = await startWithEarphoneOn();

  await triplePressVolumeUp(app);

  expect(app.services.haptics.playedPatterns).toEqual(['alertTriggered']);
  expect(app.services.notifications.listDisplayed()).toEqual([]);
});

it.each([
  ['three volume changes over 6 s', [3_000, 3_000, 3_000]],
  ['a key that is held down', [500, 50, 50, 50, 50, 3_000]],
])('raises no alert for %s', async (_description, pausesMs) => {
  const app = await startWithEarphoneOn();

  await pressVolumeUp(app, pausesMs);

  expect(listPostedAlerts(app)).toEqual([]);
});

it('detects a triple press a second after a volume adjustment', async () => {
  const app = await startWithEarphoneOn();
  await pressVolumeUp(app, [300, 1_000]);

  await triplePressVolumeUp(app);

  expect(listPostedAlerts(app)).toHaveLength(1);
});

it('raises the alert when the phone is locked straight after the third press', async () => {
  const app = await startWithEarphoneOn();
  await pressVolumeUp(app, [300, 300, 100]);

  await setForeground(app, false);

  expect(listPostedAlerts(app)).toHaveLength(1);
});

it('does not listen in the background', async () => {
  const app = await startWithEarphoneOn();

  await setForeground(app, false);

  expect(app.services.volume.isListening()).toBe(false);
});

it('stays on after a restart', async () => {
  const { services } = await restartApplication(await startWithEarphoneOn());

  expect(services.volume.isListening()).toBe(true);
});

it('does not listen while signed out', async () => {
  const app = await startWithEarphoneOn();

  await startThunk(app, signOut());

  expect(app.services.volume.isListening()).toBe(false);
});

it('listens again after a sign-out and a sign-in', async () => {
  const app = await startWithEarphoneOn();
  await startThunk(app, signOut());

  await startThunk(app, startSession({ token: 'token-2', user: createUser() }));

  expect(app.services.volume.isListening()).toBe(true);
});
