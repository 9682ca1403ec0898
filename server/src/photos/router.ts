import { Router } from 'express';
import type { Context } from '../context.js';

export function createPhotoRouter(_context: Context): Router {
  return Router();
}
