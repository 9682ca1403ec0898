import type { ReactElement } from 'react';
import { PUSH_TOPICS } from '../../../src/services/push/PushService';
import type { BillingOutcome } from '../../fakes/createFakeBilling';
import { Section, Select, Switch, type SectionProps, type SelectOptions } from './controls';

const BILLING_OUTCOMES: SelectOptions<BillingOutcome> = [
  ['purchased', 'Succeeds'],
  ['cancelled', 'Is cancelled'],
  ['failed', 'Fails'],
  ['expiredPass', 'Expired pass'],
  ['unavailable', 'Store is down'],
];

export function ProvidersSection({
  services,
  settings,
  updateSettings,
}: SectionProps): ReactElement {
  return (
    <Section title="Providers">
      <Switch
        label="Maps key"
        isOn={settings.hasMap}
        onChange={hasMap => updateSettings({ hasMap })}
      />
      <Switch
        label="Store"
        isOn={settings.hasStore}
        onChange={hasStore => updateSettings({ hasStore })}
      />
      <Select
        label="Purchase"
        value={settings.billingOutcome}
        options={BILLING_OUTCOMES}
        onChange={billingOutcome => updateSettings({ billingOutcome })}
      />
      <div className="buttons">
        {PUSH_TOPICS.map(topic => (
          <button key={topic} onClick={() => services.push.emitMessage({ topic })}>
            Push {topic}
          </button>
        ))}
      </div>
    </Section>
  );
}
