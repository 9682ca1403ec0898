import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type HeaderLines } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headerLines: HeaderLines;
}

/** A real SMTP server on loopback that records what it accepts. */
export class SmtpListener {
  private emails: ReceivedEmail[] = [];
  private readonly responseCodeByAddress = new Map<string, number>();
  private resumed = Promise.resolve();

  private readonly options: SMTPServerOptions & { greetingDelay: number } = {
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, callback) => {
      const responseCode = this.responseCodeByAddress.get(address);
      callback(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : undefined);
    },
    onData: (stream, { envelope }, callback) => {
      const to = envelope.rcptTo.map(recipient => recipient.address).join();
      simpleParser(stream, { skipTextToHtml: true }).then(
        async ({ subject = '', text = '', html, headerLines }) => {
          await this.resumed;
          this.emails.push({ to, subject, text, html: html || '', headerLines });
          callback();
        },
        callback,
      );
    },
  };

  private readonly server = new SMTPServer(this.options);

  /** Returns the listener's `smtp:` URL. */
  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  stop() {
    return new Promise<void>(resolve => this.server.close(resolve));
  }

  /** Returns the emails received since the last call. An email left untaken fails the test. */
  takeEmails() {
    return this.emails.splice(0);
  }

  rejectRecipient(address: string, responseCode: number) {
    this.responseCodeByAddress.set(address, responseCode);
  }

  acceptAllRecipients() {
    this.responseCodeByAddress.clear();
  }

  /** Keeps every send in flight until the returned function is called. */
  pauseReplies() {
    let resumeReplies = () => {};
    this.resumed = new Promise(resolve => (resumeReplies = resolve));
    return resumeReplies;
  }
}
