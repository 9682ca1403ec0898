/** The format of `createRandomToken`. */
const TOKEN_PATTERN = /^[0-9a-f]+/;

/**
 * Returns the token at the start of `pathSegment`, or an empty string, which matches no link.
 * It ignores the punctuation that follows a link when it is copied out of a sentence.
 */
export function parseLinkToken(pathSegment: string): string {
  return TOKEN_PATTERN.exec(pathSegment.toLowerCase())?.[0] ?? '';
}
