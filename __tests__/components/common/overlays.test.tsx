import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ConfirmSheet, ToastHost } from '../../../src/components/common';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <NavigationContainer>{children}</NavigationContainer>
    </SafeAreaInsetsContext>
  );
}

describe('ConfirmSheet', () => {
  function renderSheet() {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    render(<ConfirmSheet isVisible title="Delete Dad?" confirmLabel="Delete" {...handlers} />, {
      wrapper: Providers,
    });
    return handlers;
  }

  it('confirms when the confirm button is pressed', () => {
    const { onConfirm } = renderSheet();

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('cancels on the Android back button', () => {
    const { onCancel } = renderSheet();

    fireEvent(screen.getByRole('heading', { name: 'Delete Dad?' }), 'requestClose');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('ToastHost', () => {
  it('shows a toast as an alert', () => {
    render(<ToastHost />, { wrapper: Providers });

    act(() => Toast.show({ type: 'error', text1: 'Add a contact first' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Add a contact first');
  });

  it('dismisses a toast on a tap', () => {
    render(<ToastHost />, { wrapper: Providers });
    act(() => Toast.show({ type: 'success', text1: 'Saved' }));

    fireEvent.press(screen.getByText('Saved'));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('hides a dismissed toast from screen readers', () => {
    render(<ToastHost />, { wrapper: Providers });
    act(() => Toast.show({ type: 'success', text1: 'Saved' }));

    act(() => Toast.hide());

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });
});
