import { EventEmitter } from 'node:events';
import { beforeEach, expect, it, vi } from 'vitest';
import { createStallDetector } from '../../src/queue/stall-detector.js';
import { POLL_OPTIONS } from '../operations/support/programs.js';
import { createQueueFixture } from './queue-fixture.js';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['performance'] });
});

function observeEvents() {
  const events = new EventEmitter();
  const { observeRunner, isStalled } = createStallDetector();
  observeRunner(events);
  return { events, isStalled };
}

it.each([
  [30_000, false],
  [31_000, true],
])('after %i ms without a poll or a job, reports a stall: %s', (durationMs, expected) => {
  const { isStalled } = observeEvents();

  vi.advanceTimersByTime(durationMs);

  expect(isStalled()).toBe(expected);
});

it.each([
  [300_000, false],
  [301_000, true],
])('after %i ms with one job in progress, reports a stall: %s', (durationMs, expected) => {
  const { events, isStalled } = observeEvents();
  events.emit('job:start');

  vi.advanceTimersByTime(durationMs);

  expect(isStalled()).toBe(expected);
});

it('reports no stall while a backlog is being worked through', () => {
  const { events, isStalled } = observeEvents();
  events.emit('job:start');
  vi.advanceTimersByTime(301_000);

  events.emit('job:complete');

  expect(isStalled()).toBe(false);
});

it('reports no stall for a running queue that has no jobs', async context => {
  const { startInstance } = await createQueueFixture(context);
  const { isStalled } = startInstance('quick');

  vi.advanceTimersByTime(31_000);

  await expect.poll(isStalled, POLL_OPTIONS).toBe(false);
});

it('reports a stall for a queue that cannot poll', async context => {
  const { startInstance, setDatabaseAvailable } = await createQueueFixture(context);
  await setDatabaseAvailable(false);
  const { isStalled } = startInstance('quick');

  vi.advanceTimersByTime(31_000);

  expect(isStalled()).toBe(true);
});
