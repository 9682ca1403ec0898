/** The default alphabet of 3GPP TS 23.038. */
const GSM_BASIC_CHARACTERS = new Set(
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
    '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà',
);
/** Each of these takes two septets. */
const GSM_EXTENSION_CHARACTERS = new Set('^{}\\[~]|€');

type TextEncoding = 'gsm' | 'ucs2';

/** In septets or UTF-16 code units. A part of a longer text loses some to its header. */
const CAPACITY_BY_ENCODING = {
  gsm: { singlePart: 160, multipart: 153 },
  ucs2: { singlePart: 70, multipart: 67 },
};

function isGsmCharacter(character: string): boolean {
  return GSM_BASIC_CHARACTERS.has(character) || GSM_EXTENSION_CHARACTERS.has(character);
}

function packCharacters(text: string, encoding: TextEncoding, capacity: number): string[] {
  const parts: string[] = [];
  let part = '';
  let partSize = 0;
  for (const character of text) {
    const size =
      encoding === 'gsm' && GSM_EXTENSION_CHARACTERS.has(character) ? 2 : character.length;
    if (partSize + size > capacity) {
      parts.push(part);
      part = '';
      partSize = 0;
    }
    part += character;
    partSize += size;
  }
  return [...parts, part];
}

/**
 * Splits `text` into parts that each fit one SMS. Kannel's own splitting can cut an emoji in two,
 * and drops the parts beyond its `max-messages` while still reporting the text as delivered.
 */
export function splitText(text: string): { encoding: TextEncoding; parts: string[] } {
  const encoding = [...text].every(isGsmCharacter) ? 'gsm' : 'ucs2';
  const { singlePart, multipart } = CAPACITY_BY_ENCODING[encoding];
  const fitsOnePart = packCharacters(text, encoding, singlePart).length === 1;
  return { encoding, parts: fitsOnePart ? [text] : packCharacters(text, encoding, multipart) };
}
