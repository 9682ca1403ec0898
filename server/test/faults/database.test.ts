import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createFaultFixture, MAX_SENDS_IN_FLIGHT } from './support/fault-fixture.js';
import { startPostgresCluster } from './support/postgres-cluster.js';

const OUTAGE_DURATION_MS = 3000;

it.each(['fast', 'immediate'] as const)(
  'finishes a burst when PostgreSQL restarts after a shutdown in %s mode',
  async shutdownMode => {
    const cluster = await startPostgresCluster();
    const fixture = await createFaultFixture({ userCount: 200, databaseUrl: cluster.url });
    await fixture.postAlerts(await fixture.startInstance());
    const resumeReplies = await fixture.holdSendsInFlight();

    await cluster.stop(shutdownMode);
    // The sends in flight succeed while their results cannot be stored.
    resumeReplies();
    await setTimeout(OUTAGE_DURATION_MS);
    await cluster.start();

    const { deliveredCount, duplicateCount } = await fixture.waitUntilSettled();
    expect(deliveredCount).toBe(1000);
    expect(duplicateCount).toBeLessThanOrEqual(MAX_SENDS_IN_FLIGHT);
  },
);
