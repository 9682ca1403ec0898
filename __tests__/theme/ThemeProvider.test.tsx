import { render, screen } from '@testing-library/react-native';

import { AppText } from '../../src/components/common/AppText';
import { ThemeProvider } from '../../src/theme';

it('applies the preference of the nearest provider', () => {
  render(
    <ThemeProvider preference="light">
      <AppText>Outer</AppText>
      <ThemeProvider preference="dark">
        <AppText>Inner</AppText>
      </ThemeProvider>
    </ThemeProvider>,
  );

  expect(screen.getByText('Outer')).toHaveStyle({ color: '#0F172A' });
  expect(screen.getByText('Inner')).toHaveStyle({ color: '#F8FAFC' });
});
