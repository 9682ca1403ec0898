import type { Insertable } from 'kysely';
import type { AlertReason, AlertResolution, Plan, Users } from '../../src/db/schema.generated.js';

export const SEED_PASSWORD = 'holdfast-dev';

interface SeedContact {
  name: string;
  phone: string | null;
  email: string | null;
  receivesCheckIn: boolean;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface SeedAlert {
  reason: AlertReason;
  resolution: AlertResolution;
  ageHours: number;
  coordinates: Coordinates;
  note?: string;
  responderName?: string;
  /** The contact whose text and call failed. */
  unreachedName?: string;
}

export interface SeedAccount {
  profile: Omit<Insertable<Users>, 'passwordHash' | 'createdAt'>;
  plan: Plan;
  message: string;
  contacts: SeedContact[];
  alerts: SeedAlert[];
  checkIns: { ageHours: number; coordinates: Coordinates }[];
}

const LONDON = { countryCode: 'GB', emergencyNumber: '999', timeZone: 'Europe/London' };
const REGENTS_CANAL = { lat: 51.5331, lng: -0.0987 };
const HAMPSTEAD_HEATH = { lat: 51.5608, lng: -0.1631 };
const KINGS_CROSS = { lat: 51.5308, lng: -0.1238 };

/** The numbers are in Ofcom's range for drama, so none of them reaches a real phone. */
export const SEED_ACCOUNTS: SeedAccount[] = [
  {
    profile: {
      ...LONDON,
      email: 'free@holdfast.test',
      name: 'Tom Adeyemi',
      phone: '+447700900002',
    },
    plan: 'free',
    message: 'On a late shift. Please ring me.',
    contacts: [
      {
        name: 'Grace Adeyemi',
        phone: '+447700900234',
        email: 'grace@example.com',
        receivesCheckIn: true,
      },
      { name: 'Leo Marsh', phone: null, email: 'leo@example.com', receivesCheckIn: false },
    ],
    alerts: [
      { reason: 'button', resolution: 'stopped', ageHours: 212.4, coordinates: KINGS_CROSS },
    ],
    checkIns: [{ ageHours: 14.2, coordinates: KINGS_CROSS }],
  },
  {
    profile: {
      ...LONDON,
      email: 'paid@holdfast.test',
      name: 'Maya Lindqvist',
      phone: '+447700900001',
      homeAddress: 'Flat 4, 18 Lockside Walk, London N1',
      accessNotes: 'The neighbour in Flat 3 has a spare key.',
      medicalNotes: 'Asthma. Inhaler in the front pocket of my bag.',
    },
    plan: 'monthly',
    message: 'Walking home, please call',
    contacts: [
      {
        name: 'Sam Okafor',
        phone: '+447700900123',
        email: 'sam@example.com',
        receivesCheckIn: false,
      },
      { name: 'Priya Nair', phone: null, email: 'priya@example.com', receivesCheckIn: true },
      { name: 'Dad', phone: '+447700900456', email: null, receivesCheckIn: false },
    ],
    alerts: [
      {
        reason: 'button',
        resolution: 'safe',
        ageHours: 142.1,
        coordinates: REGENTS_CANAL,
        responderName: 'Sam Okafor',
      },
      {
        reason: 'timer',
        resolution: 'stopped',
        ageHours: 171.8,
        coordinates: HAMPSTEAD_HEATH,
        note: 'Running on the Heath, back within the hour',
        unreachedName: 'Dad',
      },
      { reason: 'bluetooth', resolution: 'cancelled', ageHours: 301.3, coordinates: KINGS_CROSS },
      { reason: 'test', resolution: 'expired', ageHours: 489.2, coordinates: REGENTS_CANAL },
    ],
    checkIns: [
      { ageHours: 3.4, coordinates: KINGS_CROSS },
      { ageHours: 26.1, coordinates: REGENTS_CANAL },
      { ageHours: 50.7, coordinates: REGENTS_CANAL },
    ],
  },
];
