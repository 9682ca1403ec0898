import type Geolocation from '@react-native-community/geolocation';
import {
  createAndroidLocationProvider,
  type LocationAccess,
} from '../../src/services/location/createAndroidLocationProvider';

const POSITION = {
  coords: {
    latitude: 51.5007,
    longitude: -0.1246,
    accuracy: 12,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  },
  timestamp: 1_799_528_400_000,
};
const UNAVAILABLE_ERROR = {
  code: 2,
  message: 'Location not available',
  PERMISSION_DENIED: 1,
  POSITION_UNAVAILABLE: 2,
  TIMEOUT: 3,
};

async function startProvider(access: LocationAccess = 'precise') {
  const geolocation = {
    watchPosition: jest.fn<number, Parameters<typeof Geolocation.watchPosition>>(() => 1000),
    clearWatch: jest.fn(),
  };
  const provider = createAndroidLocationProvider(geolocation, () => Promise.resolve(access));
  provider.startUpdates();
  await jest.advanceTimersByTimeAsync(0);

  const [onPosition, onError, options] = geolocation.watchPosition.mock.lastCall ?? [];
  return {
    geolocation,
    provider,
    options,
    reportPosition: () => onPosition?.(POSITION),
    reportError: () => onError?.(UNAVAILABLE_ERROR),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('starting', () => {
  it('converts a position to a fix', async () => {
    const { provider, reportPosition } = await startProvider();
    const listener = jest.fn();
    provider.onFix(listener);

    reportPosition();

    expect(listener).toHaveBeenCalledWith({
      lat: 51.5007,
      lng: -0.1246,
      accuracyM: 12,
      timestampMs: 1_799_528_400_000,
    });
  });

  it('does not ask for high accuracy with approximate access', async () => {
    const { options } = await startProvider('approximate');

    expect(options?.enableHighAccuracy).toBe(false);
  });

  it('starts no watch without access', async () => {
    const { geolocation } = await startProvider('none');

    expect(geolocation.watchPosition).not.toHaveBeenCalled();
  });
});

describe('stopping', () => {
  it('clears a watch that has reported', async () => {
    const { geolocation, provider, reportPosition } = await startProvider();
    reportPosition();

    provider.stopUpdates();

    expect(geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  it('does not clear a watch that is still registering', async () => {
    const { geolocation, provider } = await startProvider();

    provider.stopUpdates();

    expect(geolocation.clearWatch).not.toHaveBeenCalled();
  });

  it('clears a stopped watch at its first report', async () => {
    const { geolocation, provider, reportPosition } = await startProvider();
    provider.stopUpdates();

    reportPosition();

    expect(geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  it('clears a stopped watch that reports nothing for 10 s', async () => {
    const { geolocation, provider } = await startProvider();
    provider.stopUpdates();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });
});

describe('a failed watch', () => {
  it('is replaced after 30 s', async () => {
    const { geolocation, reportError } = await startProvider();
    reportError();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('is kept if it recovers', async () => {
    const { geolocation, reportError, reportPosition } = await startProvider();
    reportError();
    reportPosition();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('is not replaced once updates have stopped', async () => {
    const { geolocation, provider, reportError } = await startProvider();
    reportError();
    provider.stopUpdates();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});
