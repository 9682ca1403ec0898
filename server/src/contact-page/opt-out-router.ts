import { Router, type Response } from 'express';
import { findEmailOptOut, setEmailOptOut, type EmailOptOut } from '../contacts/opt-outs.js';
import type { Context } from '../context.js';
import { createNotFoundError } from '../http/api-error.js';
import { sendPage } from '../http/page.js';
import { parseLinkToken } from './link-token.js';

function sendOptOutPage(
  response: Response,
  template: 'confirm' | 'stopped' | 'resumed',
  token: string,
  optOut: EmailOptOut | null,
): void {
  if (optOut === null) {
    throw createNotFoundError('link');
  }
  sendPage(response, `opt-out/${template}`, { ...optOut, token });
}

export function createOptOutRouter({ db }: Context): Router {
  const router = Router();

  router.get('/opt-out/:token{/undo}', async (request, response) => {
    const token = parseLinkToken(request.params.token);
    const optOut = await findEmailOptOut(db, token);
    sendOptOutPage(response, optOut?.isOptedOut ? 'stopped' : 'confirm', token, optOut);
  });

  // Mail providers post here too (RFC 8058), and their request must not be redirected.
  router.post('/opt-out/:token', async (request, response) => {
    const token = parseLinkToken(request.params.token);
    sendOptOutPage(response, 'stopped', token, await setEmailOptOut(db, token, true));
  });

  router.post('/opt-out/:token/undo', async (request, response) => {
    const token = parseLinkToken(request.params.token);
    sendOptOutPage(response, 'resumed', token, await setEmailOptOut(db, token, false));
  });

  return router;
}
