import type { Channel, Contact, Plan } from '../../api/types';
import { CHANNELS } from '../labels';

/** A saved contact, or one that is still being typed. */
export type ContactDetails = Omit<Contact, 'id' | 'order' | 'createdAt'>;

/** A `failed` channel is still attempted: only its last delivery failed permanently. */
export type ChannelStatus = 'off' | 'planRestricted' | 'optedOut' | 'failed' | 'ready';

export function isChannelInPlan(channel: Channel, plan: Plan): boolean {
  return channel === 'email' || plan !== 'free';
}

export function getChannelStatus(
  contact: ContactDetails,
  channel: Channel,
  plan: Plan,
): ChannelStatus {
  const isEnabledByChannel = {
    sms: contact.useSms && contact.phone !== null,
    call: contact.useCall && contact.phone !== null,
    email: contact.useEmail && contact.email !== null,
  };
  if (!isEnabledByChannel[channel]) {
    return 'off';
  }
  if (!isChannelInPlan(channel, plan)) {
    return 'planRestricted';
  }
  if (contact.optedOutChannels.includes(channel)) {
    return 'optedOut';
  }
  return contact.failedChannels.includes(channel) ? 'failed' : 'ready';
}

/** Returns the channels on which the server attempts to alert `contact` under `plan`. */
export function listReachableChannels(contact: ContactDetails, plan: Plan): Channel[] {
  return CHANNELS.filter(channel =>
    ['ready', 'failed'].includes(getChannelStatus(contact, channel, plan)),
  );
}

export function isContactReachable(contact: ContactDetails, plan: Plan): boolean {
  return listReachableChannels(contact, plan).length > 0;
}

export function canReceiveCheckIns(contact: ContactDetails): boolean {
  return (
    contact.receivesCheckIn && contact.email !== null && !contact.optedOutChannels.includes('email')
  );
}
