import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from './field-schemas.js';
import { cleanText, normalizeTypedEmail } from './typed-text.js';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

/** Unlike `z.email()`, this accepts `&` before the `@` and an internationalised domain. */
const EMAIL_PATTERN =
  /^[\w#$&'*+/=?^{}~-]+(\.[\w#$&'*+/=?^{}~-]+)*@([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

function isEmailAddress(text: string): boolean {
  return [...text].length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);
}

export const nameSchema = z
  .string('Enter a name.')
  .overwrite(name => cleanText(name).replace(/\s+/g, ' '))
  .min(1, 'Enter a name.')
  .pipe(createTextSchema(MAX_NAME_LENGTH))
  .meta({ maxLength: MAX_NAME_LENGTH });

const typedEmailSchema = z.string('Enter an email address.').overwrite(normalizeTypedEmail);

export const emailSchema = typedEmailSchema
  .refine(isEmailAddress, INVALID_EMAIL_MESSAGE)
  .meta({ format: 'idn-email' });

export const optionalEmailSchema = typedEmailSchema
  .refine(email => email === '' || isEmailAddress(email), INVALID_EMAIL_MESSAGE)
  .transform(email => (email === '' ? null : email))
  .nullish()
  .meta({ format: 'idn-email', description: 'A blank value is read as null.' });

export const phoneInputSchema = z
  .string('Enter a phone number.')
  .describe('As typed. The server reads it in the user’s country and stores it as E.164.');
