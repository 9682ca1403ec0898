import { advanceTime, type TestApplication } from './startApplication';

export const POSITION = { lat: 48.1372, lng: 11.5756, accuracyM: 8 };

export async function reportFixEachSecond({ services }: TestApplication, durationSec: number) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
    await advanceTime(1_000);
    services.location.setPosition(POSITION);
  }
}
