import type { ReactElement } from 'react';
import { Section } from './controls';

const MAILBOX_URL = 'http://localhost:1080';

/** The accounts that the server's dev entry seeds. */
const CREDENTIALS = [
  { label: 'Free', value: 'free@holdfast.test' },
  { label: 'Paid', value: 'paid@holdfast.test' },
  { label: 'Password', value: 'holdfast-dev' },
];

export function LoginsSection(): ReactElement {
  return (
    <Section title="Test logins">
      {CREDENTIALS.map(({ label, value }) => (
        <div key={label} className="row">
          {label}
          <button
            className="copy"
            aria-label={`Copy ${value}`}
            onClick={() => navigator.clipboard.writeText(value)}
          >
            {value}
          </button>
        </div>
      ))}
      <a className="primary" href={MAILBOX_URL} target="_blank" rel="noreferrer">
        Open the mailbox
      </a>
      <p className="hint">Emails, texts and calls to contacts arrive there.</p>
    </Section>
  );
}
