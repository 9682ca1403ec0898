import { useEffect, useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { Button, Screen, screenContentStyle } from '../../components/common';
import { PinEntry } from '../../components/pin/PinEntry';
import { useAction } from '../../hooks/useAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { ScreenProps } from '../../navigation/types';
import { selectIsForeground } from '../../store/device/deviceSlice';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectHasVisibleDuressPin } from '../../store/pin/duress';
import type { PinKind } from '../../store/pin/pinRecord';
import { removeDuressPin, setPin } from '../../store/pin/pinThunks';

const WORDING: Record<PinKind, { name: string; title: string; hint: string }> = {
  safety: {
    name: 'Safety PIN',
    title: 'Choose a safety PIN',
    hint: 'Pick one you’ll remember under stress, but not your phone’s passcode.',
  },
  duress: {
    name: 'Duress PIN',
    title: 'Choose a duress PIN',
    hint: 'Use it if you’re forced to end an alert. It secretly warns your contacts.',
  },
};

export function PinSetupScreen({ route }: ScreenProps<'PinSetup'>): ReactElement {
  const { kind } = route.params;
  const { name, title, hint } = WORDING[kind];
  const dispatch = useStoreDispatch();
  const closeScreen = useCloseScreen();
  const isForeground = useStoreSelector(selectIsForeground);
  const canRemove = useStoreSelector(selectHasVisibleDuressPin) && kind === 'duress';
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const removal = useAction(async () => {
    await dispatch(removeDuressPin());
    Toast.show({ type: 'success', text1: 'Duress PIN removed' });
    closeScreen();
  });

  // The current PIN was entered to open this screen, so it must not stay open for someone else.
  useEffect(() => {
    if (!isForeground) {
      closeScreen();
    }
  }, [closeScreen, isForeground]);

  async function submitEntry(pin: string): Promise<string | null> {
    if (firstEntry === null) {
      setFirstEntry(pin);
      return null;
    }
    setFirstEntry(null);
    if (pin !== firstEntry) {
      return 'Those didn’t match. Start again.';
    }
    if (!(await dispatch(setPin(kind, pin)))) {
      return 'Your safety PIN and your duress PIN must be different.';
    }
    Toast.show({ type: 'success', text1: `${name} saved` });
    closeScreen();
    return null;
  }

  return (
    <Screen
      title={name}
      isScrollable={false}
      contentStyle={screenContentStyle}
      headerAction={
        canRemove && <Button label="Remove" variant="ghost" onPress={removal.runAction} />
      }
    >
      <PinEntry
        title={firstEntry === null ? title : 'Enter it again'}
        hint={firstEntry === null ? hint : 'Once more, to be sure.'}
        onSubmit={submitEntry}
      />
    </Screen>
  );
}
