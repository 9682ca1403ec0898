import { createFakePermissions } from '../../dev/fakes/createFakePermissions';
import { createEmitter } from '../../src/services/createEmitter';
import {
  createLocationService,
  type LocationProvider,
} from '../../src/services/location/createLocationService';
import type { LocationFix } from '../../src/services/location/LocationService';

const NOW_MS = Date.parse('2027-01-09T21:00:00Z');
const FRESH_FIX = { lat: 51.5007, lng: -0.1246, accuracyM: 12, timestampMs: NOW_MS };
const OLD_FIX = { ...FRESH_FIX, timestampMs: Date.parse('2027-01-09T18:00:00Z') };

function createLocation(getCachedFix?: LocationProvider['getCachedFix']) {
  const fixes = createEmitter<LocationFix>();
  const permissions = createFakePermissions();
  const provider = {
    onFix: fixes.subscribe,
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    getCachedFix,
  };

  async function reportFix(fix: LocationFix) {
    await jest.advanceTimersByTimeAsync(0);
    fixes.emit(fix);
  }

  return {
    location: createLocationService(provider, permissions),
    permissions,
    provider,
    reportFix,
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('getFreshFix', () => {
  it('skips the cached fix that the provider reports first', async () => {
    const { location, reportFix } = createLocation();

    const fix = location.getFreshFix(10_000);
    await reportFix(OLD_FIX);
    await reportFix(FRESH_FIX);

    expect(await fix).toEqual(FRESH_FIX);
  });

  it('resolves with null at the timeout', async () => {
    const { location } = createLocation();

    const fix = location.getFreshFix(10_000);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await fix).toBeNull();
  });

  it('resolves with null at once without permission', async () => {
    const { location, permissions } = createLocation();
    permissions.setStatus('location', 'requestable');

    expect(await location.getFreshFix(10_000)).toBeNull();
  });

  it('stops the updates once it has a fix', async () => {
    const { location, provider, reportFix } = createLocation();

    void location.getFreshFix(10_000);
    await reportFix(FRESH_FIX);

    expect(provider.stopUpdates).toHaveBeenCalledTimes(1);
  });

  it('leaves a watch running', async () => {
    const { location, provider, reportFix } = createLocation();
    location.watchFixes(jest.fn());

    void location.getFreshFix(10_000);
    await reportFix(FRESH_FIX);

    expect(provider.stopUpdates).not.toHaveBeenCalled();
  });
});

describe('getLastKnownFix', () => {
  it("reads the provider's cache", async () => {
    const { location } = createLocation(() => Promise.resolve(OLD_FIX));

    expect(await location.getLastKnownFix()).toEqual(OLD_FIX);
  });

  it('takes the first fix of the stream when the cache cannot be read directly', async () => {
    const { location, reportFix } = createLocation();

    const fix = location.getLastKnownFix();
    await reportFix(OLD_FIX);

    expect(await fix).toEqual(OLD_FIX);
  });

  it('returns the latest reported fix when reading the cache fails', async () => {
    const { location, reportFix } = createLocation(() => Promise.reject(new Error('Unavailable')));
    await reportFix(OLD_FIX);

    expect(await location.getLastKnownFix()).toEqual(OLD_FIX);
  });
});
