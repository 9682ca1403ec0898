import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useReadiness } from '../../hooks/useReadiness';
import { Banner } from '../common';

export function ReadinessBanner(): ReactElement {
  const navigation = useNavigation();
  const { isReady, title, body } = useReadiness();

  return (
    <Banner
      tone={isReady ? 'success' : 'warning'}
      icon={isReady ? 'verified-user' : 'warning'}
      title={title}
      body={body}
      onPress={() => navigation.navigate('Readiness')}
    />
  );
}
