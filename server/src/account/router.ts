import { Router } from 'express';
import type { Context } from '../context.js';

export function createAccountRouter(_context: Context): Router {
  return Router();
}
