const PASSWORD = 'holdfast-dev';

/** The accounts that the server's dev entry seeds. */
export const TEST_LOGINS = {
  free: { email: 'free@holdfast.test', password: PASSWORD },
  paid: { email: 'paid@holdfast.test', password: PASSWORD },
} as const;
