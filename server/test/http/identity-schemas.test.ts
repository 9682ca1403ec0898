import { describe, expect, it } from 'vitest';
import { emailSchema, nameSchema } from '../../src/http/identity-schemas.js';

describe('nameSchema', () => {
  it.each([
    ['  Sam \n Okafor ', 'Sam Okafor'],
    ['\u202ASam\u202C\u0000', 'Sam'],
    ['علی\u200Cرضا', 'علی\u200Cرضا'],
    ['Mum 👩\u200D⚕️', 'Mum 👩\u200D⚕️'],
  ])('reads %j as %j', (input, expected) => {
    expect(nameSchema.parse(input)).toBe(expected);
  });

  it('counts an emoji as one character', () => {
    expect(nameSchema.parse('😀'.repeat(100))).toBe('😀'.repeat(100));
  });

  it('refuses 101 characters', () => {
    expect(() => nameSchema.parse('a'.repeat(101))).toThrow('Use 100 characters or fewer.');
  });

  it.each(['', '  ', '\u200B', undefined])('refuses the blank name %j', input => {
    expect(() => nameSchema.parse(input)).toThrow('Enter a name.');
  });
});

describe('emailSchema', () => {
  it.each([
    ' Sam@Example.COM\n',
    'mailto:sam@example.com?subject=Hi',
    'Sam Okafor <sam@example.com>',
    '"Okafor, Sam" <mailto:sam@example.com>;',
    '\u200Esam@example.com\u00A0',
    'sam@example.com\u0000',
    'sam@example.com.',
    'ｓａｍ＠example.com',
  ])('reads %j as sam@example.com', input => {
    expect(emailSchema.parse(input)).toBe('sam@example.com');
  });

  it('converts a typographic apostrophe', () => {
    expect(emailSchema.parse('o’brien@example.com')).toBe("o'brien@example.com");
  });

  it.each(['sam+sos@mail.example.co.uk', 'mum&dad@example.com', 'anna@münchen.example'])(
    'accepts %s',
    input => {
      expect(emailSchema.parse(input)).toBe(input);
    },
  );

  it.each([
    '',
    'sam@gmail',
    'sam @example.com',
    'sam@example..com',
    'sam@example,com',
    'a@example.com, b@example.com',
    'A <a@example.com>, B <b@example.com>',
    'sam@example.com\r\nBcc: eve@example.com',
    'josé@example.com',
  ])('refuses %j', input => {
    expect(() => emailSchema.parse(input)).toThrow('Enter an email address like name@example.com.');
  });

  it('refuses 255 characters', () => {
    expect(emailSchema.safeParse('@example.com'.padStart(255, 'a')).success).toBe(false);
  });
});
