import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { selectIsSharingLocation } from '../../store/alerts/alertSelectors';
import type { TrackedAlert } from '../../store/alerts/TrackedAlert';
import { selectPermissions } from '../../store/device/deviceSlice';
import { enablePermission } from '../../store/device/permissionThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { locateDevice } from '../../store/location/locationThunks';
import { describeSharedLocation } from '../../utils/alerts/alertLocation';
import { Button, Footnote } from '../common';

interface LocationStatusProps {
  alert: TrackedAlert;
  /** The server isn't answering, so new fixes don't reach it. */
  isStale: boolean;
}

export function LocationStatus({ alert, isStale }: LocationStatusProps): ReactElement {
  const dispatch = useStoreDispatch();
  const nowMs = useNow(1000);
  const permission = useStoreSelector(state => selectPermissions(state).location);
  const isSharing = useStoreSelector(state => selectIsSharingLocation(state, alert));
  const isDenied = permission !== undefined && permission !== 'granted';
  const { icon, label } = describeSharedLocation(alert, isSharing && !isDenied && !isStale, nowMs);
  const enableLocation = useAction(async () => {
    await dispatch(enablePermission('location'));
    await dispatch(locateDevice());
  });

  return (
    <>
      <Footnote icon={icon} text={label} />
      {isDenied && (
        <Button
          label="Turn on location"
          icon="my-location"
          variant="secondary"
          size="small"
          onPress={() => enableLocation.runAction()}
        />
      )}
    </>
  );
}
