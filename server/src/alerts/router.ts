import { Router } from 'express';
import type { Context } from '../context.js';

export function createAlertRouter(_context: Context): Router {
  return Router();
}
