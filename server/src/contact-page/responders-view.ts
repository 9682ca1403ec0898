import { formatEventTime } from '../alerts/messages/wording.js';
import type { Database } from '../db/database.js';
import type { AlertLink } from './alert-link.js';

/** More rows would push the advice and the emergency number far down the page. */
const MAX_ROW_COUNT = 3;

/** The first letter or digit of each word. */
const INITIAL_PATTERN = /(?<=^|\s)[\p{L}\p{N}]/gu;

interface ResponderRow {
  name: string;
  initials: string;
  time: string;
  isReader: boolean;
}

export interface RespondersView {
  isReaderResponding: boolean;
  rows: ResponderRow[];
  /** The names of the responders who have no row. */
  overflowNames: string[];
}

function formatInitials(name: string): string {
  return (name.match(INITIAL_PATTERN) ?? []).slice(0, 2).join('').toUpperCase();
}

/** Lists the reader first, then the other responders in the order in which they responded. */
export async function loadRespondersView(db: Database, link: AlertLink): Promise<RespondersView> {
  const responders = await db
    .selectFrom('recipients')
    .select(['id', 'name', 'respondedAt'])
    .where('alertId', '=', link.alert.id)
    .where('respondedAt', 'is not', null)
    .$narrowType<{ respondedAt: Date }>()
    .orderBy(builder => builder('id', '=', link.recipientId), 'desc')
    .orderBy('respondedAt')
    .orderBy('sortOrder')
    .execute();
  return {
    isReaderResponding: responders.some(({ id }) => id === link.recipientId),
    rows: responders.slice(0, MAX_ROW_COUNT).map(({ id, name, respondedAt }) => ({
      name,
      initials: formatInitials(name),
      time: formatEventTime(respondedAt, link),
      isReader: id === link.recipientId,
    })),
    overflowNames: responders.slice(MAX_ROW_COUNT).map(({ name }) => name),
  };
}
