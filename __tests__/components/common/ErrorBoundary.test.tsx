import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../../src/components/common/ErrorBoundary';

function Content({ shouldThrow }: { shouldThrow: boolean }) {
  if (shouldThrow) {
    throw new Error('Content rendered with shouldThrow=true');
  }
  return <Text>Home</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

it('shows the fallback when a child throws', () => {
  render(<Content shouldThrow />, { wrapper: ErrorBoundary });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

it('renders its children again after Try again', () => {
  render(<Content shouldThrow />, { wrapper: ErrorBoundary });
  screen.rerender(<Content shouldThrow={false} />);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
