import type { ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Screen,
  ScreenIntro,
  SectionHeader,
} from '../../components/common';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/types';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import type { PinKind } from '../../store/pin/pinRecord';
import { selectIsPinEnabled } from '../../store/pin/pinSlice';
import { removePins } from '../../store/pin/pinThunks';
import { requirePin } from '../../store/pin/requirePin';

function PinRules(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon="lock"
        title="Needed to stop"
        subtitle="Ending an alert, cancelling or extending a timer, or changing anything while one runs"
      />
      <ListRow
        icon="bolt"
        iconTone="success"
        title="Never needed to send"
        subtitle="Or to cancel in the first 5 seconds"
      />
      <ListRow
        icon="smartphone"
        iconTone="neutral"
        title="Stays on this phone"
        subtitle="It works with no signal"
      />
    </ListGroup>
  );
}

export function SafetyPinScreen({ navigation }: ScreenProps<'SafetyPin'>): ReactElement {
  const dispatch = useStoreDispatch();
  const isPinEnabled = useStoreSelector(selectIsPinEnabled);
  const setup = useAction(async (kind: PinKind) => {
    await dispatch(requirePin());
    navigation.navigate('PinSetup', { kind });
  });
  const removal = useAction(async () => {
    await dispatch(requirePin());
    await dispatch(removePins());
    Toast.show({ type: 'success', text1: 'Safety PIN turned off' });
  });

  if (!isPinEnabled) {
    return (
      <Screen
        title="Safety PIN"
        footer={<Button label="Set a safety PIN" onPress={() => setup.runAction('safety')} />}
      >
        <ScreenIntro
          icon="shield"
          tone="info"
          title="Only you can call it off"
          body="With a safety PIN, someone who takes your phone can’t tell your contacts that you’re safe."
        />
        <PinRules />
      </Screen>
    );
  }

  return (
    <Screen title="Safety PIN">
      <Banner
        tone="success"
        icon="verified-user"
        title="Your safety PIN is on"
        body="Only you can end an alert or a timer."
      />
      <ListGroup>
        <ListRow
          icon="dialpad"
          title="Change safety PIN"
          onPress={() => setup.runAction('safety')}
        />
        {/* Whether a duress PIN is set is not shown, since anyone can open this screen. */}
        <ListRow
          icon="visibility-off"
          title="Duress PIN"
          subtitle="An optional second PIN"
          onPress={() => setup.runAction('duress')}
        />
        <ListRow
          icon="help"
          iconTone="neutral"
          title="Forgot your PIN?"
          subtitle="Reset it with your password"
          onPress={() => navigation.navigate('PinReset')}
        />
        <ListRow
          icon="lock-open"
          title="Turn off safety PIN"
          isDestructive
          hasChevron={false}
          onPress={removal.runAction}
        />
      </ListGroup>
      <SectionHeader title="How it works" />
      <PinRules />
    </Screen>
  );
}
