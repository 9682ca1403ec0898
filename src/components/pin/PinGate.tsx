import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectHasDiscreetAlert } from '../../store/alerts/alertSelectors';
import { useStoreSelector } from '../../store/hooks';
import { selectIsPinPromptOpen } from '../../store/pin/pinSlice';
import { DiscreetThemeProvider } from '../../theme';
import { PinPrompt } from './PinPrompt';

/** Covers `children` with the PIN prompt. It is no `Modal`: iOS can't open one as a sheet closes. */
export function PinGate({ children }: { children: ReactNode }): ReactElement {
  const isPromptOpen = useStoreSelector(selectIsPinPromptOpen);
  const isDiscreet = useStoreSelector(selectHasDiscreetAlert);

  return (
    <>
      <View aria-hidden={isPromptOpen} collapsable={false} style={styles.content}>
        {children}
      </View>
      <DiscreetThemeProvider isEnabled={isDiscreet}>
        {isPromptOpen && <PinPrompt />}
      </DiscreetThemeProvider>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
