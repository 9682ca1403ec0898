import { Router } from 'express';
import type { Context } from '../context.js';

export function createTimerRouter(_context: Context): Router {
  return Router();
}
