import { timingSafeEqual } from 'node:crypto';
import { Router, type Request } from 'express';
import { z } from 'zod';
import { applyTextReport } from '../alerts/text-reports.js';
import type { Context } from '../context.js';
import { ApiError } from '../http/api-error.js';
import { DELIVERY_REPORT_PATH, getReportedState } from '../messaging/kannel/delivery-reports.js';
import { applyReply } from './replies.js';

const secretSchema = z.object({ secret: z.string().catch('') });
const reportSchema = z.object({ messageId: z.uuid(), type: z.coerce.number().int().min(0) });
const replySchema = z.object({ from: z.string(), text: z.string() });

function requireSecret(request: Request, callbackSecret: string): void {
  const received = Buffer.from(secretSchema.parse(request.query).secret);
  const expected = Buffer.from(callbackSecret);
  if (received.length !== expected.length || !timingSafeEqual(received, expected)) {
    throw new ApiError(403, 'wrong_secret', 'secret does not match KANNEL_CALLBACK_SECRET');
  }
}

/** These GET routes change state, because Kannel sends delivery reports in no other way. */
export function createKannelCallbackRouter(context: Context, callbackSecret: string): Router {
  return Router()
    .get(DELIVERY_REPORT_PATH, async (request, response) => {
      requireSecret(request, callbackSecret);
      const { messageId, type } = reportSchema.parse(request.query);
      const state = getReportedState(type);
      if (state !== null) {
        await applyTextReport(context, messageId, state);
      }
      response.type('text').end();
    })
    .get('/kannel/replies', async (request, response) => {
      requireSecret(request, callbackSecret);
      const { from, text } = replySchema.parse(request.query);
      await applyReply(context.db, from, text);
      // Kannel would text any body back to the sender, and takes a 204 as a failure.
      response.type('text').end();
    });
}
