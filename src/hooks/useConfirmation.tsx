import { useState, type ComponentProps, type ReactElement } from 'react';
import { useAction } from './useAction';
import { ConfirmSheet } from '../components/common';

type SheetContent = Pick<
  ComponentProps<typeof ConfirmSheet>,
  'title' | 'body' | 'confirmLabel' | 'confirmVariant' | 'children'
>;

interface ConfirmationOptions extends SheetContent {
  /** Runs once the sheet has closed, because the sheet would cover a PIN prompt or a toast. */
  onConfirm: () => Promise<unknown>;
}

export interface Confirmation {
  requestConfirmation: () => void;
  /** Render it anywhere in the screen. */
  confirmationSheet: ReactElement;
  isRunning: boolean;
}

/** Asks in a sheet before it runs an action. A failure is shown as a toast. */
export function useConfirmation({ onConfirm, ...content }: ConfirmationOptions): Confirmation {
  const [isVisible, setIsVisible] = useState(false);
  const { runAction, isRunning } = useAction(() => {
    setIsVisible(false);
    return onConfirm();
  });

  return {
    requestConfirmation: () => setIsVisible(true),
    confirmationSheet: (
      <ConfirmSheet
        isVisible={isVisible}
        onConfirm={runAction}
        onCancel={() => setIsVisible(false)}
        {...content}
      />
    ),
    isRunning,
  };
}
