import type { Selectable } from 'kysely';
import type { Alerts, Channel, DeliveryKind, Users } from '../../db/schema.generated.js';

export type MessageUser = Pick<
  Selectable<Users>,
  'name' | 'email' | 'phone' | 'timeZone' | 'emergencyNumber'
>;

export type MessageAlert = Pick<
  Selectable<Alerts>,
  | 'reason'
  | 'message'
  | 'note'
  | 'location'
  | 'photoId'
  | 'triggeredAt'
  | 'resolvedAt'
  | 'resolution'
  | 'resolvedByName'
  | 'endingPressedAt'
>;

/** An alert and its user at the time `now`. Messages and the contact page both describe one. */
export interface AlertSnapshot {
  user: MessageUser;
  alert: MessageAlert;
  /** True if another alert of the user is an active duress alert. */
  hasOtherDuressAlert: boolean;
  now: Date;
}

export interface AlertMessageInput extends AlertSnapshot {
  kind: DeliveryKind;
  /** Above 1, an SOS is being repeated because nobody had responded. */
  round: number;
  /** A contact can respond while a repeat waits for its turn or is being retried. */
  hasResponse: boolean;
  publicUrl: string;
  /** Null leaves out the links to the contact page and the photo. */
  linkToken: string | null;
  /** The token of the recipient's email address. Texts and calls don't use it. */
  optOutToken: string | null;
  /** The channels on which this recipient is sent the SOS. A call refers to the written ones. */
  channels: Channel[];
  /** For a `location_update`: whether a fix has arrived since the previous message. */
  hasNewLocation: boolean;
}
