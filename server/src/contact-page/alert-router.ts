import { Router } from 'express';
import { recordResponse, resolveAlertByContact } from '../alerts/contact-responses.js';
import { formatContactPagePath } from '../alerts/messages/links.js';
import type { Context } from '../context.js';
import { createNotFoundError } from '../http/api-error.js';
import { sendPage } from '../http/page.js';
import { getPhotoJpeg } from '../photos/stored-photos.js';
import { canResolveAlert, canSeeDetails, getAlertLink } from './alert-link.js';
import { createBaseView, createEndedView, loadDetailsView } from './alert-view.js';
import { findPhotoCaption } from './photo-caption.js';

/** Mail scanners and link previews fetch every link, so only a POST changes anything. */
export function createAlertPageRouter({ db }: Context): Router {
  const router = Router();

  router.get('/a/:token', async (request, response) => {
    const link = await getAlertLink(db, request.params.token);
    if (canSeeDetails(link)) {
      sendPage(response, 'alert/details', await loadDetailsView(db, link));
    } else {
      sendPage(response, 'alert/ended', createEndedView(link));
    }
  });

  // "I'm responding". Each form posts to its own page, which is where the error page leads back.
  router.post('/a/:token', async (request, response) => {
    const link = await getAlertLink(db, request.params.token);
    await recordResponse(db, link.recipientId);
    response.redirect(303, `${formatContactPagePath(link.token)}#actions`);
  });

  router.get('/a/:token/resolve', async (request, response) => {
    const link = await getAlertLink(db, request.params.token);
    if (canResolveAlert(link)) {
      sendPage(response, 'alert/resolve', createBaseView(link));
    } else {
      response.redirect(303, formatContactPagePath(link.token));
    }
  });

  router.post('/a/:token/resolve', async (request, response) => {
    const link = await getAlertLink(db, request.params.token);
    await resolveAlertByContact(db, link.recipientId);
    response.redirect(303, formatContactPagePath(link.token));
  });

  router.get('/a/:token/photo', async (request, response) => {
    const link = await getAlertLink(db, request.params.token);
    const photoCaption = canSeeDetails(link) ? await findPhotoCaption(db, link) : null;
    if (photoCaption === null) {
      response.redirect(303, formatContactPagePath(link.token));
    } else {
      sendPage(response, 'alert/photo', { ...createBaseView(link), photoCaption });
    }
  });

  router.get('/a/:token/photo.jpg', async (request, response) => {
    const link = await getAlertLink(db, request.params.token);
    const { userId, photoId } = link.alert;
    if (photoId === null || !canSeeDetails(link)) {
      throw createNotFoundError('photo');
    }
    const jpeg = await getPhotoJpeg(db, userId, photoId);
    response.type('jpeg').send(jpeg);
  });

  return router;
}
