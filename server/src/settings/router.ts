import { Router } from 'express';
import type { Context } from '../context.js';

export function createSettingsRouter(_context: Context): Router {
  return Router();
}
