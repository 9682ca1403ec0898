import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectIsEarphoneOn } from '../../store/preferences/preferencesSlice';
import { EarphoneSwitchRow } from './EarphoneSwitchRow';
import { TriggerCard } from './TriggerCard';
import { VolumeNotice } from './VolumeNotice';

export function EarphoneCard({ onTest }: { onTest: () => void }): ReactElement {
  const navigation = useNavigation();
  const isOn = useStoreSelector(selectIsEarphoneOn);

  return (
    <TriggerCard
      notice={isOn && <VolumeNotice />}
      testAction={{ 'aria-label': 'Test the earphone button', onPress: onTest }}
      action={{
        label: 'How it works',
        icon: 'help-outline',
        onPress: () => navigation.navigate('TriggerGuide', { trigger: 'earphone' }),
      }}
    >
      <EarphoneSwitchRow />
    </TriggerCard>
  );
}
