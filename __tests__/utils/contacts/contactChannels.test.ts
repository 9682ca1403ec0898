import {
  canReceiveCheckIns,
  listReachableChannels,
} from '../../../src/utils/contacts/contactChannels';
import { createContact } from '../../support/fixtures';

describe('listReachableChannels', () => {
  it('lists every channel on a paid plan', () => {
    expect(listReachableChannels(createContact(), 'monthly')).toEqual(['sms', 'call', 'email']);
  });

  it('lists only email on the free plan', () => {
    expect(listReachableChannels(createContact(), 'free')).toEqual(['email']);
  });

  it('omits a channel that is switched off', () => {
    expect(listReachableChannels(createContact({ useCall: false }), 'pass')).toEqual([
      'sms',
      'email',
    ]);
  });

  it('omits channels without an address', () => {
    expect(listReachableChannels(createContact({ phone: null }), 'pass')).toEqual(['email']);
  });

  it('omits a channel that the contact opted out of', () => {
    expect(listReachableChannels(createContact({ optedOutChannels: ['email'] }), 'free')).toEqual(
      [],
    );
  });

  it('keeps a channel whose last delivery failed', () => {
    expect(listReachableChannels(createContact({ failedChannels: ['email'] }), 'free')).toEqual([
      'email',
    ]);
  });
});

describe('canReceiveCheckIns', () => {
  it('is independent of the switch for alert emails', () => {
    expect(canReceiveCheckIns(createContact({ useEmail: false }))).toBe(true);
  });

  it('is false after an email opt-out', () => {
    expect(canReceiveCheckIns(createContact({ optedOutChannels: ['email'] }))).toBe(false);
  });
});
