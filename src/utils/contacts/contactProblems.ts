import type { Channel, Contact, Plan } from '../../api/types';
import { getChannelStatus, isContactReachable, type ContactDetails } from './contactChannels';
import { CHANNEL_LABELS, CHANNELS } from '../labels';
import { formatList, getShortName } from '../text';

interface ContactProblem {
  tone: 'warning' | 'danger';
  title: string;
  body: string;
}

const FREE_PLAN_NOTICE = 'The free plan sends alerts by email only.';

function describeOptOut(name: string, channel: Channel): ContactProblem {
  return {
    tone: 'warning',
    title: `${name} opted out of ${CHANNEL_LABELS[channel].label.toLowerCase()}s`,
    body:
      channel === 'email'
        ? 'They can undo this from the link in any Holdfast email.'
        : 'They can undo this by replying START to a Holdfast text.',
  };
}

function describeFailure(channel: Channel): ContactProblem {
  return {
    tone: 'danger',
    title: `The last ${CHANNEL_LABELS[channel].label.toLowerCase()} didn’t get through`,
    body: `Check the ${channel === 'email' ? 'address' : 'number'}, then send a test alert.`,
  };
}

function describeNoChannel(name: string, plan: Plan): ContactProblem {
  return {
    tone: 'warning',
    title: `Alerts won’t reach ${name}`,
    body: plan === 'free' ? `Turn on Email. ${FREE_PLAN_NOTICE}` : 'Turn on Text, Call or Email.',
  };
}

/** Returns the reasons why an alert may not reach `contact` under `plan`. */
export function listContactProblems(contact: ContactDetails, plan: Plan): ContactProblem[] {
  const name = getShortName(contact.name.trim()) || 'this contact';
  if (plan === 'free' && contact.email === null) {
    return [{ tone: 'warning', title: `Add an email to reach ${name}`, body: FREE_PLAN_NOTICE }];
  }
  const channelProblems = CHANNELS.flatMap(channel => {
    const status = getChannelStatus(contact, channel, plan);
    if (status === 'optedOut') {
      return describeOptOut(name, channel);
    }
    return status === 'failed' ? describeFailure(channel) : [];
  });
  const hasAddress = contact.phone !== null || contact.email !== null;
  if (channelProblems.length === 0 && hasAddress && !isContactReachable(contact, plan)) {
    return [describeNoChannel(name, plan)];
  }
  return channelProblems;
}

/** Returns a warning if one of `otherContacts` has the phone number or email address of `contact`. */
export function findDuplicateProblem(
  { phone, email }: ContactDetails,
  otherContacts: Contact[],
): ContactProblem | null {
  const hasSamePhone = (other: Contact): boolean => phone !== null && other.phone === phone;
  const hasSameEmail = (other: Contact): boolean => email !== null && other.email === email;
  const duplicate = otherContacts.find(other => hasSamePhone(other) || hasSameEmail(other));
  if (duplicate === undefined) {
    return null;
  }
  const sharedAddresses = [
    ...(hasSamePhone(duplicate) ? ['number'] : []),
    ...(hasSameEmail(duplicate) ? ['email'] : []),
  ];
  return {
    tone: 'warning',
    title: `${getShortName(duplicate.name)} has the same ${formatList(sharedAddresses)}`,
    body: 'If you keep both contacts, each alert arrives there twice.',
  };
}
