import { PERMISSION_NAMES } from '../../../src/services/permissions/PermissionsService';
import { LONDON_POSITION } from '../../fakes/createFakeLocation';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { FAKE_BLE_DEVICES } from '../../fakes/fakeBleDevices';
import type { PreviewPhone, PreviewSettings } from '../PreviewPhone';

/** The `localStorage` key of a `Partial<PreviewSettings>` in JSON. */
const SETTINGS_STORAGE_KEY = 'preview:settings';

const FIX_INTERVAL_MS = 1_000;

/** The app reads these once, when it starts. */
const START_UP_SETTINGS = ['platform', 'hasStore', 'hasMap'] as const;

/** A user changes these outside the app, which rereads them on its return to the foreground. */
const SYSTEM_SETTINGS = ['permissions', 'countryCode', 'timeZone'] as const;

const DEFAULT_SETTINGS: PreviewSettings = {
  platform: 'ios',
  network: 'online',
  position: LONDON_POSITION,
  hasFix: true,
  countryCode: 'GB',
  timeZone: 'Europe/London',
  batteryPercent: 64,
  permissions: {},
  promptResult: 'granted',
  adapterState: 'on',
  areButtonsInRange: true,
  billingOutcome: 'purchased',
  hasStore: true,
  hasMap: true,
};

function loadSettings(): PreviewSettings {
  const json = localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}';
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(json) as Partial<PreviewSettings>) };
}

function reportPosition(services: FakeServices, settings: PreviewSettings): void {
  services.location.setPosition(settings.hasFix ? settings.position : null);
}

function applySettings(services: FakeServices, settings: PreviewSettings): void {
  for (const name of PERMISSION_NAMES) {
    services.permissions.setStatus(name, settings.permissions[name] ?? 'granted');
  }
  for (const { bleId } of FAKE_BLE_DEVICES) {
    services.bleClient.setInRange(bleId, settings.areButtonsInRange);
  }
  services.bleClient.setAdapterState(settings.adapterState);
  services.permissions.setPromptResult(settings.promptResult);
  services.device.setCountryCode(settings.countryCode);
  services.device.setTimeZone(settings.timeZone);
  services.device.setBatteryPercent(settings.batteryPercent);
  services.billing.setOutcome(settings.billingOutcome);
  services.network.setConnected(settings.network !== 'airplane');
  reportPosition(services, settings);
}

export function createPreviewPhone(): PreviewPhone {
  let settings = loadSettings();
  const services = createFakeServices({ platform: settings.platform, keyValueStore: localStorage });

  function restartApp(): void {
    window.location.reload();
  }

  function saveSettings(changes: Partial<PreviewSettings>): void {
    settings = { ...settings, ...changes };
    localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
  }

  function updateSettings(changes: Partial<PreviewSettings>): void {
    const previousSettings = settings;
    saveSettings(changes);
    applySettings(services, settings);

    const hasChanged = (key: keyof PreviewSettings): boolean =>
      settings[key] !== previousSettings[key];
    if (START_UP_SETTINGS.some(hasChanged)) {
      restartApp();
    } else if (SYSTEM_SETTINGS.some(hasChanged) && services.appState.isForeground()) {
      services.appState.setForeground(false);
      services.appState.setForeground(true);
    }
  }

  applySettings(services, settings);
  setInterval(() => reportPosition(services, settings), FIX_INTERVAL_MS);
  services.permissions.onPromptAnswer(name =>
    saveSettings({
      permissions: { ...settings.permissions, [name]: services.permissions.getStatus(name) },
    }),
  );

  return { services, getSettings: () => settings, updateSettings, restartApp };
}
