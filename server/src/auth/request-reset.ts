import { randomInt, randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInHour } from 'date-fns/constants';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';
import { consumeRateLimit, type RateLimit } from '../http/rate-limits.js';
import type { EmailContent } from '../messaging/email.js';
import { enqueueRoutineEmail } from '../messaging/routine-email.js';
import { enqueueJobs } from '../queue/jobs.js';
import { findUser, findUserByEmail } from '../users/get-user.js';
import { getAccountSubject } from './limit-subjects.js';
import { hashPassword } from './passwords.js';

export const ISSUE_RESET_CODE_TASK = 'issue_reset_code';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MIN = 15;

const RESET_REQUEST_LIMIT: RateLimit = {
  name: 'reset-request',
  maxCount: 5,
  durationSec: secondsInHour,
  message: 'You’ve asked for too many codes.',
};

/** An unknown address gets a job too, which finds no user, so both requests take equally long. */
export async function requestReset({ db, pool }: Context, email: string): Promise<void> {
  const user = await findUserByEmail(db, email);
  await consumeRateLimit(pool, RESET_REQUEST_LIMIT, getAccountSubject(email, user));
  const userId = user?.id ?? randomUUID();
  await enqueueJobs(db, [{ task: ISSUE_RESET_CODE_TASK, rowId: userId, userId }]);
}

/** The subject and the summary omit the code, because a locked phone shows them. */
function composeResetEmail(code: string): EmailContent {
  return {
    subject: 'Your Holdfast reset code',
    tone: 'info',
    label: 'Account',
    heading: 'Reset your password',
    summary: `Enter this code in the app. It works once, for the next ${CODE_LIFETIME_MIN} minutes.`,
    code,
    footnote:
      'If you didn’t ask for a code, you can ignore this email. Your password hasn’t changed.',
  };
}

/** Emails the user a new code, which replaces any earlier one. */
export async function issueResetCode(db: Database, userId: string): Promise<void> {
  const user = await findUser(db, userId);
  if (user === undefined) {
    return;
  }
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const codeHash = await hashPassword(code);
  const expiresAt = addMinutes(new Date(), CODE_LIFETIME_MIN);
  await db.transaction().execute(async transaction => {
    await transaction
      .insertInto('passwordResets')
      .values({ userId, codeHash, expiresAt })
      .onConflict(conflict => conflict.column('userId').doUpdateSet({ codeHash, expiresAt }))
      .execute();
    const content = composeResetEmail(code);
    await enqueueRoutineEmail(transaction, { userId, to: user.email, content, expiresAt });
  });
}
