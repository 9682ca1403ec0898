import { Router } from 'express';
import type { Context } from '../context.js';

export function createContactRouter(_context: Context): Router {
  return Router();
}
