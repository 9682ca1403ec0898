import { selectPlan } from '../../../src/store/entitlement/entitlementSlice';
import { refreshEntitlement } from '../../../src/store/entitlement/entitlementThunks';
import { purchasePlan } from '../../../src/store/entitlement/purchaseThunks';
import { startThunk } from '../../support/alerts';
import { replyAfter } from '../../support/delayedReply';
import { createEntitlement } from '../../support/fixtures';
import { listRequestBodies } from '../../support/mockApi';
import { createPaidEntitlement, mockPurchaseRoute } from '../../support/purchases';
import {
  advanceTime,
  crashAndRestartApplication,
  restartApplication,
  startApplication,
} from '../../support/startApplication';

const PASS_WITH_ONE_MINUTE_LEFT = createPaidEntitlement('pass', '2027-01-15T21:01:00.000Z');

describe('a receipt', () => {
  it('is retried until the server can be reached', async () => {
    const app = await startApplication();
    mockPurchaseRoute(app);
    app.server.network = 'offline';
    await startThunk(app, purchasePlan(app.services.billing, 'monthly'));

    app.server.network = 'online';
    await advanceTime(30_000);

    expect(selectPlan(app.store.getState())).toBe('monthly');
  });

  it('survives a crash straight after the purchase', async () => {
    const app = await startApplication();
    app.server.network = 'offline';
    await startThunk(app, purchasePlan(app.services.billing, 'monthly'));
    const restartedApp = await crashAndRestartApplication(app);
    mockPurchaseRoute(restartedApp);

    app.server.network = 'online';
    await advanceTime(30_000);

    expect(selectPlan(restartedApp.store.getState())).toBe('monthly');
  });

  it('is not sent again after the server refuses it', async () => {
    const { api, services, store } = await startApplication();
    api.onPost('/entitlement').reply(400, { code: 'invalid_receipt', message: 'Not confirmed.' });
    await Promise.allSettled([store.dispatch(purchasePlan(services.billing, 'monthly'))]);

    await advanceTime(30_000);

    expect(listRequestBodies(api, 'post', '/entitlement')).toHaveLength(1);
  });

  it('is not undone by a slow refresh that predates it', async () => {
    const app = await startApplication();
    mockPurchaseRoute(app);
    app.api.onGet('/entitlement').reply(replyAfter(1_000, 200, createEntitlement()));
    await startThunk(app, refreshEntitlement());
    await startThunk(app, purchasePlan(app.services.billing, 'annual'));

    await advanceTime(1_000);

    expect(selectPlan(app.store.getState())).toBe('annual');
  });
});

describe('a pass', () => {
  it('becomes free when it ends while the app is open', async () => {
    const { server, store } = await startApplication({ entitlement: PASS_WITH_ONE_MINUTE_LEFT });
    server.entitlement = createEntitlement({ plan: 'free' });

    await advanceTime(60_000);

    expect(selectPlan(store.getState())).toBe('free');
  });

  it('is free when the app opens offline after its end', async () => {
    const app = await startApplication({ entitlement: PASS_WITH_ONE_MINUTE_LEFT });
    app.server.network = 'offline';

    const { store } = await restartApplication(app, 120_000);

    expect(selectPlan(store.getState())).toBe('free');
  });

  it('stays active offline before its end', async () => {
    const app = await startApplication({ entitlement: PASS_WITH_ONE_MINUTE_LEFT });
    app.server.network = 'offline';

    const { store } = await restartApplication(app);

    expect(selectPlan(store.getState())).toBe('pass');
  });

  it('follows the server when the phone’s clock is ahead', async () => {
    const { store } = await startApplication({ entitlement: PASS_WITH_ONE_MINUTE_LEFT });

    await advanceTime(120_000);

    expect(selectPlan(store.getState())).toBe('pass');
  });
});
