import { expect, it } from 'vitest';
import { resolveAlertByContact } from '../../src/alerts/contact-responses.js';
import type { Alert } from '../../src/alerts/response-schemas.js';
import { endAlert, getAlert, sendAlert, triggerAlert } from '../support/alerts.js';
import { advanceClock, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { db, smtp } from '../support/server.js';
import {
  ANA,
  createUserWithContacts,
  getRecipientId,
  SAFE_SUBJECT,
  SAM,
  SOS_SUBJECT,
  startAlert,
  takeSubjects,
} from './fixtures.js';

const NOTICE_SUBJECT = 'Maya Lindqvist: Sam Okafor ended the alert';

async function resolveAsSam(alert: Alert) {
  await resolveAlertByContact(db, getRecipientId(alert, SAM.name));
  await runDueJobs();
}

it('shows the user who ended the alert', async () => {
  const user = await createUserWithContacts();
  const alert = await startAlert(user);

  await resolveAsSam(alert);

  expect(await getAlert(user, alert.id)).toMatchObject({
    state: 'resolved',
    resolution: 'contact',
    resolvedByName: 'Sam Okafor',
  });
});

it('tells the other contacts who said so', async () => {
  const alert = await startAlert(await createUserWithContacts({ contacts: [SAM, ANA] }));

  await resolveAsSam(alert);

  expect(smtp.takeEmails()).toMatchObject([{ to: ANA.email, subject: NOTICE_SUBJECT }]);
});

it('lets the user send again at once', async () => {
  const user = await createUserWithContacts();
  await resolveAsSam(await startAlert(user));

  await sendAlert(user);

  expect(takeSubjects()).toEqual([SOS_SUBJECT]);
});

it('sends everyone the all-clear when the user confirms', async () => {
  const user = await createUserWithContacts({ contacts: [SAM, ANA] });
  const alert = await startAlert(user);
  await resolveAsSam(alert);

  const confirmed = await endAlert(user, alert.id, 'safe');

  expect(confirmed).toMatchObject({ resolution: 'safe', resolvedByName: null });
  expect(takeSubjects()).toEqual([NOTICE_SUBJECT, SAFE_SUBJECT, SAFE_SUBJECT]);
});

it('drops an unsent notice when the user confirms', async () => {
  const user = await createUserWithContacts({ contacts: [SAM, ANA] });
  const alert = await startAlert(user);
  smtp.rejectRecipient(ANA.email, 451);
  await resolveAsSam(alert);
  smtp.acceptAllRecipients();

  await endAlert(user, alert.id, 'safe');
  await advanceClock(MINUTE_MS);

  expect(takeSubjects()).toEqual([SAFE_SUBJECT, SAFE_SUBJECT]);
});

it('does not repeat the notice when a later alert is cancelled', async () => {
  const user = await createUserWithContacts({ contacts: [SAM, ANA] });
  await resolveAsSam(await startAlert(user));

  await endAlert(user, (await triggerAlert(user)).id, 'cancel');

  expect(takeSubjects()).toEqual([NOTICE_SUBJECT]);
});

it('sends no notice while another real alert is active', async () => {
  const user = await createUserWithContacts({ contacts: [SAM, ANA] });
  const alert = await startAlert(user);
  await startAlert(user, { reason: 'duress' });

  await resolveAsSam(alert);

  expect(takeSubjects()).toEqual([]);
});

it('does not release an earlier all-clear as if the user had confirmed', async () => {
  const user = await createUserWithContacts({ contacts: [SAM, ANA] });
  const first = await startAlert(user, { reason: 'timer' });
  const second = await startAlert(user);
  await endAlert(user, first.id, 'stop');

  await resolveAsSam(second);

  expect(takeSubjects()).toEqual([NOTICE_SUBJECT]);
});

it('cannot end a duress alert', async () => {
  const user = await createUserWithContacts();
  const alert = await startAlert(user, { reason: 'duress' });

  await resolveAsSam(alert);

  expect(await getAlert(user, alert.id)).toMatchObject({ state: 'sent' });
});

it('does not replace the user’s own ending', async () => {
  const user = await createUserWithContacts();
  const alert = await startAlert(user);
  await endAlert(user, alert.id, 'safe');
  smtp.takeEmails();

  await resolveAsSam(alert);

  expect(await getAlert(user, alert.id)).toMatchObject({ resolution: 'safe' });
});
