import { millisecondsInDay } from 'date-fns/constants';
import type { Database } from '../db/database.js';
import type { EmailContent } from '../messaging/email.js';
import { formatCalendarDate, formatDateTime } from '../messaging/format.js';
import { enqueueRoutineEmail } from '../messaging/routine-email.js';
import { enqueueJobs } from '../queue/jobs.js';
import { getUser } from '../users/get-user.js';
import { runWithUserLock } from '../users/lock-user.js';

export const SEND_PASS_REMINDER_TASK = 'send_pass_reminder';

const REMINDER_LEAD_TIME_MS = 3 * millisecondsInDay;

export function schedulePassReminder(
  transaction: Database,
  userId: string,
  expiresAt: Date,
): Promise<void> {
  // A restored pass can be nearly over, and a job in the past would count as a stalled queue.
  const runAt = new Date(Math.max(expiresAt.getTime() - REMINDER_LEAD_TIME_MS, Date.now()));
  return enqueueJobs(transaction, [
    { task: SEND_PASS_REMINDER_TASK, rowId: userId, userId, runAt },
  ]);
}

function composeReminderEmail(expiresAt: Date, timeZone: string): EmailContent {
  return {
    subject: `Your Holdfast pass ends on ${formatCalendarDate(expiresAt, timeZone)}`,
    tone: 'warning',
    label: 'Your plan',
    heading: 'Your one-month pass ends soon',
    summary: `It ends at ${formatDateTime(expiresAt, timeZone)} and doesn’t renew.`,
    notice: {
      title: 'After that, alerts go by email only',
      text: 'Your contacts won’t get texts or calls, so anyone without an email address won’t be alerted.',
    },
    paragraphs: [
      'To keep texts and calls, open Holdfast and choose a plan in Settings. To stay on the free plan, check that each contact has an email address.',
    ],
    footnote: 'We send this reminder once for each pass.',
  };
}

/** Does nothing if the pass has been replaced, has ended or has had its reminder. */
export function sendPassReminder(db: Database, userId: string): Promise<void> {
  return runWithUserLock(db, userId, async transaction => {
    const pass = await transaction
      .updateTable('entitlements')
      .set({ isReminderSent: true })
      .where('userId', '=', userId)
      .where('plan', '=', 'pass')
      .where('isReminderSent', '=', false)
      .where('expiresAt', '>', new Date())
      .where('expiresAt', '<=', new Date(Date.now() + REMINDER_LEAD_TIME_MS))
      .returning('expiresAt')
      .$narrowType<{ expiresAt: Date }>()
      .executeTakeFirst();
    if (pass === undefined) {
      return;
    }
    const { email, timeZone } = await getUser(transaction, userId);
    const content = composeReminderEmail(pass.expiresAt, timeZone);
    await enqueueRoutineEmail(transaction, {
      userId,
      to: email,
      content,
      expiresAt: pass.expiresAt,
    });
  });
}
