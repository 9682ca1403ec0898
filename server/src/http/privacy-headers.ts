import type { RequestHandler } from 'express';

/**
 * The URL of a page holds a token, which must reach no other site or search engine. Without
 * `no-store`, a phone's HTTP cache can keep API responses on disk after a sign-out.
 */
export const setPrivacyHeaders: RequestHandler = (_request, response, next) => {
  response.set({
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex, nofollow',
  });
  next();
};
