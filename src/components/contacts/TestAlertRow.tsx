import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Contact, Plan } from '../../api/types';
import { useConfirmation } from '../../hooks/useConfirmation';
import { sendTestAlert } from '../../store/alerts/sendTestAlert';
import { selectContacts } from '../../store/contacts/contactsSlice';
import { selectPlan } from '../../store/entitlement/entitlementSlice';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { useAppTheme } from '../../theme';
import { isContactReachable, listReachableChannels } from '../../utils/contacts/contactChannels';
import { CHANNEL_LABELS, CHANNELS } from '../../utils/labels';
import { formatNames } from '../../utils/text';
import { Banner, ListGroup, ListRow } from '../common';

interface RecipientSummaryProps {
  contacts: Contact[];
  plan: Plan;
}

function RecipientSummary({ contacts, plan }: RecipientSummaryProps): ReactElement {
  const unreachableContacts = contacts.filter(contact => !isContactReachable(contact, plan));

  return (
    <>
      <ListGroup>
        {CHANNELS.map(channel => {
          const { label, icon } = CHANNEL_LABELS[channel];
          const recipients = contacts.filter(contact =>
            listReachableChannels(contact, plan).includes(channel),
          );
          return (
            recipients.length > 0 && (
              <ListRow key={channel} icon={icon} title={label} subtitle={formatNames(recipients)} />
            )
          );
        })}
      </ListGroup>
      {unreachableContacts.length > 0 && (
        <Banner tone="warning" title={`It won’t reach ${formatNames(unreachableContacts)}`} />
      )}
    </>
  );
}

export function TestAlertRow(): ReactElement {
  const dispatch = useStoreDispatch();
  const { colors } = useAppTheme();
  const contacts = useStoreSelector(selectContacts);
  const plan = useStoreSelector(selectPlan);
  const hasRecipient = contacts.some(contact => isContactReachable(contact, plan));
  const { requestConfirmation, confirmationSheet, isRunning } = useConfirmation({
    title: 'Send a test alert?',
    body: 'It goes out like a real alert, with your location. Every message says that it’s a test.',
    children: <RecipientSummary contacts={contacts} plan={plan} />,
    confirmLabel: 'Send test',
    onConfirm: () => dispatch(sendTestAlert()),
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="send"
          title="Send a test alert"
          subtitle={
            hasRecipient ? 'Show your contacts what to expect' : 'Nobody can be reached yet'
          }
          accessory={isRunning ? <ActivityIndicator color={colors.primary} /> : undefined}
          aria-busy={isRunning}
          isDisabled={!hasRecipient || isRunning}
          onPress={requestConfirmation}
        />
      </ListGroup>
      {confirmationSheet}
    </>
  );
}
