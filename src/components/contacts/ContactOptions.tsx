import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import Toast from 'react-native-toast-message';
import type { Channel, Contact } from '../../api/types';
import { useCountryCode } from '../../hooks/useCountryCode';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { selectPlan } from '../../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../../store/hooks';
import { isChannelInPlan } from '../../utils/contacts/contactChannels';
import {
  createContactDraft,
  isNewEmail,
  type ContactFormValues,
} from '../../utils/contacts/contactForm';
import { findDuplicateProblem, listContactProblems } from '../../utils/contacts/contactProblems';
import { CHANNEL_LABELS, type IconLabel } from '../../utils/labels';
import { Banner, Chip, Icon, ListGroup, SwitchRow } from '../common';

interface ChannelSwitch extends IconLabel {
  name: 'useSms' | 'useCall' | 'useEmail' | 'receivesCheckIn';
  channel: Channel;
}

const CHANNEL_SWITCHES: ChannelSwitch[] = [
  { name: 'useSms', channel: 'sms', ...CHANNEL_LABELS.sms },
  { name: 'useCall', channel: 'call', ...CHANNEL_LABELS.call },
  { name: 'useEmail', channel: 'email', ...CHANNEL_LABELS.email },
  { name: 'receivesCheckIn', channel: 'email', label: 'Check-ins', icon: 'check-circle' },
];

const MISSING_ADDRESS_MESSAGES = {
  phone: 'Enter their phone number first',
  email: 'Enter their email address first',
};

interface ContactOptionsProps {
  form: UseFormReturn<ContactFormValues>;
  savedContact?: Contact;
  otherContacts: Contact[];
}

/** The form's switches, below any warning that the values typed so far give rise to. */
export function ContactOptions({
  form,
  savedContact,
  otherContacts,
}: ContactOptionsProps): ReactElement {
  const plan = useStoreSelector(selectPlan);
  const countryCode = useCountryCode();
  const isNarrow = useIsNarrowWindow();
  const values = useWatch({ control: form.control, compute: allValues => allValues });
  const draft = createContactDraft(values, countryCode, savedContact);
  const isBlank = !draft.name && !draft.phone && !draft.email;
  const problems = isBlank ? [] : listContactProblems(draft, plan);
  const duplicateProblem = findDuplicateProblem(draft, otherContacts);

  function setSwitch({ name, channel }: ChannelSwitch, isOn: boolean): void {
    const addressField = channel === 'email' ? 'email' : 'phone';
    form.setValue(name, isOn, { shouldDirty: true });
    if (draft[addressField] === null) {
      Toast.show({ type: 'info', text1: MISSING_ADDRESS_MESSAGES[addressField] });
      form.setFocus(addressField);
    }
  }

  return (
    <>
      {duplicateProblem && <Banner isAnnounced {...duplicateProblem} />}
      {problems.map(problem => (
        <Banner key={problem.title} {...problem} />
      ))}
      <ListGroup>
        {CHANNEL_SWITCHES.map(channelSwitch => (
          <SwitchRow
            key={channelSwitch.name}
            title={channelSwitch.label}
            leading={!isNarrow && <Icon name={channelSwitch.icon} />}
            titleBadge={
              !isChannelInPlan(channelSwitch.channel, plan) && <Chip label="Paid plans" />
            }
            value={draft[channelSwitch.name]}
            onValueChange={isOn => setSwitch(channelSwitch, isOn)}
          />
        ))}
      </ListGroup>
      {isNewEmail(draft.email, savedContact) && (
        <ListGroup>
          <SwitchRow
            title="Let them know"
            subtitle="Emails them what an alert looks like and what to do"
            leading={!isNarrow && <Icon name="waving-hand" />}
            value={values.sendIntroduction}
            onValueChange={isOn => form.setValue('sendIntroduction', isOn, { shouldDirty: true })}
          />
        </ListGroup>
      )}
    </>
  );
}
