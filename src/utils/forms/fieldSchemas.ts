import { string, type StringSchema } from 'yup';
import { parsePhone } from './phoneNumbers';
import { cleanText, normalizeTypedEmail, normalizeTypedNumber } from './typedText';

// These rules give the same results as the server's, so that a form can refuse input offline.

export const MAX_TEXT_LENGTH = 300;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
const MAX_NAME_LENGTH = 100;
const MAX_EMAIL_LENGTH = 254;

const EMAIL_PATTERN =
  /^[\w#$&'*+/=?^{}~-]+(\.[\w#$&'*+/=?^{}~-]+)*@([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

/** yup's `min` and `max` count UTF-16 units, in which an emoji is two characters. */
function countCodePoints(text: string): number {
  return [...text].length;
}

function countUtf8Bytes(text: string): number {
  const sequenceRangeStarts = [0, 0x80, 0x800, 0x10000];
  return [...text].reduce((byteCount, character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return byteCount + sequenceRangeStarts.filter(start => codePoint >= start).length;
  }, 0);
}

function createStringSchema(normalizeText: (text: string) => string): StringSchema<string> {
  return string().defined().transform(normalizeText);
}

function createTextSchema(maxLength: number): StringSchema<string> {
  return createStringSchema(cleanText).test(
    'maxLength',
    `Use ${maxLength} characters or fewer.`,
    text => countCodePoints(text) <= maxLength,
  );
}

/** A message or a note. It may be blank. */
export const textSchema = createTextSchema(MAX_TEXT_LENGTH);

export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .transform((name: string) => name.replace(/\s+/g, ' '))
  .required('Enter a name.');

export const optionalEmailSchema = createStringSchema(normalizeTypedEmail).test(
  'email',
  'Enter an email address like name@example.com.',
  email =>
    email === '' || (countCodePoints(email) <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)),
);

export const emailSchema = optionalEmailSchema.required('Enter your email address.');

export const currentPasswordSchema = string().required('Enter your password.');

export const newPasswordSchema = createStringSchema(password => password.normalize('NFC'))
  .test(
    'minLength',
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    password => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  )
  .test(
    'maxBytes',
    `That password is too long. Use up to ${MAX_PASSWORD_BYTES} letters, or fewer with accents or emoji.`,
    password => countUtf8Bytes(password) <= MAX_PASSWORD_BYTES,
  );

export const resetCodeSchema = createStringSchema(normalizeTypedNumber).matches(
  /^\d{6}$/,
  'Enter the 6-digit code from the email.',
);

/** A slash stays and is refused, because `112/999` is two numbers. */
export const emergencyNumberSchema = createStringSchema(text =>
  text.split('/').map(normalizeTypedNumber).join('/'),
).matches(/^\+?\d{2,15}$/, 'Enter an emergency number with 2 to 15 digits, like 112.');

/** Casts a number typed in `countryCode` to E.164. It may be blank. */
export function createPhoneSchema(countryCode: string | null): StringSchema<string> {
  return createStringSchema(text => {
    const { phone, errorMessage } = parsePhone(text, countryCode);
    return errorMessage ? text : (phone ?? '');
  }).test('phone', (text, context) => {
    const { errorMessage } = parsePhone(text, countryCode);
    return errorMessage === undefined || context.createError({ message: errorMessage });
  });
}
