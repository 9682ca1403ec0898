import {
  buildAndroidSmsUrl,
  buildDialerUrl,
  buildIosSmsUrl,
} from '../../src/services/telephony/telephonyUrls';

const PHONE_NUMBERS = ['+447700900123', '+447700900456', '+4915112345678'];

describe('buildDialerUrl', () => {
  it.each([
    ['000', 'tel:000'],
    ['\u202a+44 (7700) 900-123\u202c', 'tel:+447700900123'],
    ['#9110', 'tel:%239110'],
  ])('converts %s to %s', (phoneNumber, expectedUrl) => {
    expect(buildDialerUrl(phoneNumber)).toBe(expectedUrl);
  });
});

describe('buildIosSmsUrl', () => {
  it('addresses every number', () => {
    expect(buildIosSmsUrl(PHONE_NUMBERS, 'Help')).toBe(
      'sms://open?addresses=+447700900123,+447700900456,+4915112345678&body=Help',
    );
  });

  it('preserves a body with URL delimiters and an encoded link', () => {
    const body = 'At Fox & Hound #2 😟\nhttps://maps.google.com/?q=51.5007%2C-0.1246';

    const url = new URL(buildIosSmsUrl(PHONE_NUMBERS, body));

    expect(url.searchParams.get('body')).toBe(body);
  });

  it('drops half of a truncated emoji', () => {
    expect(buildIosSmsUrl(['112'], 'Help\ud83d')).toBe('sms://open?addresses=112&body=Help');
  });
});

describe('buildAndroidSmsUrl', () => {
  it('addresses every number', () => {
    expect(buildAndroidSmsUrl(PHONE_NUMBERS)).toBe(
      'smsto:+447700900123,+447700900456,+4915112345678',
    );
  });
});
