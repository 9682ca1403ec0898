import { Router } from 'express';
import type { Context } from '../context.js';

export function createUserRouter(_context: Context): Router {
  return Router();
}
