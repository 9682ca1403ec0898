import { z } from 'zod';
import { createDatabase } from '../db/database.js';
import { grantPlan } from '../entitlements/grant-plan.js';
import { planSchema } from '../entitlements/schemas.js';
import { emailSchema } from '../http/identity-schemas.js';
import { StartupError } from '../startup-error.js';
import { findUserByEmail } from '../users/get-user.js';
import { runCommand } from './run-command.js';

const USAGE = `Usage: npm run grant-plan -- <email> <${planSchema.options.join('|')}>`;

const argumentsSchema = z.tuple([emailSchema, z.string().toLowerCase().pipe(planSchema)]);

await runCommand(async pool => {
  const parsedArguments = argumentsSchema.safeParse(process.argv.slice(2));
  if (!parsedArguments.success) {
    throw new StartupError(USAGE);
  }
  const [email, plan] = parsedArguments.data;
  const db = createDatabase(pool);
  const user = await findUserByEmail(db, email);
  if (user === undefined) {
    throw new StartupError(`No account has the email address ${email}.`);
  }
  const { expiresAt } = await grantPlan(db, user.id, plan);
  return expiresAt === null
    ? `${email} is on the ${plan} plan.`
    : `${email} is on the ${plan} plan until ${expiresAt.toISOString()}.`;
});
