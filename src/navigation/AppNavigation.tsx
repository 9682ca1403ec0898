import {
  CommonActions,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { PinGate } from '../components/pin/PinGate';
import { useStoreDispatch, useStoreSelector } from '../store/hooks';
import { screenRequestHandled, selectScreenRequest } from '../store/navigation/navigationSlice';
import { selectAppStage } from '../store/session/sessionSlice';
import { createNavigationTheme, useAppTheme } from '../theme';
import { RootNavigator } from './RootNavigator';

/** Mounts the navigator and carries out the store's screen requests. */
export function AppNavigation(): ReactElement {
  const dispatch = useStoreDispatch();
  const theme = useAppTheme();
  const navigationRef = useNavigationContainerRef();
  const request = useStoreSelector(selectScreenRequest);
  const stage = useStoreSelector(selectAppStage);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (request && isReady && stage === 'main') {
      Keyboard.dismiss();
      navigationRef.dispatch(CommonActions.navigate(request.name, request.params, { pop: true }));
      dispatch(screenRequestHandled());
    }
  }, [dispatch, isReady, navigationRef, request, stage]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={createNavigationTheme(theme)}
      onReady={() => setIsReady(true)}
    >
      <PinGate>
        <RootNavigator />
      </PinGate>
    </NavigationContainer>
  );
}
