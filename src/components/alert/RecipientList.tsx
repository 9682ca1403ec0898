import type { ComponentProps, ReactElement } from 'react';
import type { Alert } from '../../api/types';
import { useNow } from '../../hooks/useNow';
import { listChannelResults } from '../../utils/alerts/deliveryResults';
import { formatClockTime, formatStopwatch } from '../../utils/time';
import { ListGroup } from '../common';
import { RecipientRow } from './RecipientRow';

function NextRecipientRow({
  startsAtMs,
  ...rowProps
}: ComponentProps<typeof RecipientRow> & { startsAtMs: number }): ReactElement {
  const remainingSec = Math.ceil((startsAtMs - useNow(1000)) / 1000);
  const turnNote = remainingSec > 0 ? `Next, in ${formatStopwatch(remainingSec)}` : 'Next, due now';

  return <RecipientRow {...rowProps} turnNote={turnNote} />;
}

interface RecipientListProps {
  alert: Alert;
  /** The phone's clock minus the server's. */
  clockOffsetMs: number;
}

export function RecipientList({ alert, clockOffsetMs }: RecipientListProps): ReactElement | null {
  if (alert.recipients.length === 0) {
    return null;
  }
  const nextRecipient = alert.recipients.find(recipient => recipient.startsAt !== null);

  return (
    <ListGroup>
      {alert.recipients.map(recipient => {
        const rowProps = { recipient, results: listChannelResults(alert, recipient.id) };
        if (recipient.startsAt === null) {
          return <RecipientRow key={recipient.id} {...rowProps} />;
        }
        const startsAtMs = Date.parse(recipient.startsAt) + clockOffsetMs;
        return recipient === nextRecipient ? (
          <NextRecipientRow key={recipient.id} {...rowProps} startsAtMs={startsAtMs} />
        ) : (
          <RecipientRow
            key={recipient.id}
            {...rowProps}
            turnNote={`Their turn is at ${formatClockTime(startsAtMs)}`}
          />
        );
      })}
    </ListGroup>
  );
}
