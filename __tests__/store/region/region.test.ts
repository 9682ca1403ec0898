import { selectIsPinPromptOpen } from '../../../src/store/pin/pinSlice';
import { selectRegionChange } from '../../../src/store/region/regionSelectors';
import { regionConfirmed } from '../../../src/store/region/regionSlice';
import { changeEmergencyNumber } from '../../../src/store/region/regionThunks';
import { selectEmergencyNumber } from '../../../src/store/region/selectEmergencyNumber';
import { refreshUser } from '../../../src/store/session/userThunks';
import { sendSos, startThunk } from '../../support/alerts';
import { replyAfter } from '../../support/delayedReply';
import { createAlert, createSettings, createUser } from '../../support/fixtures';
import { startWithPins } from '../../support/pins';
import { FRANCE, reopenAppIn, UNITED_KINGDOM } from '../../support/regions';
import { advanceTime, restartApplication, startApplication } from '../../support/startApplication';

describe('detecting a change', () => {
  it('finds none at home', async () => {
    const app = await startApplication();

    expect(selectRegionChange(app.store.getState())).toBeNull();
  });

  it('suggests the number of a new country', async () => {
    const app = await startApplication();

    await reopenAppIn(app, FRANCE);

    expect(selectRegionChange(app.store.getState())).toEqual({
      cause: 'country',
      suggestion: { countryName: 'France', emergencyNumber: '112' },
    });
  });

  it('uses the time zone when the reported country stays the same', async () => {
    const app = await startApplication();

    await reopenAppIn(app, { countryCode: 'GB', timeZone: 'Asia/Tokyo' });

    expect(selectRegionChange(app.store.getState())).toEqual({
      cause: 'timeZone',
      suggestion: { countryName: 'Japan', emergencyNumber: '110' },
    });
  });

  it('suggests no number for a time zone without a country', async () => {
    const app = await startApplication();

    await reopenAppIn(app, { countryCode: 'GB', timeZone: 'UTC' });

    expect(selectRegionChange(app.store.getState())).toEqual({
      cause: 'timeZone',
      suggestion: null,
    });
  });

  it.each([
    ['the new country has the same number', { countryCode: 'SG', timeZone: 'Asia/Singapore' }],
    ['the country becomes unknown', { countryCode: null, timeZone: 'Europe/London' }],
  ])('finds none when %s', async (_situation, region) => {
    const app = await startApplication();

    await reopenAppIn(app, region);

    expect(selectRegionChange(app.store.getState())).toBeNull();
  });

  it('doesn’t ask again after the user keeps the number', async () => {
    const app = await startApplication();
    await reopenAppIn(app, FRANCE);
    app.store.dispatch(regionConfirmed());

    await reopenAppIn(app, FRANCE);

    expect(selectRegionChange(app.store.getState())).toBeNull();
  });

  it('offers the home number on return', async () => {
    const app = await startApplication();
    await reopenAppIn(app, FRANCE);
    await startThunk(app, changeEmergencyNumber('112'));

    await reopenAppIn(app, UNITED_KINGDOM);

    expect(selectRegionChange(app.store.getState())?.suggestion?.emergencyNumber).toBe('999');
  });
});

describe('the profile', () => {
  it('gets only the new time zone', async () => {
    const app = await startApplication();

    await reopenAppIn(app, FRANCE);

    expect(app.server.user).toMatchObject({
      timeZone: 'Europe/Paris',
      countryCode: 'GB',
      emergencyNumber: '999',
    });
  });

  it('gets the time zone during an alert without a PIN prompt', async () => {
    const app = await startWithPins({ alerts: [createAlert()] });

    await reopenAppIn(app, FRANCE);

    expect(selectIsPinPromptOpen(app.store.getState())).toBe(false);
    expect(app.server.user.timeZone).toBe('Europe/Paris');
  });

  it('gets the time zone once the server can be reached again', async () => {
    const app = await startApplication();
    app.server.network = 'offline';
    await reopenAppIn(app, FRANCE);

    app.server.network = 'online';
    await advanceTime(60_000);

    expect(app.server.user.timeZone).toBe('Europe/Paris');
  });
});

describe('a changed emergency number', () => {
  it('is dialled while offline', async () => {
    const app = await startApplication({ settings: createSettings({ autodial: true }) });
    app.server.network = 'offline';
    await startThunk(app, changeEmergencyNumber('112'));

    await sendSos(app);

    expect(app.services.telephony.dialedNumbers).toEqual(['112']);
  });

  it('reaches the server after an offline restart', async () => {
    const app = await startApplication();
    app.server.network = 'offline';
    await startThunk(app, changeEmergencyNumber('112'));
    await restartApplication(app);

    app.server.network = 'online';
    await advanceTime(60_000);

    expect(app.server.user.emergencyNumber).toBe('112');
  });

  it('survives a slow profile response that predates it', async () => {
    const app = await startApplication();
    app.api.onGet('/me').reply(replyAfter(1_000, 200, createUser({ emergencyNumber: '999' })));
    await startThunk(app, refreshUser());
    await startThunk(app, changeEmergencyNumber('112'));

    await advanceTime(1_000);

    expect(selectEmergencyNumber(app.store.getState())).toBe('112');
  });

  it('is replaced by a later change on another phone', async () => {
    const app = await startApplication();
    await startThunk(app, changeEmergencyNumber('112'));
    app.server.user.emergencyNumber = '911';

    await reopenAppIn(app, UNITED_KINGDOM);

    expect(selectEmergencyNumber(app.store.getState())).toBe('911');
  });
});
