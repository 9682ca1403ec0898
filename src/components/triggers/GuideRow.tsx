import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '../../store/hooks';
import { selectSendBlocker } from '../../store/triggers/selectSendBlocker';
import { getTriggerGuide } from '../../utils/triggers/guides';
import type { GuideName } from '../../utils/triggers/TriggerGuide';
import { Chip, ListRow } from '../common';

/** "Available" and not "Ready": the app can't see the assistant's settings or the home screen. */
function AvailabilityChip({ isLimited }: { isLimited?: boolean }): ReactElement {
  const blocker = useStoreSelector(selectSendBlocker);

  if (blocker) {
    return <Chip label="Can’t send" tone="warning" icon="block" />;
  }
  return isLimited ? (
    <Chip label="Limited" icon="info-outline" />
  ) : (
    <Chip label="Available" tone="success" icon="check" />
  );
}

export function GuideRow({ trigger }: { trigger: GuideName }): ReactElement {
  const navigation = useNavigation();
  const { icon, title, summary, isLimited } = getTriggerGuide(trigger, useServices().device);

  return (
    <ListRow
      icon={icon}
      title={title}
      titleBadge={<AvailabilityChip isLimited={isLimited} />}
      subtitle={summary}
      onPress={() => navigation.navigate('TriggerGuide', { trigger })}
    />
  );
}
