import type { ReactElement } from 'react';
import type { ExtensionReason } from '../../../src/services/extensions/ExtensionService';
import type { FakeServices } from '../../fakes/createFakeServices';
import { Section, type SectionProps } from './controls';

/** Enters the app in the way that each platform's native code does. */
function simulateTrigger({ device, extensions }: FakeServices, reason: ExtensionReason): void {
  if (device.platform === 'ios') {
    if (extensions.getSharedContext()) {
      extensions.saveAlert({ id: device.createUuid(), reason });
    }
  } else if (reason === 'message_ext') {
    extensions.emitSosRequest({ reason, text: 'Someone is following me' });
  } else {
    void extensions.runTriggerHandler(reason);
  }
}

export function TriggersSection({ services }: SectionProps): ReactElement {
  return (
    <Section title="Triggers">
      <div className="buttons">
        <button onClick={services.volume.pressVolumeDown}>Volume down</button>
        <button onClick={services.volume.pressVolumeUp}>Volume up</button>
        <button onClick={() => simulateTrigger(services, 'voice')}>Voice assistant</button>
        <button onClick={() => simulateTrigger(services, 'widget')}>Widget</button>
        <button onClick={() => simulateTrigger(services, 'message_ext')}>Messages</button>
        <button
          onClick={() => services.extensions.emitSosRequest({ reason: 'widget', text: null })}
        >
          SOS link
        </button>
      </div>
    </Section>
  );
}
