import { Router } from 'express';
import type { Context } from '../context.js';

export function createAuthRouter(_context: Context): Router {
  return Router();
}
