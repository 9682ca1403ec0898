import { recordTextResponse } from '../alerts/contact-responses.js';
import { setSmsOptOut } from '../contacts/opt-outs.js';
import type { Database } from '../db/database.js';
import { normalizeTypedNumber } from '../http/typed-text.js';

/** Carriers give the sender in international format, with `+`, `00` or no prefix. */
const SENDER_PATTERN = /^(?:\+|00)?([1-9]\d{7,14})$/;

/** Drops case, spaces, punctuation and emoji, so that "Stop." and "1 👍" count. "1?" does not. */
function normalizeReply(text: string): string {
  return normalizeTypedNumber(text)
    .replace(/[^\p{L}\p{N}?]/gu, '')
    .toUpperCase();
}

/** Only a whole reply counts: "Stop there, I’m coming" must not opt its sender out. */
export async function applyReply(db: Database, sender: string, text: string): Promise<void> {
  const digits = SENDER_PATTERN.exec(sender)?.[1];
  if (digits === undefined) {
    return;
  }
  const phone = `+${digits}`;
  switch (normalizeReply(text)) {
    case '1':
      return recordTextResponse(db, phone);
    case 'STOP':
      return setSmsOptOut(db, phone, true);
    case 'START':
      return setSmsOptOut(db, phone, false);
  }
}
