import { render, screen } from '@testing-library/react-native';

import { AppText } from '../../src/components/common/AppText';
import { AppThemeProvider } from '../../src/theme';

it('applies the preference of the nearest provider', () => {
  render(
    <AppThemeProvider preference="light">
      <AppText>Outer</AppText>
      <AppThemeProvider preference="dark">
        <AppText>Inner</AppText>
      </AppThemeProvider>
    </AppThemeProvider>,
  );

  expect(screen.getByText('Outer')).toHaveStyle({ color: '#0F172A' });
  expect(screen.getByText('Inner')).toHaveStyle({ color: '#F8FAFC' });
});
