import { z } from 'zod';
import { createTextSchema, MAX_NAME_LENGTH } from './field-schemas.js';

export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .overwrite(name => name.replace(/\s+/g, ' '))
  .min(1, 'Enter a name.');

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .check(z.email('Enter an email address like name@example.com.'));

export const phoneInputSchema = z
  .string('Enter a phone number.')
  .describe('As typed. The server reads it in the user’s country and stores it as E.164.');
