import { useState, type ReactElement } from 'react';
import logoUrl from '../logo.svg';
import type { PreviewPhone } from '../PreviewPhone';
import { usePolling } from '../usePolling';
import { BluetoothSection } from './BluetoothSection';
import type { SectionProps } from './controls';
import { LocationSection } from './LocationSection';
import { LoginsSection } from './LoginsSection';
import { OutputSections } from './OutputSections';
import { PermissionsSection } from './PermissionsSection';
import { PhoneSection } from './PhoneSection';
import { ProvidersSection } from './ProvidersSection';
import { TriggersSection } from './TriggersSection';

function Sections(props: SectionProps): ReactElement {
  return (
    <div className="columns">
      <div>
        <LoginsSection />
        <OutputSections {...props} />
      </div>
      <div>
        <PhoneSection {...props} />
        <LocationSection {...props} />
        <BluetoothSection {...props} />
      </div>
      <div>
        <TriggersSection {...props} />
        <PermissionsSection {...props} />
        <ProvidersSection {...props} />
      </div>
    </div>
  );
}

/** The app runs in an iframe, so that its modals and window dimensions stay inside the frame. */
export function PreviewPage(): ReactElement {
  const [phone, setPhone] = useState<PreviewPhone>();
  const forceRender = usePolling();

  function attachPhone(phoneWindow: Window | null): void {
    setPhone(phoneWindow?.phone);
    // During a restart, the controls would otherwise act on the fakes of the unloaded page.
    phoneWindow?.addEventListener('beforeunload', () => setPhone(undefined));
  }

  return (
    <>
      <main className="phone-frame">
        <iframe
          title="Phone"
          src="./phone.html"
          onLoad={event => attachPhone(event.currentTarget.contentWindow)}
        />
        {phone && !phone.services.appState.isForeground() && (
          <div className="background-overlay">
            <p>Holdfast is in the background</p>
            <button onClick={() => phone.services.appState.setForeground(true)}>
              Open Holdfast
            </button>
          </div>
        )}
      </main>
      <aside aria-label="Device controls">
        <header>
          <img src={logoUrl} alt="" width="32" height="32" />
          <div>
            <h1>Holdfast preview</h1>
            <p className="hint">The real app and server, on a simulated phone.</p>
          </div>
        </header>
        {phone && (
          <Sections
            services={phone.services}
            settings={phone.getSettings()}
            restartApp={phone.restartApp}
            updateSettings={changes => {
              phone.updateSettings(changes);
              forceRender();
            }}
          />
        )}
      </aside>
    </>
  );
}
