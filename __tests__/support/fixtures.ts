import type {
  Alert,
  AlertSettings,
  CheckInSchedule,
  Contact,
  Delivery,
  Entitlement,
  Recipient,
  User,
} from '../../src/api/types';

/** The fake clock starts here in every test: a Friday, 21:00 in London. */
export const START_TIME = '2027-01-15T21:00:00.000Z';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'maya@example.com',
    name: 'Maya Lindqvist',
    phone: '+447700900001',
    countryCode: 'GB',
    emergencyNumber: '999',
    timeZone: 'Europe/London',
    homeAddress: '',
    accessNotes: '',
    medicalNotes: '',
    lastTestAlertAt: null,
    isDeletionPending: false,
    createdAt: START_TIME,
    ...overrides,
  };
}

export function createContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: 'contact-1',
    name: 'Sam Okafor',
    phone: '+447700900123',
    email: 'sam@example.com',
    useSms: true,
    useCall: true,
    useEmail: true,
    receivesCheckIn: true,
    order: 0,
    optedOutChannels: [],
    failedChannels: [],
    createdAt: START_TIME,
    ...overrides,
  };
}

export function createSettings(overrides: Partial<AlertSettings> = {}): AlertSettings {
  return {
    message: '',
    mode: 'simultaneous',
    sequentialWaitSec: 120,
    autodial: false,
    includePhoto: true,
    liveUpdates: true,
    updateIntervalMin: 5,
    ...overrides,
  };
}

export function createEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return { plan: 'free', active: false, expiresAt: null, source: 'default', ...overrides };
}

export function createSchedule(overrides: Partial<CheckInSchedule> = {}): CheckInSchedule {
  return {
    times: ['09:00'],
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    remindersEnabled: false,
    missedAlertEnabled: false,
    graceMin: 60,
    pausedUntil: null,
    timeZone: 'Europe/London',
    upcoming: [],
    serverTime: new Date().toISOString(),
    ...overrides,
  };
}

export function createRecipient(overrides: Partial<Recipient> = {}): Recipient {
  return {
    id: 'recipient-1',
    contactId: 'contact-1',
    name: 'Sam Okafor',
    startsAt: null,
    respondedAt: null,
    ...overrides,
  };
}

export function createDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    id: 'delivery-1',
    alertId: 'alert-1',
    recipientId: 'recipient-1',
    contactId: 'contact-1',
    channel: 'email',
    round: 1,
    state: 'sent',
    providerId: null,
    error: null,
    attemptedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** An active alert that has just been emailed to Sam. */
export function createAlert(overrides: Partial<Alert> = {}): Alert {
  const now = new Date().toISOString();
  return {
    id: 'alert-1',
    reason: 'button',
    state: 'sent',
    mode: 'simultaneous',
    message: '',
    note: '',
    location: null,
    photoUrl: null,
    triggeredAt: now,
    createdAt: now,
    cancelWindowRemainingMs: 0,
    dispatchedAt: now,
    resolvedAt: null,
    resolution: null,
    resolvedByName: null,
    recipients: [createRecipient()],
    deliveries: [createDelivery()],
    serverTime: now,
    ...overrides,
  };
}
