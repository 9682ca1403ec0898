import type { ReactElement } from 'react';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import type { Alert } from '../../api/types';
import { useNow } from '../../hooks/useNow';
import { listAlertedContacts, type AlertedContact } from '../../utils/alerts/alertedContacts';
import { formatClockTime, formatStopwatch } from '../../utils/time';
import { ListGroup } from '../common';
import { RecipientRow } from './RecipientRow';

interface NextRecipientRowProps {
  contact: AlertedContact;
  startsAtMs: number;
}

function NextRecipientRow({ contact, startsAtMs }: NextRecipientRowProps): ReactElement {
  const remainingSec = Math.ceil((startsAtMs - useNow(1000)) / 1000);
  const turnNote = remainingSec > 0 ? `Next, in ${formatStopwatch(remainingSec)}` : 'Next, due now';

  return <RecipientRow contact={contact} turnNote={turnNote} />;
}

interface RecipientListProps {
  alert: Alert;
  /** The phone's clock minus the server's. */
  clockOffsetMs: number;
}

export function RecipientList({ alert, clockOffsetMs }: RecipientListProps): ReactElement | null {
  const contacts = listAlertedContacts(alert);
  const nextContact = contacts.find(contact => contact.startsAt !== null);

  function renderRow(contact: AlertedContact): ReactElement {
    if (contact.startsAt === null) {
      return <RecipientRow key={contact.id} contact={contact} />;
    }
    const startsAtMs = Date.parse(contact.startsAt) + clockOffsetMs;
    if (contact === nextContact) {
      return <NextRecipientRow key={contact.id} contact={contact} startsAtMs={startsAtMs} />;
    }
    const turnNote = `Their turn is at ${formatClockTime(startsAtMs)}`;
    return <RecipientRow key={contact.id} contact={contact} turnNote={turnNote} />;
  }

  if (contacts.length === 0) {
    return null;
  }
  return (
    // Only a result that arrives while the list is on screen is animated.
    <LayoutAnimationConfig skipEntering>
      <ListGroup>{contacts.map(renderRow)}</ListGroup>
    </LayoutAnimationConfig>
  );
}
