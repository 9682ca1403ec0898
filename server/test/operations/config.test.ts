import { expect, it, onTestFinished, vi } from 'vitest';
import { readConfig } from '../../src/config.js';
import { createConfiguredGateway } from '../../src/configured-gateway.js';
import { StartupError } from '../../src/startup-error.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://holdfast:secret@localhost:5432/holdfast',
  SMTP_URL: 'smtps://alerts:secret@mail.example.org',
  MAIL_FROM: 'Holdfast <alerts@example.org>',
  PUBLIC_URL: 'https://sos.example.org',
};

const KANNEL_SETTINGS = {
  KANNEL_URL: 'http://127.0.0.1:13013/cgi-bin/sendsms',
  KANNEL_FROM: '+447700900000',
  KANNEL_PASSWORD: 'secret',
  KANNEL_CALLBACK_SECRET: '0123456789abcdef0123456789abcdef',
};

const SIP_SETTINGS = { SIP_HOST: 'sip.example.org', SIP_FROM: '+442079460000' };

it('defaults to loopback and to no adapters', () => {
  expect(readConfig(REQUIRED_SETTINGS)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    kannel: null,
    sipTrunk: null,
  });
});

it('names every missing setting', () => {
  expect(() => readConfig({ MAIL_FROM: ' ' })).toThrow(
    new StartupError(
      'DATABASE_URL is not set\nSMTP_URL is not set\nMAIL_FROM is not set\nPUBLIC_URL is not set',
    ),
  );
});

it.each([
  [
    'DATABASE_URL',
    'mysql://root:hunter2@db/holdfast',
    'must be a URL such as postgres://user:password@host:5432/holdfast',
  ],
  ['SMTP_URL', 'mail.example.org:465', 'must be a URL such as smtps://user:password@host:465'],
  ['MAIL_FROM', 'Holdfast', 'must be an address such as Holdfast <alerts@example.org>'],
  ['PUBLIC_URL', 'sos.example.org', 'must be a URL such as https://sos.example.org'],
  ['PUBLIC_URL', 'https://example.org/sos', 'must have no path, query or fragment'],
  ['PORT', 'http', 'must be an integer from 0 to 65535'],
  ['SMTP_MAX_CONNECTIONS', '0', 'must be an integer from 1 to 1000'],
  [
    'TRUSTED_PROXIES',
    'true',
    'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal, separated by commas',
  ],
  ['KANNEL_CALLBACK_SECRET', 'short', 'must be 32 or more letters and digits'],
  ['KANNEL_FROM', '07700 900000', 'must be an E.164 number such as +447700900000'],
  ['SIP_HOST', 'sip:trunk.example.org', 'must be a host such as sip.example.org:5060'],
  ['SIP_PASSWORD', 'say "hi"', 'must not contain ", \\, < or >'],
])('refuses %s=%s', (name, value, message) => {
  const environment = { ...REQUIRED_SETTINGS, ...KANNEL_SETTINGS, ...SIP_SETTINGS, [name]: value };

  expect(() => readConfig(environment)).toThrow(new StartupError(`${name} ${message}`));
});

it('removes the trailing slash of PUBLIC_URL', () => {
  const config = readConfig({ ...REQUIRED_SETTINGS, PUBLIC_URL: 'https://sos.example.org/' });

  expect(config.PUBLIC_URL).toBe('https://sos.example.org');
});

it('reads TRUSTED_PROXIES as a list', () => {
  const config = readConfig({ ...REQUIRED_SETTINGS, TRUSTED_PROXIES: 'loopback, 10.0.0.0/8' });

  expect(config.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8']);
});

it('refuses an adapter that is only partly configured', () => {
  const environment = { ...REQUIRED_SETTINGS, ...KANNEL_SETTINGS, KANNEL_URL: '' };

  expect(() => readConfig(environment)).toThrow(new StartupError('KANNEL_URL is not set'));
});

it('refuses a SIP trunk when its programs are not installed', () => {
  vi.stubEnv('PATH', '/nonexistent');
  onTestFinished(() => void vi.unstubAllEnvs());
  const config = readConfig({ ...REQUIRED_SETTINGS, ...SIP_SETTINGS });

  expect(() => createConfiguredGateway(config)).toThrow(
    new StartupError('SIP_HOST is set, but PATH lacks baresip, espeak-ng, sox, setpriv'),
  );
});
