import { Router } from 'express';
import type { Context } from '../context.js';

export function createContactPageRouter(_context: Context): Router {
  return Router();
}
