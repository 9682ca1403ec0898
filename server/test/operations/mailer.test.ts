import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createMailer } from '../../src/messaging/mailer.js';

const EMAIL = {
  to: 'sam@example.com',
  subject: 'SOS',
  text: 'Help',
  html: 'Help',
  optOutUrl: null,
};

/** Returns a mailer for a new SMTP server that offers no TLS. */
async function startMailer(options: SMTPServerOptions, credentials = '') {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    closeTimeout: 1,
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;
  const mailer = createMailer({
    smtpUrl: `smtp://${credentials}127.0.0.1:${port}`,
    from: 'alerts@holdfast.example',
    maxConnections: 1,
  });
  onTestFinished(() => {
    mailer.close();
    return new Promise<void>(resolve => server.close(resolve));
  });
  return mailer;
}

it.each([
  [550, '5.1.1 <sam@example.com>: User unknown in relay recipient table', 'address_rejected'],
  [550, 'No such user', 'address_rejected'],
  [450, '4.2.0 Greylisted', 'provider_unavailable'],
  [530, 'Authentication required', 'provider_unavailable'],
  [550, 'relay not permitted', 'provider_unavailable'],
  [553, '5.1.8 Sender address rejected', 'provider_unavailable'],
  [554, '5.7.1 <sam@example.com>: Relay access denied', 'provider_unavailable'],
])('classifies the reply "%i %s" to RCPT TO as %s', async (responseCode, text, code) => {
  const mailer = await startMailer({
    onRcptTo: (_address, _session, callback) =>
      callback(Object.assign(new Error(text), { responseCode })),
  });

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({
    code,
    message: `SMTP send failed: code=EENVELOPE command=RCPT TO responseCode=${responseCode}`,
  });
});

it('does not send the password to a server without TLS', async () => {
  const passwords: unknown[] = [];
  const mailer = await startMailer(
    {
      allowInsecureAuth: true,
      onAuth: ({ username, password }, _session, callback) => {
        passwords.push(password);
        callback(null, { user: username });
      },
    },
    'alerts:secret@',
  );

  await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'provider_unavailable' });
  expect(passwords).toEqual([]);
});
