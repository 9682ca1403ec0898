import { expect, it } from 'vitest';
import { LOCATION } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import { createUserWithContacts, getPage, sendLinkedAlert } from '../support/pages.js';

/** Returns the path of Sam's page. The second fix is `LOCATION` with `overrides` applied. */
async function sendAlertWithSecondFix(overrides: object = {}) {
  const user = await createUserWithContacts();
  const alert = await sendLinkedAlert(user);
  await user.api.post(`/alerts/${alert.id}/location`, { location: { ...LOCATION, ...overrides } });
  return alert.samPath;
}

it('shows the latest fix', async () => {
  const path = await sendAlertWithSecondFix({ lat: 51.50196 });

  expect((await getPage(path)).text).toContain('51.50196, -0.12460');
});

it('shows the movement since the first fix', async () => {
  const path = await sendAlertWithSecondFix({ lat: 51.50196 });

  expect((await getPage(path)).text).toContain('Moved 140 m north since the alert');
});

it('shows the battery level', async () => {
  const path = await sendAlertWithSecondFix({ batteryPercent: 34 });

  expect((await getPage(path)).text).toContain('<dd>34%</dd>');
});

it.each([
  [4999, 'Just now'],
  [6000, '6 seconds ago'],
])('shows the age of a fix that is %d ms old as "%s"', async (ageMs, expected) => {
  const path = await sendAlertWithSecondFix();

  await advanceClock(ageMs);

  expect((await getPage(path)).text).toContain(`<dd>${expected}</dd>`);
});

it('does not call a single fix live', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts());

  const { text } = await getPage(alert.samPath);

  expect(text).toContain('Last known location');
  expect(text).not.toContain('>Live<');
});

it('calls the location live after a second fix', async () => {
  const path = await sendAlertWithSecondFix();

  expect((await getPage(path)).text).toContain('>Live<');
});

it('calls the location approximate when the phone has been silent for over a minute', async () => {
  const path = await sendAlertWithSecondFix();

  await advanceClock(61_000);

  const { text } = await getPage(path);
  expect(text).toContain('>approximate<');
  expect(text).not.toContain('>Live<');
});

it('says "location unavailable" without a fix', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts(), { location: null });

  expect((await getPage(alert.samPath)).text).toContain('location unavailable');
});
