import { AccessibilityInfo } from 'react-native';

/** Returns an array that collects what is sent to the screen reader from now on. */
export function recordAnnouncements() {
  const messages: string[] = [];
  jest
    .spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions')
    .mockImplementation(message => messages.push(message));
  return messages;
}
