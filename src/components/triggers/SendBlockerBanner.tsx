import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSendBlocker } from '../../store/triggers/selectSendBlocker';
import { Banner } from '../common';

const BLOCKERS = {
  session: { title: 'Sign in again', screen: 'Reauthenticate' },
  contacts: { title: 'Add a contact first', screen: 'ContactForm' },
} as const;

export function SendBlockerBanner(): ReactElement | null {
  const navigation = useNavigation();
  const blocker = useAppSelector(selectSendBlocker);

  return (
    blocker && (
      <Banner
        tone="warning"
        title={BLOCKERS[blocker].title}
        body="Holdfast can’t alert anyone until you do."
        onPress={() => navigation.navigate(BLOCKERS[blocker].screen)}
      />
    )
  );
}
