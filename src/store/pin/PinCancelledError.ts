/** The user closed the PIN prompt, so the guarded action didn't run. */
export class PinCancelledError extends Error {
  constructor() {
    super('The PIN prompt was closed without a valid PIN');
    this.name = 'PinCancelledError';
  }
}
