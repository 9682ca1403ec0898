import type { RequestHandler } from 'express';

/**
 * The app accepts a response only if it has this header, so that JSON from a Wi-Fi login page or
 * a proxy neither confirms nor refuses a request.
 */
export const setApiVersionHeader: RequestHandler = (_request, response, next) => {
  response.set('Holdfast-Api-Version', '1');
  next();
};
