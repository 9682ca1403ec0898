import type { Selectable } from 'kysely';
import type { Database } from '../db/database.js';
import type { CheckIns, RoutineEmails } from '../db/schema.generated.js';
import type { CheckIn } from './schemas.js';

const LISTED_CHECK_IN_COUNT = 20;

export type CheckInRow = Selectable<CheckIns>;

interface CheckInEmail extends Pick<Selectable<RoutineEmails>, 'state' | 'sentAt'> {
  checkInId: string;
}

function listCheckInRows(db: Database, userId: string, count: number): Promise<CheckInRow[]> {
  return db
    .selectFrom('checkIns')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('checkedInAt', 'desc')
    .limit(count)
    .execute();
}

/** Returns the sent emails in the order of sending, then the others. */
function listCheckInEmails(db: Database, checkIns: CheckInRow[]): Promise<CheckInEmail[]> {
  const checkInIds = checkIns.map(checkIn => checkIn.id);
  return db
    .selectFrom('checkInEmails')
    .innerJoin('routineEmails', 'routineEmails.id', 'checkInEmails.routineEmailId')
    .select(['checkInId', 'state', 'sentAt'])
    .where(builder => builder('checkInId', '=', builder.fn.any(builder.val(checkInIds))))
    .orderBy('sentAt')
    .execute();
}

function serializeCheckIn(checkIn: CheckInRow, allEmails: CheckInEmail[]): CheckIn {
  const emails = allEmails.filter(email => email.checkInId === checkIn.id);
  const sentEmail = emails.find(email => email.state === 'sent');
  const queuedEmail = emails.find(email => email.state === 'queued');
  return {
    id: checkIn.id,
    state: (sentEmail ?? queuedEmail)?.state ?? 'failed',
    location: checkIn.location,
    checkedInAt: checkIn.checkedInAt.toISOString(),
    sentAt: sentEmail?.sentAt?.toISOString() ?? null,
  };
}

/** Returns `checkIn` with the state that its emails give it. */
export async function loadCheckInResponse(db: Database, checkIn: CheckInRow): Promise<CheckIn> {
  return serializeCheckIn(checkIn, await listCheckInEmails(db, [checkIn]));
}

export async function listCheckIns(db: Database, userId: string): Promise<CheckIn[]> {
  const checkIns = await listCheckInRows(db, userId, LISTED_CHECK_IN_COUNT);
  const emails = await listCheckInEmails(db, checkIns);
  return checkIns.map(checkIn => serializeCheckIn(checkIn, emails));
}

/** Returns the check-in that was made last, which need not be the one that arrived last. */
export async function findLastCheckIn(
  db: Database,
  userId: string,
): Promise<CheckInRow | undefined> {
  const [checkIn] = await listCheckInRows(db, userId, 1);
  return checkIn;
}
