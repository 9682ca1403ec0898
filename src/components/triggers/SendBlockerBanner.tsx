import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectSendBlocker } from '../../store/triggers/selectSendBlocker';
import { SignInAgainBanner } from '../auth/SignInAgainBanner';
import { Banner } from '../common';

export function SendBlockerBanner(): ReactElement | null {
  const navigation = useNavigation();
  const blocker = useStoreSelector(selectSendBlocker);

  if (blocker === 'session') {
    return <SignInAgainBanner />;
  }
  return (
    blocker && (
      <Banner
        tone="warning"
        title="Add a contact first"
        body="Holdfast can’t alert anyone until you do."
        onPress={() => navigation.navigate('ContactForm')}
      />
    )
  );
}
