import { useState } from 'react';
import { showError } from './showError';

interface Action<Args extends unknown[]> {
  /** Never rejects: a failure is shown as a toast. */
  runAction: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

/** Wraps what a button does, with its progress and its error. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args: Args): Promise<void> {
    setIsRunning(true);
    await action(...args).catch(showError);
    setIsRunning(false);
  }

  return { runAction, isRunning };
}
