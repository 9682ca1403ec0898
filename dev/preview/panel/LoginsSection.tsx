import type { ReactElement } from 'react';
import { TEST_LOGINS } from '../../testLogins';
import { Section } from './controls';

const MAILBOX_URL = 'http://localhost:1080';

const CREDENTIALS = [
  { label: 'Free', value: TEST_LOGINS.free.email },
  { label: 'Paid', value: TEST_LOGINS.paid.email },
  { label: 'Password', value: TEST_LOGINS.free.password },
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
