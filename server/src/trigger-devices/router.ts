import { Router } from 'express';
import type { Context } from '../context.js';

export function createTriggerDeviceRouter(_context: Context): Router {
  return Router();
}
