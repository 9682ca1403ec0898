import type { ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useAppTheme } from '../../theme';
import type { AlertedContact } from '../../utils/alerts/alertedContacts';
import { listChannelResults, type ChannelResult } from '../../utils/alerts/deliveryResults';
import { describeResultError, getResultLabel } from '../../utils/alerts/deliveryWording';
import { CHANNEL_LABELS } from '../../utils/labels';
import { formatClockTime } from '../../utils/time';
import { AppText, Avatar, Chip, ChipRow, ListRow } from '../common';

const CHIP_ANIMATION = ZoomIn.duration(220);

interface RecipientRowProps {
  contact: AlertedContact;
  /** In sequential mode, says when this contact's turn starts. */
  turnNote?: string;
}

function listNotes({ contact, turnNote }: RecipientRowProps, results: ChannelResult[]): string[] {
  const notes = [
    contact.respondedAt && `Responded at ${formatClockTime(contact.respondedAt)}`,
    turnNote,
    ...results.map(describeResultError),
    results.length === 0 ? 'Their alerts are switched off' : null,
  ];
  return [...new Set(notes.flatMap(note => note ?? []))];
}

/** On the free plan, two skipped channels would otherwise push the email to a second line. */
function moveSkippedToEnd(results: ChannelResult[]): ChannelResult[] {
  return [
    ...results.filter(result => result.state !== 'skipped'),
    ...results.filter(result => result.state === 'skipped'),
  ];
}

export function RecipientRow(props: RecipientRowProps): ReactElement {
  const { isDiscreet } = useAppTheme();
  const hasAvatar = !useIsCompactWindow() && !isDiscreet;
  const { contact } = props;
  const results = listChannelResults(contact);
  const notes = listNotes(props, results);
  const spokenResults = results.map(
    result => `${CHANNEL_LABELS[result.channel].label}: ${getResultLabel(result).label}`,
  );

  return (
    <ListRow
      accessible
      role="group"
      aria-label={[contact.name, ...spokenResults, ...notes].join('. ')}
      title={contact.name}
      leading={hasAvatar && <Avatar name={contact.name} />}
    >
      <ChipRow>
        {moveSkippedToEnd(results).map(result => {
          const { label, tone } = getResultLabel(result);
          return (
            <Animated.View key={`${result.channel}:${label}`} entering={CHIP_ANIMATION}>
              <Chip label={label} tone={tone} icon={CHANNEL_LABELS[result.channel].icon} />
            </Animated.View>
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
