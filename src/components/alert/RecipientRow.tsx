import type { ReactElement } from 'react';
import type { Recipient } from '../../api/types';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useAppTheme } from '../../theme';
import type { ChannelResult } from '../../utils/alerts/deliveryResults';
import { describeResultError, getResultLabel } from '../../utils/alerts/deliveryWording';
import { CHANNEL_LABELS } from '../../utils/labels';
import { formatClockTime } from '../../utils/time';
import { AppText, Avatar, Chip, ChipRow, FadeInView, ListRow } from '../common';

interface RecipientRowProps {
  recipient: Recipient;
  results: ChannelResult[];
  /** In sequential mode, says when this recipient's turn starts. */
  turnNote?: string;
}

function listNotes({ recipient, results, turnNote }: RecipientRowProps): string[] {
  const notes = [
    recipient.respondedAt && `Responded at ${formatClockTime(recipient.respondedAt)}`,
    turnNote,
    ...results.map(describeResultError),
    results.length === 0 ? 'Their alerts are switched off' : null,
  ];
  return [...new Set(notes.flatMap(note => note ?? []))];
}

export function RecipientRow(props: RecipientRowProps): ReactElement {
  const { isDiscreet } = useAppTheme();
  const hasAvatar = !useIsNarrowWindow() && !isDiscreet;
  const { recipient, results } = props;
  const notes = listNotes(props);
  const spokenResults = results.map(
    result => `${CHANNEL_LABELS[result.channel].label}: ${getResultLabel(result).label}`,
  );

  return (
    <ListRow
      accessible
      role="group"
      aria-label={[recipient.name, ...spokenResults, ...notes].join('. ')}
      title={recipient.name}
      leading={hasAvatar && <Avatar name={recipient.name} />}
    >
      <ChipRow>
        {results.map(result => {
          const { label, tone } = getResultLabel(result);
          return (
            <FadeInView key={`${result.channel}:${label}`}>
              <Chip label={label} tone={tone} icon={CHANNEL_LABELS[result.channel].icon} />
            </FadeInView>
          );
        })}
      </ChipRow>
      {notes.map(note => (
        <AppText key={note} variant="caption" color="textSecondary">
          {note}
        </AppText>
      ))}
    </ListRow>
  );
}
