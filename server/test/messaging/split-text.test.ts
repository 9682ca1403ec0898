import { expect, it } from 'vitest';
import { splitText } from '../../src/messaging/kannel/split-text.js';

it.each([
  ['a', 160, 'gsm', [160]],
  ['a', 161, 'gsm', [153, 8]],
  ['é', 160, 'gsm', [160]],
  ['€', 80, 'gsm', [80]],
  ['€', 81, 'gsm', [76, 5]],
  ['Ж', 70, 'ucs2', [70]],
  ['Ж', 71, 'ucs2', [67, 4]],
  ['😨', 36, 'ucs2', [33, 3]],
])('splits %s × %i into %s parts of %j characters', (character, count, encoding, lengths) => {
  expect(splitText(character.repeat(count))).toEqual({
    encoding,
    parts: lengths.map(length => character.repeat(length)),
  });
});
