import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './startApplication';

/** Emits one native state change. `fireGestureHandler` can't be used: it always ends the gesture. */
async function changeGestureState(oldState: State, state: State) {
  const { handlerTag } = getByGestureTestId('hold');
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state });
  });
  await advanceTime();
}

export function touchSosButton() {
  return changeGestureState(State.UNDETERMINED, State.BEGAN);
}

export function dragFromSosButton() {
  return changeGestureState(State.BEGAN, State.ACTIVE);
}

export function releaseSosButton() {
  return changeGestureState(State.BEGAN, State.FAILED);
}
