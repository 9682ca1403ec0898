import { Router } from 'express';
import type { Context } from '../context.js';
import type { PurchaseVerifier } from './purchase-verifier.js';

export function createEntitlementRouter(
  _context: Context,
  _verifier: PurchaseVerifier | null,
): Router {
  return Router();
}
