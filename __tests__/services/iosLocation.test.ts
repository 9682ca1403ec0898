import type { EventSubscription } from 'react-native';
import { createFakePermissions } from '../../dev/fakes/createFakePermissions';
import { createEmitter } from '../../src/services/createEmitter';
import { createIosLocationProvider } from '../../src/services/location/createIosLocationProvider';
import { createLocationService } from '../../src/services/location/createLocationService';
import type { NativeFix } from '../../src/services/specs/NativeLocationIOS';

const NOW_MS = Date.parse('2027-01-09T21:00:00Z');
const FIX = { lat: 51.5007, lng: -0.1246, accuracyM: 12, timestampMs: NOW_MS };
const NATIVE_FIX = { lat: 51.5007, lng: -0.1246, accuracyM: 12, capturedAt: NOW_MS };

function createLocation() {
  const trackerFixes = createEmitter<NativeFix>();
  const tracker = {
    onFix: (listener: (fix: NativeFix) => unknown) =>
      ({ remove: trackerFixes.subscribe(listener) }) as EventSubscription,
    startUpdates: jest.fn(),
    stopUpdates: jest.fn(),
    getLastKnownFix: () => Promise.resolve(NATIVE_FIX),
  };
  const location = createLocationService(
    createIosLocationProvider(tracker),
    createFakePermissions(),
  );
  return { location, trackerFixes, tracker };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

it('takes a fresh fix from the tracker', async () => {
  const { location, trackerFixes } = createLocation();

  const fix = location.getFreshFix(10_000);
  await jest.advanceTimersByTimeAsync(0);
  trackerFixes.emit(NATIVE_FIX);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await fix).toEqual(FIX);
});

it('starts the tracker for a fresh fix, which keeps the app running in the background', async () => {
  const { location, tracker } = createLocation();

  void location.getFreshFix(10_000);
  await jest.advanceTimersByTimeAsync(0);

  expect(tracker.startUpdates).toHaveBeenCalledTimes(1);
});

it('stops the tracker when the request for a fresh fix times out', async () => {
  const { location, tracker } = createLocation();

  void location.getFreshFix(10_000);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(tracker.stopUpdates).toHaveBeenCalledTimes(1);
});

it("takes the last known fix from the system's cache", async () => {
  const { location } = createLocation();

  expect(await location.getLastKnownFix()).toEqual(FIX);
});

it('starts the tracker for a watch', () => {
  const { location, tracker } = createLocation();

  location.watchFixes(jest.fn());

  expect(tracker.startUpdates).toHaveBeenCalledTimes(1);
});

it("reports the tracker's fixes to a watch", () => {
  const { location, trackerFixes } = createLocation();
  const listener = jest.fn();
  location.watchFixes(listener);

  trackerFixes.emit(NATIVE_FIX);

  expect(listener).toHaveBeenCalledWith(FIX);
});
