import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../components/common';
import { useCloseScreen } from './useCloseScreen';

interface DiscardPrompt {
  /** Render it anywhere in the screen. */
  discardPrompt: ReactElement;
  /** Goes back without asking, for use after a save. */
  leaveScreen: () => void;
}

/** Asks before the back arrow, the back gesture or Android's back button discards typed text. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function leaveScreen(): void {
    isLeavingRef.current = true;
    closeScreen();
  }

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  const discardPrompt = (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title="Discard your changes?"
      body="What you entered hasn’t been saved."
      confirmLabel="Discard"
      confirmVariant="danger"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardPrompt, leaveScreen };
}
