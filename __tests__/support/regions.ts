import { act } from '@testing-library/react-native';
import type { Region } from '../../src/utils/region/regionChange';
import { advanceTime, type TestApplication } from './startApplication';

export const UNITED_KINGDOM: Region = { countryCode: 'GB', timeZone: 'Europe/London' };
export const FRANCE: Region = { countryCode: 'FR', timeZone: 'Europe/Paris' };

export async function reopenAppIn({ services }: TestApplication, region: Region) {
  act(() => {
    services.appState.setForeground(false);
    services.device.setCountryCode(region.countryCode);
    services.device.setTimeZone(region.timeZone);
    services.appState.setForeground(true);
  });
  await advanceTime();
}
