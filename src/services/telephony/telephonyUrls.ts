const SURROGATE_PATTERN = /^[\uD800-\uDFFF]$/;

function encodePhoneNumbers(phoneNumbers: readonly string[]): string {
  return phoneNumbers
    .map(phoneNumber => phoneNumber.replace(/[^\d+*#]/g, '').replaceAll('#', '%23'))
    .join(',');
}

/** Drops unpaired surrogates, such as half of a truncated emoji, which make encoding throw. */
function encodeText(text: string): string {
  const codePoints = [...text].filter(codePoint => !SURROGATE_PATTERN.test(codePoint));
  return encodeURIComponent(codePoints.join(''));
}

export function buildDialerUrl(phoneNumber: string): string {
  return `tel:${encodePhoneNumbers([phoneNumber])}`;
}

/** The documented `sms:NUMBER` form takes only one recipient. */
export function buildIosSmsUrl(phoneNumbers: readonly string[], body: string): string {
  return `sms://open?addresses=${encodePhoneNumbers(phoneNumbers)}&body=${encodeText(body)}`;
}

/**
 * The body travels as an intent extra. Android's messaging app decodes a URL before it splits the
 * query, so it would cut a `body` parameter at the first ampersand, even an escaped one.
 */
export function buildAndroidSmsUrl(phoneNumbers: readonly string[]): string {
  return `smsto:${encodePhoneNumbers(phoneNumbers)}`;
}
