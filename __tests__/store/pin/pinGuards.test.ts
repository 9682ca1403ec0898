import {
  changePassword,
  deleteAccount,
  signOutOtherDevices,
} from '../../../src/store/account/accountThunks';
import { removePhoto, uploadPhoto } from '../../../src/store/photo/photoThunks';
import { selectIsPinPromptOpen } from '../../../src/store/pin/pinSlice';
import { changeEmergencyNumber } from '../../../src/store/region/regionThunks';
import { signOut } from '../../../src/store/session/sessionThunks';
import { updateUser } from '../../../src/store/session/userThunks';
import { updatePreferences, updateSettings } from '../../../src/store/settings/settingsThunks';
import { startThunk } from '../../support/alerts';
import { createAlert } from '../../support/fixtures';
import { startWithPins } from '../../support/pins';

it.each([
  ['changing a setting', updateSettings({ liveUpdates: false })],
  ['changing the profile', updateUser({ name: 'Someone' })],
  ['signing out', signOut()],
  ['changing a preference', updatePreferences({ isDiscreetModeOn: true })],
  ['changing the emergency number', changeEmergencyNumber('112')],
  ['uploading a photo', uploadPhoto({ uri: 'file:///photo.jpg', takenAtMs: 0 })],
  ['removing the photo', removePhoto('photo-1')],
  ['changing the password', changePassword({ password: 'old', newPassword: 'new password' })],
  ['signing out other devices', signOutOtherDevices()],
  ['deleting the account', deleteAccount('correct horse')],
])('waits for the PIN before %s during an alert', async (_change, thunk) => {
  const app = await startWithPins({ alerts: [createAlert()] });
  app.api.resetHistory();

  await startThunk(app, thunk);

  expect(selectIsPinPromptOpen(app.store.getState())).toBe(true);
  expect(app.api.history).toHaveLength(0);
});
