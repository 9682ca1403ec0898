import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { draftDiscarded, photoCaptured } from '../../../src/store/photo/photoSlice';
import { uploadPhoto } from '../../../src/store/photo/photoThunks';
import { signOut } from '../../../src/store/session/sessionThunks';
import { startThunk } from '../../support/alerts';
import { mockPhotoRoutes } from '../../support/photos';
import { startApplication } from '../../support/startApplication';

const CAPTURED_PHOTO = { uri: 'file:///photo.jpg', takenAtMs: 0 };

async function startWithFailedUpload() {
  const app = await startApplication();
  mockPhotoRoutes(app);
  app.store.dispatch(photoCaptured(CAPTURED_PHOTO));
  app.server.network = 'offline';
  await startThunk(app, uploadPhoto(CAPTURED_PHOTO));
  app.server.network = 'online';
  return app;
}

it('keeps the file after a failed upload, for the retry', async () => {
  const { services } = await startWithFailedUpload();

  expect(services.photos.listFileUris()).toContain('file:///photo.jpg');
});

it('deletes the files after an upload', async () => {
  const app = await startWithFailedUpload();

  await startThunk(app, uploadPhoto(CAPTURED_PHOTO));

  expect(app.services.photos.listFileUris()).toEqual([]);
});

it('deletes the files of a discarded draft', async () => {
  const { services, store } = await startWithFailedUpload();

  store.dispatch(draftDiscarded());

  expect(services.photos.listFileUris()).toEqual([]);
});

it('deletes the files at sign-out', async () => {
  const app = await startWithFailedUpload();

  await startThunk(app, signOut());

  expect(app.services.photos.listFileUris()).toEqual([]);
});

it('deletes at start-up the files that an earlier process left', async () => {
  const services = createFakeServices();
  await services.photos.compressPhoto(CAPTURED_PHOTO.uri);

  await startApplication({ services });

  expect(services.photos.listFileUris()).toEqual([]);
});
