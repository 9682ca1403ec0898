const DECIMAL_DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes each script's digits as a contiguous range that starts at zero. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let rangeStart = codePoint;
  while (DECIMAL_DIGIT_PATTERN.test(String.fromCodePoint(rangeStart - 1))) {
    rangeStart -= 1;
  }
  return (codePoint - rangeStart) % 10;
}

/** Trims `text` and removes what PostgreSQL cannot store and no reader can see. */
export function cleanText(text: string): string {
  return text
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cs}\p{Bidi_Control}\u200B\u2060\uFEFF]/gu, '')
    .trim();
}

/** Converts full-width characters and removes the invisible ones that come with pasted text. */
function normalizeTypedText(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .normalize('NFKC')
    .trim();
}

/** Converts the digits of any script to ASCII and removes the separators between them. */
export function normalizeTypedNumber(text: string): string {
  return normalizeTypedText(text)
    .replace(/\p{Nd}/gu, digit => String(getDigitValue(digit)))
    .replace(/[\s\p{Dash}()./]/gu, '');
}

/** Returns the bare address in `text`, which may be `Name <address>` or a `mailto:` link. */
export function normalizeTypedEmail(text: string): string {
  return normalizeTypedText(text)
    .toLowerCase()
    .replace(/[.,;]$/, '')
    .replace(/^[^<>]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:([^?]+).*$/, '$1')
    .replaceAll('’', "'")
    .trim();
}
