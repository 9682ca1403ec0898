import type { ReadinessInput, ReadinessItem } from './types';

export function checkConnection({ isConnected, contacts }: ReadinessInput): ReadinessItem[] {
  if (isConnected) {
    return [];
  }
  const hasPhoneNumber = contacts?.some(contact => contact.phone !== null);
  return [
    {
      id: 'connection',
      status: 'problem',
      icon: 'cloud-off',
      title: 'No connection',
      body: hasPhoneNumber
        ? 'An SOS opens a text for you to send.'
        : 'No contact has a number to text instead.',
    },
  ];
}
