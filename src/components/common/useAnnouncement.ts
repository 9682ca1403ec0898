import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, VoiceOver speaks only the last of the statuses that arrive together.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Sends `message` to the screen reader each time it changes. `aria-live` is Android-only. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
