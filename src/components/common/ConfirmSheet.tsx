import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { BottomSheet } from './BottomSheet';
import { Button, type ButtonVariant } from './Button';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  body?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  cancelLabel?: string;
  isLoading?: boolean;
  /** Shown inside the sheet, because a modal covers toasts. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  title,
  body,
  confirmLabel,
  confirmVariant = 'primary',
  cancelLabel = 'Cancel',
  isLoading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onCancel}>
      {body ? <AppText color="textSecondary">{body}</AppText> : null}
      {children}
      {error ? <Banner tone="danger" title={error} /> : null}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
