import type { ReactElement } from 'react';
import { Section, Select, Switch, type SectionProps, type SelectOptions } from './controls';

const LATITUDE_DEGREES_PER_100_M = 0.0009;

const COUNTRIES: SelectOptions<string> = [
  ['GB', 'United Kingdom'],
  ['DE', 'Germany'],
  ['US', 'United States'],
  ['AU', 'Australia'],
  ['JP', 'Japan'],
];

const TIME_ZONES: SelectOptions<string> = [
  ['Europe/London', 'London'],
  ['Europe/Berlin', 'Berlin'],
  ['America/New_York', 'New York'],
  ['Australia/Sydney', 'Sydney'],
  ['Asia/Tokyo', 'Tokyo'],
];

export function LocationSection({ settings, updateSettings }: SectionProps): ReactElement {
  const { position } = settings;

  function moveNorth(): void {
    const lat = Number((position.lat + LATITUDE_DEGREES_PER_100_M).toFixed(6));
    updateSettings({ position: { ...position, lat } });
  }

  return (
    <Section title="Location">
      <Switch
        label="Location fix"
        isOn={settings.hasFix}
        onChange={hasFix => updateSettings({ hasFix })}
      />
      <div className="row">
        {position.lat.toFixed(4)}, {position.lng.toFixed(4)}
        <button onClick={moveNorth}>Move 100 m</button>
      </div>
      <Select
        label="Country"
        value={settings.countryCode}
        options={COUNTRIES}
        onChange={countryCode => updateSettings({ countryCode })}
      />
      <Select
        label="Time zone"
        value={settings.timeZone}
        options={TIME_ZONES}
        onChange={timeZone => updateSettings({ timeZone })}
      />
    </Section>
  );
}
