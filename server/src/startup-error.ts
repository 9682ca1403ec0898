/** A fault that the operator can correct. Each line of `message` names a setting or a command. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** Ends the process. A `StartupError` is printed without a stack trace. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
