import { writeFile } from 'node:fs/promises';
import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { accountRoutes } from '../src/account/schemas.js';
import { alertRoutes } from '../src/alerts/schemas.js';
import { authRoutes } from '../src/auth/schemas.js';
import { checkInRoutes } from '../src/check-ins/schemas.js';
import { contactRoutes } from '../src/contacts/schemas.js';
import { entitlementRoutes } from '../src/entitlements/schemas.js';
import { healthRoutes } from '../src/http/health.js';
import { photoRoutes } from '../src/photos/schemas.js';
import { settingsRoutes } from '../src/settings/schemas.js';
import { timerRoutes } from '../src/timers/schemas.js';
import { triggerDeviceRoutes } from '../src/trigger-devices/schemas.js';
import { userRoutes } from '../src/users/schemas.js';

const routes = [
  authRoutes,
  userRoutes,
  accountRoutes,
  contactRoutes,
  settingsRoutes,
  alertRoutes,
  timerRoutes,
  checkInRoutes,
  photoRoutes,
  triggerDeviceRoutes,
  entitlementRoutes,
  healthRoutes,
].flat();

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
routes.forEach(route => registry.registerPath(route));

const specification = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Holdfast API', version: '1.1.0' },
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(specification, null, 2)}\n`,
);
