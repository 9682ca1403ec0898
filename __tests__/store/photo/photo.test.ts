import { alertReceived } from '../../../src/store/alerts/trackedAlertsSlice';
import { selectPhoto } from '../../../src/store/photo/photoSlice';
import { refreshPhoto, removePhoto, uploadPhoto } from '../../../src/store/photo/photoThunks';
import { listPostedAlerts, startThunk, triggerSos } from '../../support/alerts';
import { replyAfter } from '../../support/delayedReply';
import { createAlert, START_TIME } from '../../support/fixtures';
import { mockPhotoRoutes, PHOTO } from '../../support/photos';
import {
  advanceTime,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';

const CAPTURED_PHOTO = { uri: 'file:///photo.jpg', takenAtMs: Date.parse(START_TIME) };

function getUploadedField({ api }: TestApplication, fieldName: string) {
  const formEntries = api.history.post[0]?.data as Iterable<[string, string]>;
  return new Map(formEntries).get(fieldName);
}

describe('an upload', () => {
  it('sends the compressed file', async () => {
    const app = await startApplication();
    mockPhotoRoutes(app);

    await startThunk(app, uploadPhoto(CAPTURED_PHOTO));

    expect(getUploadedField(app, 'photo')).toBe('file:///photo-compressed.jpg');
  });

  it('sends the time since the photo was taken', async () => {
    const app = await startApplication();
    mockPhotoRoutes(app);
    await advanceTime(8_000);

    await startThunk(app, uploadPhoto(CAPTURED_PHOTO));

    expect(getUploadedField(app, 'ageMs')).toBe('8000');
  });

  it('has a timeout of two minutes', async () => {
    const app = await startApplication();
    mockPhotoRoutes(app);

    await startThunk(app, uploadPhoto(CAPTURED_PHOTO));

    expect(app.api.history.post[0]?.timeout).toBe(120_000);
  });

  it('doesn’t delay an alert', async () => {
    const app = await startApplication();
    app.api.onPost('/photos').reply(replyAfter(60_000, 201, PHOTO));
    await startThunk(app, uploadPhoto(CAPTURED_PHOTO));

    await triggerSos(app);

    expect(listPostedAlerts(app)).toHaveLength(1);
  });

  it('is not undone by a slow refresh that predates it', async () => {
    const app = await startApplication();
    mockPhotoRoutes(app);
    app.api.onGet('/photos').reply(replyAfter(1_000, 200, []));
    await startThunk(app, refreshPhoto());
    await startThunk(app, uploadPhoto(CAPTURED_PHOTO));

    await advanceTime(1_000);

    expect(selectPhoto(app.store.getState())).toEqual(PHOTO);
  });
});

describe('the saved photo', () => {
  it('is gone once an alert has used it', async () => {
    const { store } = await startApplication({ photos: [PHOTO] });

    store.dispatch(alertReceived(createAlert({ photoUrl: PHOTO.url })));

    expect(selectPhoto(store.getState())).toBeNull();
  });

  it('stays after an alert that went without it', async () => {
    const { store } = await startApplication({ photos: [PHOTO] });

    store.dispatch(alertReceived(createAlert({ photoUrl: null })));

    expect(selectPhoto(store.getState())).toEqual(PHOTO);
  });

  it('is gone when a removal finds that the server no longer has it', async () => {
    const app = await startApplication({ photos: [PHOTO] });
    mockPhotoRoutes(app);
    app.server.photos = [];

    await Promise.allSettled([app.store.dispatch(removePhoto(PHOTO.id))]);

    expect(selectPhoto(app.store.getState())).toBeNull();
  });
});
