import { millisecondsInMinute } from 'date-fns/constants';
import { hasActiveRealAlert } from '../alerts/active-alerts.js';
import type { Database } from '../db/database.js';
import { createCallbackFacts, createLocationFact } from '../messaging/email-facts.js';
import type { EmailContent } from '../messaging/email.js';
import {
  formatDateTime,
  formatDuration,
  formatOptOutUrl,
  formatShortName,
  formatUserName,
} from '../messaging/format.js';
import { enqueueRoutineEmail } from '../messaging/routine-email.js';
import { getUser, type UserRow } from '../users/get-user.js';
import type { CheckInRecipient } from './check-in-recipients.js';
import type { CheckInRow } from './list-check-ins.js';

const MIN_REPORTED_DELAY_MS = 2 * millisecondsInMinute;

type Headline = Pick<EmailContent, 'subject' | 'tone' | 'heading' | 'summary'>;

/** A check-in can be forced or outdated, so during an alert it must not read as an all-clear. */
function composeHeadline(user: UserRow, isAlertActive: boolean): Headline {
  const name = formatUserName(user);
  if (isAlertActive) {
    return {
      subject: `${name} checked in, but their alert is still active`,
      tone: 'warning',
      heading: `${name}’s alert is still active`,
      summary:
        'A check-in came from their phone, but it doesn’t end the alert. Keep following the advice in the alert.',
    };
  }
  return {
    subject: `${name}: I'm OK`,
    tone: 'success',
    heading: `${name} checked in`,
    summary: `${formatShortName(user)} says “I'm OK”. You don’t need to do anything.`,
  };
}

function composeCheckInEmail(
  user: UserRow,
  checkIn: CheckInRow,
  isAlertActive: boolean,
): EmailContent {
  const { checkedInAt, createdAt, location } = checkIn;
  const delayMs = createdAt.getTime() - checkedInAt.getTime();
  return {
    ...composeHeadline(user, isAlertActive),
    label: 'Check-in',
    facts: [
      {
        label: 'When',
        value: formatDateTime(checkedInAt, user.timeZone),
        detail:
          delayMs < MIN_REPORTED_DELAY_MS
            ? undefined
            : `reached us ${formatDuration(delayMs)} later`,
      },
      createLocationFact(location, createdAt),
      // After a duress alert, calling the user may be unsafe.
      ...(isAlertActive ? [] : createCallbackFacts(user)),
    ],
    footnote: `${formatUserName(user)} chose you to get their check-ins from Holdfast, a personal safety app.`,
  };
}

export async function enqueueCheckInEmails(
  transaction: Database,
  checkIn: CheckInRow,
  recipients: CheckInRecipient[],
  publicUrl: string,
): Promise<void> {
  const { id: checkInId, userId } = checkIn;
  const user = await getUser(transaction, userId);
  const content = composeCheckInEmail(user, checkIn, await hasActiveRealAlert(transaction, userId));
  for (const { email, optOutToken } of recipients) {
    const routineEmailId = await enqueueRoutineEmail(transaction, {
      userId,
      to: email,
      content: { ...content, optOutUrl: formatOptOutUrl(publicUrl, optOutToken) },
    });
    await transaction.insertInto('checkInEmails').values({ checkInId, routineEmailId }).execute();
  }
}
