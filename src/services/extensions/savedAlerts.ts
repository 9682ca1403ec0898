import type { Spec as AppGroupModule } from '../specs/NativeAppGroupIOS';
import type { SavedAlert } from './ExtensionService';

// Swift writes a new file for each state of an alert and never edits one, so that removing the
// state that the app has imported cannot remove a later one.

/** Swift's JSONEncoder omits nil properties. */
type EncodedAlert = Pick<SavedAlert, 'id' | 'reason' | 'triggeredAt'> & Partial<SavedAlert>;

function parseSavedAlert(json: string): SavedAlert {
  const encoded = JSON.parse(json) as EncodedAlert;
  return { location: null, message: null, confirmedId: null, cancelledAt: null, ...encoded };
}

/** Orders the states of one alert: unconfirmed, confirmed, cancelled. */
function getRevision(alert: SavedAlert): number {
  if (alert.cancelledAt !== null) {
    return 2;
  }
  return alert.confirmedId === null ? 0 : 1;
}

export async function listSavedAlerts(appGroup: AppGroupModule): Promise<SavedAlert[]> {
  const files = await appGroup.listAlertFiles();
  const revisions = files
    .map(file => parseSavedAlert(file.json))
    .sort((a, b) => getRevision(a) - getRevision(b));
  const latestById = new Map(revisions.map(alert => [alert.id, alert]));
  return [...latestById.values()].sort((a, b) => a.triggeredAt - b.triggeredAt);
}

export async function removeSavedAlert(appGroup: AppGroupModule, alert: SavedAlert): Promise<void> {
  const files = await appGroup.listAlertFiles();
  // Oldest first: if the app dies midway, a cancelled alert must not reappear as unconfirmed.
  const importedFiles = files
    .map(file => ({ name: file.name, saved: parseSavedAlert(file.json) }))
    .filter(({ saved }) => saved.id === alert.id && getRevision(saved) <= getRevision(alert))
    .sort((a, b) => getRevision(a.saved) - getRevision(b.saved));
  for (const { name } of importedFiles) {
    await appGroup.removeAlertFile(name);
  }
}
