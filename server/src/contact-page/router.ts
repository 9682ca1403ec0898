import { Router } from 'express';
import type { Context } from '../context.js';
import { createNotFoundError } from '../http/api-error.js';
import { handlePageError, sendPage, servePageAssets } from '../http/page.js';
import { createAlertPageRouter } from './alert-router.js';
import { createOptOutRouter } from './opt-out-router.js';

const PAGE_PATH_PREFIXES = ['/a', '/opt-out'];

export function createContactPageRouter(context: Context): Router {
  const router = Router();
  router.use('/assets', servePageAssets);
  // A contact who doubts a link opens its host to see who sent it.
  router.get('/', (_request, response) => sendPage(response, 'about'));
  router.use(createAlertPageRouter(context), createOptOutRouter(context));
  router.use(PAGE_PATH_PREFIXES, () => {
    throw createNotFoundError('link');
  });
  router.use(PAGE_PATH_PREFIXES, handlePageError);
  return router;
}
