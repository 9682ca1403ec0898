import { setTimeout } from 'node:timers/promises';
import { describe, it, vi } from 'vitest';
import { POLL_OPTIONS } from '../operations/support/programs.js';
import { createQueueFixture } from './queue-fixture.js';

/** Longer than the expiry of a heartbeat. */
const OUTAGE_DURATION_MS = 6000;

function waitForJob(startedRowIds: string[], rowId: string) {
  return vi.waitUntil(() => startedRowIds.includes(rowId), POLL_OPTIONS);
}

// Heartbeats expire by PostgreSQL's clock, which cannot be faked, so the tests wait concurrently.
// Once `orphaned` has started, jobs have been unlocked. A wrongly unlocked job would precede `next`.
describe.concurrent('the queue', () => {
  it('runs a job while another group has no free worker', async context => {
    const { startedRowIds, enqueueJob, startInstance } = await createQueueFixture(context);
    startInstance('blocking', 'quick');
    await enqueueJob('blocking', 'first call');
    await waitForJob(startedRowIds, 'first call');

    await enqueueJob('blocking', 'second call');
    await enqueueJob('quick', 'email');

    await waitForJob(startedRowIds, 'email');
    context.expect(startedRowIds).toEqual(['first call', 'email']);
  });

  it('repeats the job of a killed instance, and not that of a running one', async context => {
    const { startedRowIds, enqueueJob, startInstance, createOrphanedJob } =
      await createQueueFixture(context);
    startInstance('blocking');
    await enqueueJob('blocking', 'in progress');
    await waitForJob(startedRowIds, 'in progress');
    await createOrphanedJob('orphaned');

    startInstance('blocking', 'quick');

    await waitForJob(startedRowIds, 'orphaned');
    await enqueueJob('blocking', 'next');
    await waitForJob(startedRowIds, 'next');
    context.expect(startedRowIds).toEqual(['in progress', 'orphaned', 'next']);
  });

  it('does not repeat the job of an instance that is draining', async context => {
    const { startedRowIds, enqueueJob, startInstance, createOrphanedJob } =
      await createQueueFixture(context);
    const instance = startInstance('blocking');
    await enqueueJob('blocking', 'in progress');
    await waitForJob(startedRowIds, 'in progress');
    await createOrphanedJob('orphaned');

    void instance.stop();
    startInstance('blocking', 'quick');

    await waitForJob(startedRowIds, 'orphaned');
    await enqueueJob('blocking', 'next');
    await waitForJob(startedRowIds, 'next');
    context.expect(startedRowIds).toEqual(['in progress', 'orphaned', 'next']);
  });

  it('resumes after a database outage without repeating the jobs in progress', async context => {
    const { startedRowIds, enqueueJob, startInstance, createOrphanedJob, setDatabaseAvailable } =
      await createQueueFixture(context);
    for (const rowId of ['on first instance', 'on second instance']) {
      startInstance('blocking');
      await enqueueJob('blocking', rowId);
      await waitForJob(startedRowIds, rowId);
    }
    await createOrphanedJob('orphaned');
    startInstance('quick');

    await setDatabaseAvailable(false);
    await setTimeout(OUTAGE_DURATION_MS);
    await setDatabaseAvailable(true);

    await waitForJob(startedRowIds, 'orphaned');
    await enqueueJob('blocking', 'next');
    await waitForJob(startedRowIds, 'next');
    context
      .expect(startedRowIds)
      .toEqual(['on first instance', 'on second instance', 'orphaned', 'next']);
  });
});
