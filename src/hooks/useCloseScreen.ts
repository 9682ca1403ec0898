import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that removes this screen. `goBack` would remove an alert opened above it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();

  return useCallback(
    () => navigation.dispatch(state => ({ ...StackActions.pop(), target: state.key })),
    [navigation],
  );
}
