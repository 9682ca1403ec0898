import { expect, it } from 'vitest';
import { newPasswordSchema } from '../../src/auth/schemas.js';

it.each([
  [8, 'a'],
  [72, 'a'],
  [8, '😀'],
  [18, '😀'],
])('accepts %i times %s', (count, character) => {
  expect(newPasswordSchema.safeParse(character.repeat(count)).success).toBe(true);
});

it.each(['a', '😀'])('refuses 7 times %s as too short', character => {
  expect(() => newPasswordSchema.parse(character.repeat(7))).toThrow('Use at least 8 characters.');
});

it.each([
  [73, 'a'],
  [37, 'é'],
  [19, '😀'],
])('refuses %i times %s as too long', (count, character) => {
  expect(() => newPasswordSchema.parse(character.repeat(count))).toThrow(
    'That password is too long.',
  );
});

it('keeps surrounding spaces', () => {
  expect(newPasswordSchema.parse(' password ')).toBe(' password ');
});
