import express, { type Express } from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './account/router.js';
import { createAlertRouter } from './alerts/router.js';
import { createAuthRouter } from './auth/router.js';
import { createCheckInRouter } from './check-ins/router.js';
import { applyTimeZoneChange } from './check-ins/update-schedule.js';
import { createContactPageRouter } from './contact-page/router.js';
import { createContactRouter } from './contacts/router.js';
import type { Context } from './context.js';
import type { PurchaseVerifier } from './entitlements/purchase-verifier.js';
import { createEntitlementRouter } from './entitlements/router.js';
import { createNotFoundError } from './http/api-error.js';
import { setApiVersionHeader } from './http/api-version.js';
import { handleError } from './http/error-handler.js';
import { createHealthRouter } from './http/health.js';
import { setPrivacyHeaders } from './http/privacy-headers.js';
import { createRequestLogger } from './http/request-logger.js';
import { createKannelCallbackRouter } from './kannel-callbacks/router.js';
import { createPhotoRouter } from './photos/router.js';
import { createSettingsRouter } from './settings/router.js';
import { createTimerRouter } from './timers/router.js';
import { createTriggerDeviceRouter } from './trigger-devices/router.js';
import { createUserRouter } from './users/router.js';

interface AppDependencies {
  context: Context;
  /** Null refuses every purchase. */
  purchaseVerifier: PurchaseVerifier | null;
  isQueueStalled: () => boolean;
  /** The proxies whose `X-Forwarded-For` header gives the client's address. */
  trustedProxies?: string[];
  /** Without it, Kannel's callback routes do not exist. */
  kannelCallbackSecret?: string;
}

export function createApp(dependencies: AppDependencies): Express {
  const {
    context,
    purchaseVerifier,
    isQueueStalled,
    kannelCallbackSecret,
    trustedProxies = ['loopback'],
  } = dependencies;
  const app = express();
  app.set('trust proxy', trustedProxies);
  app.use(
    createRequestLogger(context.logger),
    helmet(),
    setPrivacyHeaders,
    setApiVersionHeader,
    express.json({ limit: '32kb' }),
  );
  app.use(
    createAlertRouter(context),
    createTimerRouter(context),
    createCheckInRouter(context),
    createAuthRouter(context),
    createUserRouter(context, applyTimeZoneChange),
    createAccountRouter(context),
    createContactRouter(context),
    createSettingsRouter(context),
    createPhotoRouter(context),
    createTriggerDeviceRouter(context),
    createEntitlementRouter(context, purchaseVerifier),
    createContactPageRouter(context),
    createHealthRouter(context, isQueueStalled),
  );
  if (kannelCallbackSecret !== undefined) {
    app.use(createKannelCallbackRouter(context, kannelCallbackSecret));
  }
  app.use(() => {
    throw createNotFoundError('page');
  });
  app.use(handleError);
  return app;
}
