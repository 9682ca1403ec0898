import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar, type StatusBarProps } from 'react-native';

/** Sets the status bar only while its screen is focused, since other screens stay mounted. */
export function FocusedStatusBar(props: StatusBarProps): ReactElement | null {
  return useIsFocused() ? <StatusBar {...props} /> : null;
}
