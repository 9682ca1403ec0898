import type { ReactElement } from 'react';
import { selectPermissions } from '../../store/device/deviceSlice';
import { enablePermission } from '../../store/device/permissionThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { Banner } from '../common';

/** Appears without the location permission. `body` says what the user's contacts miss. */
export function LocationNotice({ body }: { body: string }): ReactElement | null {
  const dispatch = useStoreDispatch();
  const { location = 'granted' } = useStoreSelector(selectPermissions);

  return location === 'granted' ? null : (
    <Banner
      tone="warning"
      icon="location-off"
      title="Location is off"
      body={body}
      action={{
        label: location === 'blocked' ? 'Open Settings' : 'Allow location',
        onPress: () => dispatch(enablePermission('location')),
      }}
    />
  );
}
