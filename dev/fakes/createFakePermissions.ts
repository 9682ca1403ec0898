import { createEmitter } from '../../src/services/createEmitter';
import type {
  PermissionName,
  PermissionsService,
  PermissionStatus,
} from '../../src/services/permissions/PermissionsService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export interface FakePermissions extends PermissionsService {
  requestedPermissions: PermissionName[];
  openedSettings: PermissionName[];
  getStatus: (name: PermissionName) => PermissionStatus;
  setStatus: (name: PermissionName, status: PermissionStatus) => void;
  /** Sets the status that a `requestable` permission has after its prompt. Initially `granted`. */
  setPromptResult: (status: PermissionStatus) => void;
  onPromptAnswer: (listener: (name: PermissionName) => void) => Unsubscribe;
}

export function createFakePermissions(): FakePermissions {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const promptAnswers = createEmitter<PermissionName>();
  const requestedPermissions: PermissionName[] = [];
  const openedSettings: PermissionName[] = [];
  let promptResult: PermissionStatus = 'granted';

  function getStatus(name: PermissionName): PermissionStatus {
    return statuses.get(name) ?? 'granted';
  }

  return {
    checkPermission: name => Promise.resolve(getStatus(name)),
    requestPermission: name => {
      requestedPermissions.push(name);
      if (getStatus(name) === 'requestable') {
        statuses.set(name, promptResult);
        promptAnswers.emit(name);
      }
      return Promise.resolve(getStatus(name));
    },
    openSettings: name => {
      openedSettings.push(name);
      return Promise.resolve();
    },
    requestedPermissions,
    openedSettings,
    getStatus,
    setStatus: (name, status) => {
      statuses.set(name, status);
    },
    setPromptResult: status => {
      promptResult = status;
    },
    onPromptAnswer: promptAnswers.subscribe,
  };
}
