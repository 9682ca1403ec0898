import { Router } from 'express';
import type { Context } from '../context.js';

export function createCheckInRouter(_context: Context): Router {
  return Router();
}
