import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LOCATION, triggerAlert } from '../support/alerts.js';
import { advanceClock, MINUTE_MS } from '../support/clock.js';
import { db, gateway, resetServer, takeMessages } from '../support/server.js';
import type { TestUser } from '../support/users.js';
import { ANA, createUserWithContacts, SAFE_SUBJECT, SAM } from './fixtures.js';

const TRIGGER_COUNT = 6;
const CONTACTS = [SAM, ANA].map(contact => ({ ...contact, email: null }));

const triggerIndexArbitrary = fc.nat(TRIGGER_COUNT - 1);

/** A `trigger` step whose index was used before is a retry of that request. */
const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('trigger'),
      index: triggerIndexArbitrary,
      reason: fc.constantFrom('button', 'bluetooth', 'timer'),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('cancel', 'stop', 'safe'),
      index: triggerIndexArbitrary,
      ageMs: fc.constantFrom(0, 3000),
    }),
  },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('fix'), index: triggerIndexArbitrary }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('advance'),
      durationMs: fc.constantFrom(0, 2000, 5000, 31_000, 5 * MINUTE_MS),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('outage'), durationMs: fc.constantFrom(0, 5000) }),
  },
);

const scenarioArbitrary = fc.record({
  mode: fc.constantFrom('simultaneous', 'sequential'),
  steps: fc.array(stepArbitrary, { minLength: 12, maxLength: 24 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const FIRST_STEP: Step = { type: 'trigger', index: 0, reason: 'button' };

interface Phone {
  user: TestUser;
  triggerByIndex: Map<number, { id: string; reason: string; timeMs: number }>;
}

async function applyStep({ user, triggerByIndex }: Phone, step: Step) {
  if (step.type === 'advance') {
    await advanceClock(step.durationMs);
  } else if (step.type === 'outage') {
    gateway.setTextOutcome(SAM.phone, 'provider_unavailable');
    await advanceClock(step.durationMs);
    gateway.resetOutcomes();
  } else if (step.type === 'trigger') {
    const trigger = triggerByIndex.get(step.index) ?? {
      id: randomUUID(),
      reason: step.reason,
      timeMs: Date.now(),
    };
    triggerByIndex.set(step.index, trigger);
    await triggerAlert(user, { ...trigger, ageMs: Date.now() - trigger.timeMs, location: null });
  } else {
    const triggers = [...triggerByIndex.values()];
    const path = `/alerts/${triggers[step.index % triggers.length]?.id}`;
    const response = await (step.type === 'fix'
      ? user.api.post(`${path}/location`, { location: LOCATION })
      : user.api.post(`${path}/${step.type}`, { ageMs: step.ageMs }));
    expect([200, 409]).toContain(response.status);
  }
}

function listAlertStates() {
  return db
    .selectFrom('alerts')
    .leftJoin('deliveries', join => join.onRef('alertId', '=', 'alerts.id').on('kind', '=', 'sos'))
    .select([
      'alerts.id',
      'dispatchedAt',
      'resolvedAt',
      builder => builder.fn.sum('attemptCount').as('sosAttemptCount'),
    ])
    .groupBy('alerts.id')
    .execute();
}

/** Returns the calls first, so that an all-clear text is never listed before a call. */
function takeAttempts() {
  const { texts, calls } = takeMessages();
  return [
    ...calls.map(({ to }) => ({ to, isAllClear: false })),
    ...texts.map(({ to, text }) => ({ to, isAllClear: text.startsWith(SAFE_SUBJECT) })),
  ];
}

/** Applies `step`, checks what must hold after every step, and returns the messages attempted. */
async function applyAndCheckStep(phone: Phone, step: Step) {
  const alerts = await listAlertStates();
  const endedAlerts = alerts.filter(alert => alert.resolvedAt !== null);

  await applyStep(phone, step);

  const attempts = takeAttempts();
  // An alert that has ended is not dispatched later and gains no SOS attempt.
  expect(await listAlertStates()).toEqual(expect.arrayContaining(endedAlerts));
  // All-clears go out only when every alert has ended, and nothing else goes out then.
  const haveAllEnded = endedAlerts.length === alerts.length;
  expect(attempts.filter(attempt => attempt.isAllClear !== haveAllEnded)).toEqual([]);
  // An all-clear that the outage rejected has reached nobody.
  return attempts.filter(
    ({ to, isAllClear }) => !(step.type === 'outage' && isAllClear && to === SAM.phone),
  );
}

it('sends no SOS after an ending, and a final all-clear to everyone attempted, in any order of events', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ mode, steps }) => {
    const settings = { mode, sequentialWaitSec: 60 };
    const user = await createUserWithContacts({ plan: 'monthly', contacts: CONTACTS, settings });
    const phone: Phone = { user, triggerByIndex: new Map() };
    const attempts = [];

    for (const step of [FIRST_STEP, ...steps]) {
      attempts.push(...(await applyAndCheckStep(phone, step)));
    }
    for (let index = 0; index < phone.triggerByIndex.size; index += 1) {
      await applyAndCheckStep(phone, { type: 'safe', index, ageMs: 0 });
    }
    attempts.push(
      ...(await applyAndCheckStep(phone, { type: 'advance', durationMs: 10 * MINUTE_MS })),
    );

    for (const contact of CONTACTS) {
      const contactAttempts = attempts.filter(attempt => attempt.to === contact.phone);
      expect(contactAttempts.at(0)?.isAllClear, 'all-clear without an SOS').not.toBe(true);
      expect(contactAttempts.at(-1)?.isAllClear, 'SOS without an all-clear').not.toBe(false);
    }
  });

  await fc.assert(property.beforeEach(resetServer), { seed: 20270115, numRuns: 25 });
});
