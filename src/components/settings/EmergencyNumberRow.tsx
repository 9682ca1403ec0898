import { useState, type ReactElement } from 'react';
import { useStoreSelector } from '../../store/hooks';
import { selectUnsentEmergencyNumber } from '../../store/region/regionSelectors';
import { selectEmergencyNumber } from '../../store/region/selectEmergencyNumber';
import { AppText, ListRow } from '../common';
import { EmergencyNumberSheet } from './EmergencyNumberSheet';

export function EmergencyNumberRow(): ReactElement {
  const emergencyNumber = useStoreSelector(selectEmergencyNumber);
  const isUnsent = useStoreSelector(selectUnsentEmergencyNumber) !== null;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        icon="local-police"
        title="Emergency number"
        subtitle={isUnsent ? 'Only on this phone so far' : 'Your contacts see it too'}
        trailing={
          <AppText variant="rowTitle" color="primary">
            {emergencyNumber}
          </AppText>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <EmergencyNumberSheet
          title="Emergency number"
          body="The number for the emergency services where you are. When you travel, Holdfast offers to change it."
          defaultNumber={emergencyNumber}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
