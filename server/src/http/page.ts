import path from 'node:path';
import { Eta } from 'eta';
import express, { type ErrorRequestHandler, type Response } from 'express';
import { convertToApiError } from './error-handler.js';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Unlike Helmet's default, it has no `upgrade-insecure-requests`, which breaks forms over HTTP. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "script-src 'self'",
  "img-src 'self'",
  "connect-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const ERROR_TEMPLATE_BY_STATUS: Record<number, string> = {
  404: 'unknown-link',
  410: 'expired-link',
};

const eta = new Eta({
  views: path.join(SERVER_DIRECTORY, 'templates'),
  cache: true,
  autoTrim: false,
  rmWhitespace: true,
});

/** The stylesheet blocks rendering, so it replaces `no-store` and is fetched once per visit. */
export const servePageAssets = express.static(path.join(SERVER_DIRECTORY, 'public'), {
  setHeaders: response => response.setHeader('Cache-Control', 'max-age=600'),
});

export const parseForm = express.urlencoded({ limit: '32kb' });

/** `template` is a path inside `templates/`, without the extension. */
export function sendPage(response: Response, template: string, data: object = {}): void {
  response
    .set('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .type('html')
    .send(eta.render(`/${template}`, data));
}

/** Answers with a page where the API's error handler would answer with JSON. */
export const handlePageError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const { status } = convertToApiError(error);
  if (status === 500) {
    request.log.error({ err: error }, 'Page request failed');
  }
  sendPage(response.status(status), ERROR_TEMPLATE_BY_STATUS[status] ?? 'error');
};
