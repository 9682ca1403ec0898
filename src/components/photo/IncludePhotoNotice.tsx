import type { ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectIsPhotoIncluded } from '../../store/settings/alertSettingsSlice';
import { Banner } from '../common';
import { useSaveSettings } from '../settings/useSaveSettings';

export function IncludePhotoNotice(): ReactElement | null {
  const isPhotoIncluded = useStoreSelector(selectIsPhotoIncluded);
  const saveSettings = useSaveSettings();

  if (isPhotoIncluded) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="no-photography"
      title="Include photo is off"
      body="No photo goes with your SOS until it’s on."
      action={{ label: 'Turn it on', onPress: () => saveSettings({ includePhoto: true }) }}
    />
  );
}
