import { selectContacts } from '../../../src/store/contacts/contactsSlice';
import {
  addContact,
  deleteContact,
  refreshContacts,
  reorderContacts,
  updateContact,
} from '../../../src/store/contacts/contactsThunks';
import { submitPin } from '../../../src/store/pin/pinThunks';
import { sendSos, startThunk } from '../../support/alerts';
import { CONTACT_PATH_PATTERN, DAD, mockContactRoutes, SAM } from '../../support/contacts';
import { replyAfter } from '../../support/delayedReply';
import { SAFETY_PIN, startWithPins } from '../../support/pins';
import {
  advanceTime,
  restartApplication,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';

async function startWithSamAndDad() {
  const app = await startApplication({ contacts: [SAM, DAD] });
  mockContactRoutes(app);
  return app;
}

function listContactIds({ store }: TestApplication) {
  return selectContacts(store.getState()).map(contact => contact.id);
}

it('shows a new order before the server answers', async () => {
  const app = await startWithSamAndDad();
  app.api.onPut('/contacts/order').reply(replyAfter(5_000, 200, [DAD, SAM]));

  void app.store.dispatch(reorderContacts(['dad', 'sam']));

  expect(listContactIds(app)).toEqual(['dad', 'sam']);
});

it('does not persist an unconfirmed order', async () => {
  const app = await startWithSamAndDad();
  app.api.onPut('/contacts/order').reply(replyAfter(5_000, 200, [DAD, SAM]));
  void app.store.dispatch(reorderContacts(['dad', 'sam']));
  await advanceTime();
  app.server.network = 'offline';

  const restartedApp = await restartApplication(app);

  expect(listContactIds(restartedApp)).toEqual(['sam', 'dad']);
});

it('removes a contact that another phone already deleted', async () => {
  const app = await startWithSamAndDad();
  app.api.onDelete(CONTACT_PATH_PATTERN).reply(404, { code: 'not_found', message: 'Not found.' });

  await app.store.dispatch(deleteContact('dad'));

  expect(listContactIds(app)).toEqual(['sam']);
});

it('ignores a list that was requested before a deletion', async () => {
  const app = await startWithSamAndDad();
  app.api.onGet('/contacts').reply(replyAfter(5_000, 200, [SAM, DAD]));
  void app.store.dispatch(refreshContacts());

  await app.store.dispatch(deleteContact('dad'));
  await advanceTime(5_000);

  expect(listContactIds(app)).toEqual(['sam']);
});

describe.each([
  ['adding', addContact({ name: 'Priya', email: 'priya@example.com' })],
  ['editing', updateContact('dad', { name: 'Father' })],
  ['deleting', deleteContact('dad')],
  ['reordering', reorderContacts(['dad', 'sam'])],
])('%s during an alert', (_operation, thunk) => {
  async function startChange() {
    const app = await startWithPins({ contacts: [SAM, DAD] });
    mockContactRoutes(app);
    await sendSos(app);
    await startThunk(app, thunk);
    return app;
  }

  it('waits for the PIN', async () => {
    const { server } = await startChange();

    expect(server.contacts).toEqual([SAM, DAD]);
  });

  it('reaches the server once the PIN is entered', async () => {
    const app = await startChange();

    await startThunk(app, submitPin(SAFETY_PIN));

    expect(app.server.contacts).not.toEqual([SAM, DAD]);
  });
});
