import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { startTriggerTest } from '../../store/triggers/testMode';
import {
  selectTriggerTest,
  testEnded,
  type TestableTrigger,
} from '../../store/triggers/triggersSlice';
import { TestSheet } from './TestSheet';

interface TriggerTestControls {
  startTest: (trigger: TestableTrigger) => Promise<void>;
  /** Render it anywhere in the screen. */
  testSheet: ReactElement | null;
}

/** Call it once in a screen. The test ends when that screen loses focus. */
export function useTriggerTest(): TriggerTestControls {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const test = useStoreSelector(selectTriggerTest);

  useFocusEffect(
    useCallback(
      () => () => {
        dispatch(testEnded());
      },
      [dispatch],
    ),
  );

  const { runAction: startTest } = useAction(async (trigger: TestableTrigger) => {
    await dispatch(startTriggerTest(trigger));
    // An alert can open above this screen while the PIN is being entered.
    if (!navigation.isFocused()) {
      dispatch(testEnded());
    }
  });

  return { startTest, testSheet: isFocused && test ? <TestSheet test={test} /> : null };
}
