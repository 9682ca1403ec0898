import type { ReactElement } from 'react';
import { Screen } from '../../components/common';

export function OnboardingScreen(): ReactElement {
  return <Screen title="Onboarding" />;
}
