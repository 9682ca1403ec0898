import type { ReactElement } from 'react';
import { Section, type SectionProps } from './controls';

interface OutputListProps {
  title: string;
  children: ReactElement[];
}

function OutputList({ title, children }: OutputListProps): ReactElement {
  return (
    <Section title={title}>
      {children.length > 0 ? <ul>{children}</ul> : <p className="hint">Nothing yet.</p>}
    </Section>
  );
}

/** Shows what the app has handed to the phone's other apps. */
export function OutputSections({ services }: SectionProps): ReactElement {
  const { appState, links, notifications, permissions, telephony } = services;
  const openedItems = [
    ...links.openedUrls,
    ...permissions.openedSettings.map(name => `Settings: ${name}`),
  ];

  function pressNotification(id: string): void {
    void notifications.pressNotification(id);
    appState.setForeground(true);
  }

  return (
    <>
      <OutputList title="Notifications">
        {notifications.listDisplayed().map(({ id, title, body, cancelAction }) => (
          <li key={id}>
            <button className="notification" onClick={() => pressNotification(id)}>
              <strong>{title}</strong> {body}
            </button>
            {cancelAction && (
              <button onClick={() => notifications.pressCancelAction(id)}>Cancel</button>
            )}
          </li>
        ))}
      </OutputList>
      <OutputList title="Dialer">
        {telephony.dialedNumbers.map((phoneNumber, index) => (
          <li key={index}>
            <strong>{phoneNumber}</strong>
          </li>
        ))}
      </OutputList>
      <OutputList title="SMS composer">
        {telephony.composedMessages.map(({ phoneNumbers, body }, index) => (
          <li key={index}>
            <strong>To {phoneNumbers.join(', ')}</strong> {body}
          </li>
        ))}
      </OutputList>
      <OutputList title="Opened links">
        {openedItems.map((item, index) => (
          <li key={index}>{item}</li>
        ))}
      </OutputList>
    </>
  );
}
