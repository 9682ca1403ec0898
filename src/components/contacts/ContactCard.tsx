import type { ReactElement } from 'react';
import { StyleSheet, type AccessibilityActionEvent } from 'react-native';
import type { Contact, Plan } from '../../api/types';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { selectPlan } from '../../store/entitlement/entitlementSlice';
import { useStoreSelector } from '../../store/hooks';
import { shadows, useAppTheme } from '../../theme';
import { canReceiveCheckIns, listReachableChannels } from '../../utils/contacts/contactChannels';
import { listContactProblems } from '../../utils/contacts/contactProblems';
import { CHANNEL_LABELS } from '../../utils/labels';
import { formatPhone } from '../../utils/forms/phoneNumbers';
import { AppText, Avatar, Card, Icon, ListRow, Touchable } from '../common';
import { ChannelChips } from './ChannelChips';

/** Lets a scroll or a swipe that starts on the handle go ahead without lifting the card. */
const DRAG_DELAY_MS = 120;

export interface ContactAction {
  name: string;
  label: string;
  onActivate: () => void;
}

interface ContactCardProps {
  contact: Contact;
  /** Counted from 1. Given only when the order matters. */
  position?: number;
  isDragging: boolean;
  /** What a screen reader offers in place of dragging and swiping. */
  actions: ContactAction[];
  onPress: () => void;
  /** Omitted when there is nothing to reorder. */
  onDragStart?: () => void;
}

/** Returns one address, and prefers one that `plan` uses. */
function formatAddress({ phone, email }: Contact, plan: Plan): string {
  const phoneText = phone && formatPhone(phone);
  return (plan === 'free' ? (email ?? phoneText) : (phoneText ?? email)) ?? '';
}

function createAccessibilityLabel(title: string, contact: Contact, plan: Plan): string {
  return [
    title,
    formatAddress(contact, plan),
    ...listReachableChannels(contact, plan).map(channel => CHANNEL_LABELS[channel].label),
    ...(canReceiveCheckIns(contact) ? ['Check-ins'] : []),
    ...listContactProblems(contact, plan).map(problem => problem.title),
  ].join(', ');
}

export function ContactCard({
  contact,
  position,
  isDragging,
  actions,
  onPress,
  onDragStart,
}: ContactCardProps): ReactElement {
  const { colors } = useAppTheme();
  const plan = useStoreSelector(selectPlan);
  const hasAvatar = !useIsCompactWindow();
  const title = position ? `${position} · ${contact.name}` : contact.name;

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find(({ name }) => name === nativeEvent.actionName)?.onActivate();
  }

  return (
    <Card style={[styles.card, isDragging && { ...shadows.raised, borderColor: colors.primary }]}>
      <ListRow
        title={title}
        subtitle={formatAddress(contact, plan)}
        leading={hasAvatar && <Avatar name={contact.name} />}
        hasChevron={!onDragStart}
        aria-label={createAccessibilityLabel(title, contact, plan)}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAction}
        onPress={onPress}
        style={[styles.row, onDragStart && styles.rowBeforeHandle]}
      >
        <ChannelChips contact={contact} plan={plan} />
        {listContactProblems(contact, plan).map(problem => (
          <AppText key={problem.title} variant="label" color={problem.tone}>
            {problem.title}
          </AppText>
        ))}
      </ListRow>
      {onDragStart && (
        <Touchable
          aria-hidden
          tabIndex={-1}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={onDragStart}
          style={styles.handle}
        >
          <Icon name="drag-indicator" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  row: { flex: 1 },
  rowBeforeHandle: { paddingRight: 0 },
  handle: { alignItems: 'center', justifyContent: 'center' },
});
