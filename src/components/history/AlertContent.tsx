import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Alert } from '../../api/types';
import { radii, spacing } from '../../theme';
import { AppText, Card } from '../common';
import { AuthenticatedImage } from '../photo/AuthenticatedImage';

function TextCard({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodyLarge" selectable>
        {text}
      </AppText>
    </Card>
  );
}

/** The message, the timer note and the photo, where the alert has them. */
export function AlertContent({ alert }: { alert: Alert }): ReactElement {
  return (
    <>
      {alert.message !== '' && <TextCard label="Your message" text={alert.message} />}
      {alert.note !== '' && <TextCard label="Your timer note" text={alert.note} />}
      {alert.photoUrl !== null && (
        <AuthenticatedImage
          path={alert.photoUrl}
          aria-label="Photo sent with this alert"
          style={styles.photo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.card },
});
