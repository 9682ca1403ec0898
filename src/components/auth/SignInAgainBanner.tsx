import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../common';

export function SignInAgainBanner(): ReactElement {
  const navigation = useNavigation();

  return (
    <Banner
      tone="warning"
      title="Sign in again"
      body="Holdfast can’t send alerts until you do."
      onPress={() => navigation.navigate('Reauthenticate')}
    />
  );
}
