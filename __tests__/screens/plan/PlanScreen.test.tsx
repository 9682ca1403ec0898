import { screen } from '@testing-library/react-native';
import type { BillingOutcome } from '../../../dev/fakes/createFakeBilling';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { triggerSos } from '../../support/alerts';
import { DAD, SAM } from '../../support/contacts';
import { replyAfter } from '../../support/delayedReply';
import { createEntitlement } from '../../support/fixtures';
import { createPaidEntitlement, mockPurchaseRoute } from '../../support/purchases';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';
import { advanceTime, type StartOptions } from '../../support/startApplication';

const ENDING_PASS = createPaidEntitlement('pass', '2027-01-17T12:00:00.000Z');
const ANNUAL_PLAN = createPaidEntitlement('annual', '2028-01-10T12:00:00.000Z');

async function renderPlanScreen(options?: StartOptions) {
  const app = await renderApp({ initialScreen: { name: 'Plan' }, ...options });
  mockPurchaseRoute(app);
  return app;
}

describe('the current plan', () => {
  it('shows its expiry', async () => {
    await renderPlanScreen({ entitlement: ANNUAL_PLAN });

    expect(screen.getByText('Active until 10 Jan 2028')).toBeOnTheScreen();
  });

  it('shows when a pass ended', async () => {
    await renderPlanScreen({
      entitlement: createEntitlement({ plan: 'free', expiresAt: '2027-01-03T12:00:00.000Z' }),
    });

    expect(screen.getByText('Your paid plan ended on 3 Jan')).toBeOnTheScreen();
  });

  it.each([
    ['is running', ENDING_PASS],
    ['has ended', createEntitlement({ plan: 'free', expiresAt: '2027-01-03T12:00:00.000Z' })],
  ])('names the contacts without email when a pass %s', async (_state, entitlement) => {
    await renderPlanScreen({ entitlement, contacts: [SAM, DAD] });

    expect(screen.getByText(/by email only, so they won’t reach Dad\.$/)).toBeOnTheScreen();
  });

  it('opens the form of a contact that the end of a pass cuts off', async () => {
    await renderPlanScreen({ entitlement: ENDING_PASS, contacts: [SAM, DAD] });

    await pressButton('Set up email for Dad');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dad');
  });

  it('preselects another pass when a pass is about to end', async () => {
    await renderPlanScreen({ entitlement: ENDING_PASS });

    expect(screen.getByRole('radio', { name: /One-month pass/ })).toBeChecked();
  });

  it('disables a product that it outlasts', async () => {
    await renderPlanScreen({ entitlement: ANNUAL_PLAN });

    expect(screen.getByRole('radio', { name: /One-month pass/ })).toBeDisabled();
  });
});

describe('a purchase', () => {
  it('returns to Home with the new plan', async () => {
    await renderPlanScreen();
    await pressControl('radio', /Monthly/);

    await pressButton('Continue with Monthly');

    expect(screen.getByRole('button', { name: 'Plan: Monthly' })).toBeOnTheScreen();
  });

  it('doesn’t close an alert that opened meanwhile', async () => {
    const app = await renderPlanScreen();
    app.api.onPost('/entitlement').reply(replyAfter(1_000, 200, ANNUAL_PLAN));
    await pressButton('Continue with Annual');
    await triggerSos(app, 'bluetooth');

    await advanceTime(1_000);

    expect(screen.getByRole('heading', { name: 'Sending SOS' })).toBeOnTheScreen();
  });

  it.each<[BillingOutcome, string]>([
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'The purchase didn’t go through'],
    ['expiredPass', 'That plan has already ended'],
  ])('with the outcome %s stays on Plan and says "%s"', async (outcome, expectedText) => {
    const { services } = await renderPlanScreen();
    services.billing.setOutcome(outcome);

    await pressButton('Continue with Annual');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Annual' })).toBeEnabled();
  });

  it('can’t be repeated while its receipt is unsent', async () => {
    const { server } = await renderPlanScreen();
    server.network = 'offline';

    await pressButton('Continue with Annual');

    expect(screen.getByText('Paid, but not active yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Continue with/ })).toBeNull();
  });

  it('shows the server’s refusal', async () => {
    const { api } = await renderPlanScreen();
    const message = 'The store couldn’t confirm that purchase.';
    api.onPost('/entitlement').reply(400, { code: 'invalid_receipt', message });

    await pressButton('Continue with Annual');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('a purchase during a paid plan', () => {
  it('says before the payment that the remaining days are lost', async () => {
    await renderPlanScreen({ entitlement: ENDING_PASS });

    await pressButton('Continue with One-month pass');

    expect(screen.getByText(/You lose the 2 days left on your current pass/)).toBeOnTheScreen();
  });

  it('buys nothing on Cancel', async () => {
    const { server } = await renderPlanScreen({ entitlement: ENDING_PASS });
    await pressButton('Continue with One-month pass');

    await pressButton('Cancel');

    expect(server.entitlement).toEqual(ENDING_PASS);
  });

  it('replaces the plan after a confirmation', async () => {
    const { server } = await renderPlanScreen({ entitlement: ENDING_PASS });
    await pressButton('Continue with One-month pass');

    await pressButton('Continue to payment');

    expect(server.entitlement.expiresAt).toBe('2027-02-15T21:00:00.000Z');
  });

  it('warns a subscriber that a pass doesn’t cancel the subscription', async () => {
    await renderPlanScreen({
      entitlement: createPaidEntitlement('monthly', '2027-01-17T12:00:00.000Z'),
    });
    await pressControl('radio', /One-month pass/);

    await pressButton('Continue with One-month pass');

    expect(screen.getByText('A pass doesn’t cancel your subscription')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('activates an earlier purchase', async () => {
    const { server, services } = await renderPlanScreen();
    await services.billing.purchaseProduct('pass');

    await pressButton('Restore');

    expect(server.entitlement.plan).toBe('pass');
  });

  it('says when there is no purchase', async () => {
    await renderPlanScreen();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });
});

describe('the store', () => {
  it('opens for Manage subscription', async () => {
    const { services } = await renderPlanScreen();

    await pressButton('Manage subscription');

    expect(services.billing.getManageSubscriptionCount()).toBe(1);
  });

  it('loads its products on a retry', async () => {
    const services = createFakeServices();
    services.billing.setOutcome('unavailable');
    await renderPlanScreen({ services });
    services.billing.setOutcome('purchased');

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('is replaced by an explanation in a build without one', async () => {
    await renderPlanScreen({ serviceOverrides: { billing: null } });

    expect(screen.getByText('Plans can’t be bought in the app yet')).toBeOnTheScreen();
  });
});
