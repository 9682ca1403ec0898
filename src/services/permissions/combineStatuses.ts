import type { PermissionStatus as SystemStatus } from 'react-native-permissions';
import type { PermissionName, PermissionStatus } from './PermissionsService';

/** Reduces the statuses of the system permissions behind `name`. */
export function combineStatuses(
  name: PermissionName,
  statuses: readonly SystemStatus[],
): PermissionStatus {
  const grantedCount = statuses.filter(status => status === 'granted').length;
  // Approximate location is sufficient, and Android grants it separately from precise location.
  const requiredCount = name === 'location' ? 1 : statuses.length;
  if (grantedCount >= requiredCount) {
    return 'granted';
  }
  // The library's `denied` means that the system may still prompt.
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}
