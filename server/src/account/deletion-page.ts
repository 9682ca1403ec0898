import { Router } from 'express';
import { z } from 'zod';
import { signInInputSchema } from '../auth/schemas.js';
import { authenticateUser } from '../auth/sign-in.js';
import type { Context } from '../context.js';
import { convertToApiError, setErrorStatus } from '../http/error-handler.js';
import { handlePageError, parseForm, sendPage } from '../http/page.js';
import { deleteAccount } from './delete-account.js';

const typedFormSchema = z.object({ email: z.string() }).catch({ email: '' });

/** The form needs no CSRF token, because it carries the password and the server sets no cookie. */
export function createDeletionPageRouter(context: Context): Router {
  const router = Router();

  router.get('/', (_request, response) => {
    sendPage(response, 'account/delete-form', { email: '' });
  });

  router.post('/', parseForm, async (request, response) => {
    try {
      const user = await authenticateUser(
        context,
        signInInputSchema.parse(request.body),
        request.ip,
      );
      const state = await deleteAccount(context.db, user.id);
      sendPage(response, state === 'deleted' ? 'account/deleted' : 'account/deletion-pending');
    } catch (error) {
      const apiError = convertToApiError(error);
      if (apiError.status === 500) {
        throw error;
      }
      setErrorStatus(response, apiError);
      sendPage(response, 'account/delete-form', {
        ...typedFormSchema.parse(request.body),
        error: apiError,
      });
    }
  });

  return router.use(handlePageError);
}
