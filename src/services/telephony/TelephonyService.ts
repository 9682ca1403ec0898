/**
 * Each method resolves with whether the system app opened, and never rejects. Neither opens while
 * the app is in the background.
 */
export interface TelephonyService {
  /** Prefills `phoneNumber`. The user still has to start the call. */
  openDialer: (phoneNumber: string) => Promise<boolean>;
  /** Prefills one message to all of `phoneNumbers`. The user still has to send it. */
  openSmsComposer: (phoneNumbers: readonly string[], body: string) => Promise<boolean>;
}
