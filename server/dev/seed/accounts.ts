import type { Insertable } from 'kysely';
import type { Plan, Users } from '../../src/db/schema.generated.js';

export const SEED_PASSWORD = 'holdfast-dev';

export interface SeedContact {
  name: string;
  phone: string | null;
  email: string | null;
  receivesCheckIn: boolean;
}

export interface SeedAccount {
  profile: Omit<Insertable<Users>, 'passwordHash' | 'createdAt'>;
  plan: Plan;
  message: string;
  contacts: SeedContact[];
}

const LONDON = { countryCode: 'GB', emergencyNumber: '999', timeZone: 'Europe/London' };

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
  },
];
