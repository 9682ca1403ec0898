import { spawnSync } from 'node:child_process';
import { expect, it, vi } from 'vitest';
import { grantPlan } from '../../src/entitlements/grant-plan.js';
import { context, db } from '../support/server.js';
import { createUser } from '../support/users.js';

function runGrantPlan(...commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'src/cli/grant-plan.ts', ...commandArguments],
    {
      cwd: new URL('../..', import.meta.url),
      env: { ...process.env, DATABASE_URL: context.pool.options.connectionString },
      encoding: 'utf8',
    },
  );
}

it('grants a plan', async () => {
  // The command runs in another process, on the real clock.
  vi.useRealTimers();
  const user = await createUser({ email: 'maya@example.com' });

  const { stdout } = runGrantPlan('Maya@example.com', 'annual');

  expect(stdout).toMatch(/^maya@example\.com is on the annual plan until \d{4}-/);
  expect(await user.api.get('/entitlement')).toMatchObject({
    body: { plan: 'annual', source: 'operator' },
  });
});

it('revokes a plan with `free`', async () => {
  const user = await createUser({ plan: 'annual' });

  await grantPlan(db, user.id, 'free');

  expect(await user.api.get('/entitlement')).toMatchObject({ body: { plan: 'free' } });
});

it('fails for an unknown account', () => {
  expect(runGrantPlan('nobody@example.com', 'pass')).toMatchObject({
    status: 1,
    stderr: 'No account has the email address nobody@example.com.\n',
  });
});

it('prints its usage for an unknown plan', () => {
  expect(runGrantPlan('maya@example.com', 'gold')).toMatchObject({
    status: 1,
    stderr: 'Usage: npm run grant-plan -- <email> <free|monthly|annual|pass>\n',
  });
});
