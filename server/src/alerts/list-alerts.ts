import { z } from 'zod';
import type { Database } from '../db/database.js';
import { createFieldError } from '../http/api-error.js';
import { idSchema } from '../http/field-schemas.js';
import type { AlertPage } from './response-schemas.js';
import type { AlertRow } from './rows.js';
import type { AlertQuery } from './schemas.js';
import { serializeAlerts } from './serialize-alerts.js';

const PAGE_SIZE = 20;

const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), idSchema]);

/** The cursor holds the sort key itself, so it stays valid when its alert is deleted. */
function formatCursor({ createdAt, id }: AlertRow): string {
  return `${createdAt.getTime()}_${id}`;
}

function parseCursor(cursor: string): { createdAt: Date; id: string } {
  const { data: parts } = cursorPartsSchema.safeParse(cursor.split('_'));
  if (parts === undefined) {
    throw createFieldError('cursor', 'We couldn’t load more alerts. Refresh the list.');
  }
  const [createdAtMs, id] = parts;
  return { createdAt: new Date(Number(createdAtMs)), id };
}

export async function listAlerts(
  db: Database,
  userId: string,
  { cursor, filter }: AlertQuery,
): Promise<AlertPage> {
  let query = db
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', userId)
    .where(filter === 'active' ? 'resolvedAt' : 'deletedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (cursor !== undefined) {
    const { createdAt, id } = parseCursor(cursor);
    query = query.where(builder =>
      builder(builder.refTuple('createdAt', 'id'), '<', builder.tuple(createdAt, id)),
    );
  }
  const rows = await query.execute();
  const page = rows.slice(0, PAGE_SIZE);
  const lastAlert = page.at(-1);
  return {
    alerts: await serializeAlerts(db, page),
    nextCursor: rows.length > PAGE_SIZE && lastAlert !== undefined ? formatCursor(lastAlert) : null,
  };
}
