import type { AlertMessageInput } from '../../../src/alerts/messages/message-input.js';

const NOW = new Date('2027-01-15T21:00:05Z');
export const MAP_URL = 'https://maps.google.com/?q=51.5007%2C-0.1246';
export const PAGE_URL = 'https://holdfast.example/a/0123abcd';

export const FIX = {
  lat: 51.5007,
  lng: -0.1246,
  accuracyM: 12,
  capturedAt: '2027-01-15T21:00:00.000Z',
  isApproximate: false,
  batteryPercent: null,
};

export const DELIVERY_KINDS = [
  'sos',
  'location_update',
  'updates_stopped',
  'all_clear',
  'contact_resolution',
] as const;

const ENDING_BY_KIND: Record<string, Partial<AlertMessageInput['alert']>> = {
  all_clear: { resolution: 'safe', resolvedAt: NOW },
  contact_resolution: { resolution: 'contact', resolvedAt: NOW, resolvedByName: 'Sam Okafor' },
};

interface Overrides extends Partial<Omit<AlertMessageInput, 'user' | 'alert'>> {
  user?: Partial<AlertMessageInput['user']>;
  alert?: Partial<AlertMessageInput['alert']>;
}

/** Returns the first SOS for a button press by Maya at 21:00 in London, with `overrides` applied. */
export function createMessageInput({
  kind = 'sos',
  user,
  alert,
  ...overrides
}: Overrides = {}): AlertMessageInput {
  return {
    kind,
    round: 1,
    hasResponse: false,
    hasOtherDuressAlert: false,
    now: NOW,
    publicUrl: 'https://holdfast.example',
    linkToken: '0123abcd',
    optOutToken: '4567ef89',
    channels: ['sms', 'call', 'email'],
    hasNewLocation: true,
    user: {
      name: 'Maya Lindqvist',
      email: 'maya@example.com',
      phone: '+447700900001',
      timeZone: 'Europe/London',
      emergencyNumber: '999',
      ...user,
    },
    alert: {
      reason: 'button',
      message: '',
      note: '',
      location: FIX,
      photoId: null,
      triggeredAt: new Date('2027-01-15T21:00:00Z'),
      resolvedAt: null,
      endingPressedAt: null,
      resolution: null,
      resolvedByName: null,
      ...ENDING_BY_KIND[kind],
      ...alert,
    },
    ...overrides,
  };
}
