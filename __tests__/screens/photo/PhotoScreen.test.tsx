import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { replyAfter } from '../../support/delayedReply';
import { createSettings } from '../../support/fixtures';
import { mockPhotoRoutes, PHOTO } from '../../support/photos';
import { pressButton, renderApp } from '../../support/renderApp';
import { advanceTime, type StartOptions } from '../../support/startApplication';

async function renderPhotoScreen(options?: StartOptions) {
  const app = await renderApp({
    initialScreen: { name: 'Tabs', params: { screen: 'Settings' } },
    ...options,
  });
  mockPhotoRoutes(app);
  await pressButton(/^Photo/);
  return app;
}

async function takeAndUsePhoto() {
  await pressButton('Take photo');
  await pressButton('Use this photo');
}

describe('the camera', () => {
  it('opens once the permission is granted', async () => {
    const services = createFakeServices();
    services.permissions.setStatus('camera', 'requestable');
    await renderPhotoScreen({ services });

    await pressButton('Allow camera');

    expect(screen.getByLabelText('back camera')).toBeOnTheScreen();
  });

  it('offers Settings when the permission is refused', async () => {
    const services = createFakeServices();
    services.permissions.setStatus('camera', 'requestable');
    services.permissions.setPromptResult('blocked');
    await renderPhotoScreen({ services });
    await pressButton('Allow camera');

    await pressButton('Open Settings');

    expect(services.permissions.openedSettings).toEqual(['camera']);
  });

  it('switches to the front', async () => {
    await renderPhotoScreen();

    await pressButton('Switch camera');

    expect(screen.getByLabelText('front camera')).toBeOnTheScreen();
  });

  it('can be restarted after an error', async () => {
    const { services } = await renderPhotoScreen();
    act(() => services.views.emitCameraError(new Error('The camera is in use')));

    await pressButton('Retry');

    expect(screen.getByLabelText('back camera')).toBeOnTheScreen();
  });

  it('reports a failed capture', async () => {
    const { services } = await renderPhotoScreen();
    services.views.setCaptureError(new Error('The session was interrupted'));

    await pressButton('Take photo');

    expect(screen.getByText('The camera isn’t working')).toBeOnTheScreen();
  });
});

describe('a new photo', () => {
  it('is replaced by a retake', async () => {
    await renderPhotoScreen();
    await pressButton('Take photo');

    await pressButton('Retake');
    await pressButton('Take photo');

    expect(screen.getByLabelText('The photo you just took')).toHaveProp('source', {
      uri: 'file:///photo-2.jpg',
    });
  });

  it('goes with the next SOS once it is uploaded', async () => {
    await renderPhotoScreen();

    await takeAndUsePhoto();

    expect(screen.getByText('Goes with your next SOS')).toBeOnTheScreen();
  });

  it('shows the progress of its upload', async () => {
    const { api } = await renderPhotoScreen();
    api.onPost('/photos').reply(replyAfter(5_000, 201, PHOTO));
    await takeAndUsePhoto();

    const progressEvent = { progress: 0.4, loaded: 400, bytes: 400, lengthComputable: true };
    act(() => api.history.post[0]?.onUploadProgress?.(progressEvent));

    expect(screen.getByText('Uploading… 40%')).toBeOnTheScreen();
  });

  it('can be uploaded again after a failure', async () => {
    const { server } = await renderPhotoScreen();
    server.network = 'offline';
    await takeAndUsePhoto();
    server.network = 'online';

    await pressButton('Retry upload');

    expect(server.photos).toEqual([PHOTO]);
  });

  it('shows as not saved in Settings when its upload fails after the user has left', async () => {
    const { api } = await renderPhotoScreen();
    api.onPost('/photos').reply(replyAfter(5_000, 502));
    await takeAndUsePhoto();
    await pressButton('Back');

    await advanceTime(5_000);

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('must be taken again when it can’t be compressed', async () => {
    const { services } = await renderPhotoScreen();
    services.photos.setCompressionError(new Error('The file is unreadable'));

    await takeAndUsePhoto();

    expect(screen.getByText('This photo couldn’t be prepared. Take it again.')).toBeOnTheScreen();
  });
});

describe('the saved photo', () => {
  it('is downloaded from the API', async () => {
    await renderPhotoScreen({ photos: [PHOTO] });

    expect(screen.getByLabelText('Your saved photo')).toHaveProp('source', {
      uri: 'data:image/jpeg;base64,/9j/',
    });
  });

  it('tells a screen reader that it is loading', async () => {
    const { api } = await renderPhotoScreen();
    api.onGet(PHOTO.url).reply(replyAfter(5_000, 502));

    await takeAndUsePhoto();

    expect(screen.getByRole('progressbar', { name: 'Loading the photo' })).toBeOnTheScreen();
  });

  it('can be downloaded again after a failure', async () => {
    const app = await renderPhotoScreen();
    app.api.onGet(PHOTO.url).networkError();
    await takeAndUsePhoto();
    mockPhotoRoutes(app);

    await pressButton('Retry');

    expect(screen.getByLabelText('Your saved photo')).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    const { server } = await renderPhotoScreen({ photos: [PHOTO] });
    await pressButton('Remove photo');

    await pressButton('Remove');

    expect(server.photos).toEqual([]);
  });

  it('offers to turn on Include photo', async () => {
    const { server } = await renderPhotoScreen({
      photos: [PHOTO],
      settings: createSettings({ includePhoto: false }),
    });

    await pressButton('Turn it on');

    expect(server.settings.includePhoto).toBe(true);
  });
});
