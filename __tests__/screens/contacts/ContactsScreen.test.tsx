import { act, fireEvent, screen } from '@testing-library/react-native';
import { signedIn } from '../../../src/store/session/sessionSlice';
import { listPostedAlerts } from '../../support/alerts';
import { DAD, mockContactRoutes, PRIYA, SAM } from '../../support/contacts';
import { createContact, createEntitlement, createSettings } from '../../support/fixtures';
import {
  mountApp,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { advanceTime, startApplication, type StartOptions } from '../../support/startApplication';

const CONTACTS_TAB = { name: 'Tabs', params: { screen: 'Contacts' } } as const;

async function renderContacts(options: StartOptions = {}) {
  const app = await renderApp({
    initialScreen: CONTACTS_TAB,
    contacts: [SAM, PRIYA, DAD],
    settings: createSettings({ mode: 'sequential' }),
    entitlement: createEntitlement({ plan: 'monthly', active: true }),
    ...options,
  });
  mockContactRoutes(app);
  return app;
}

async function performRowAction(name: RegExp, actionName: string) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

describe('states', () => {
  it('invites a user without contacts to add one', async () => {
    await renderContacts({ contacts: [] });

    expect(screen.getByText('Add someone to alert')).toBeOnTheScreen();
  });

  it('reads out a contact’s position, address and channels', async () => {
    await renderContacts();

    expect(screen.getByLabelText('3 · Dad, +44 7700 900456, Text, Call')).toBeOnTheScreen();
  });

  it('shows the email address on the free plan, where only it is used', async () => {
    await renderContacts({ entitlement: createEntitlement() });

    expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
  });

  it('marks a contact that the free plan can’t reach', async () => {
    await renderContacts({ entitlement: createEntitlement() });

    expect(screen.getByText('Add an email to reach Dad')).toBeOnTheScreen();
  });

  it('explains the limit when a 21st contact is added', async () => {
    const contacts = Array.from({ length: 20 }, (_, index) => createContact({ id: `id-${index}` }));
    await renderContacts({ contacts });

    await pressButton('Add a contact');

    expect(screen.getByText('You can have up to 20 contacts')).toBeOnTheScreen();
  });

  it('shows the cached contacts while offline', async () => {
    const app = await renderApp();
    app.server.network = 'offline';
    act(() => app.services.network.setConnected(false));

    await openScreen(app, CONTACTS_TAB);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
  });

  it('loads the contacts on Retry after the first load failed', async () => {
    const app = await startApplication({ isSignedIn: false, network: 'offline' });
    app.store.dispatch(signedIn({ user: app.server.user, needsOnboarding: false }));
    await mountApp(app);
    await openScreen(app, CONTACTS_TAB);
    app.server.network = 'online';

    await pressButton('Retry');

    expect(screen.getByText('Sam Okafor')).toBeOnTheScreen();
  });
});

describe('send mode', () => {
  it('is not offered for a single contact', async () => {
    await renderContacts({ contacts: [SAM] });

    expect(screen.queryByRole('radio', { name: 'One by one' })).toBeNull();
  });

  it('saves the chosen mode', async () => {
    const { server } = await renderContacts();

    await pressControl('radio', 'All at once');

    expect(server.settings.mode).toBe('simultaneous');
  });

  it('returns to the saved mode when the request fails', async () => {
    const { server } = await renderContacts();
    server.network = 'offline';

    await pressControl('radio', 'All at once');

    expect(screen.getByRole('radio', { name: 'One by one' })).toBeChecked();
  });
});

describe('reordering', () => {
  it('saves the new order', async () => {
    const { server } = await renderContacts();

    await performRowAction(/Dad/, 'moveUp');

    expect(server.contacts.map(({ id }) => id)).toEqual(['sam', 'dad', 'priya']);
  });

  it('renumbers the contacts', async () => {
    await renderContacts();

    await performRowAction(/Dad/, 'moveUp');

    expect(screen.getByText('2 · Dad')).toBeOnTheScreen();
  });

  it('restores the order when the request fails', async () => {
    const { server } = await renderContacts();
    server.network = 'offline';

    await performRowAction(/Sam/, 'moveDown');

    expect(screen.getByText('1 · Sam Okafor')).toBeOnTheScreen();
  });

  it('says why the request failed', async () => {
    const { server } = await renderContacts();
    server.network = 'offline';

    await performRowAction(/Sam/, 'moveDown');

    expect(screen.getByText(/Can’t reach Holdfast/)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('removes the contact after a confirmation', async () => {
    const { server } = await renderContacts();
    await performRowAction(/Dad/, 'delete');

    await pressButton('Delete');

    expect(server.contacts).toEqual([SAM, PRIYA]);
    expect(screen.queryByText('3 · Dad')).toBeNull();
  });

  it('keeps the contact on Cancel', async () => {
    const { server } = await renderContacts();
    await performRowAction(/Dad/, 'delete');

    await pressButton('Cancel');

    expect(server.contacts).toHaveLength(3);
  });

  it('keeps the contact when the request fails', async () => {
    const { server } = await renderContacts();
    server.network = 'offline';
    await performRowAction(/Dad/, 'delete');

    await pressButton('Delete');

    expect(screen.getByText('3 · Dad')).toBeOnTheScreen();
  });

  it('warns when no other contact can be reached', async () => {
    await renderContacts({ contacts: [SAM, DAD], entitlement: createEntitlement() });

    await performRowAction(/Sam/, 'delete');

    expect(screen.getByText('Nobody else gets your alerts')).toBeOnTheScreen();
  });
});

describe('test alert', () => {
  it('says who gets it on each channel', async () => {
    await renderContacts();

    await pressButton(/Send a test alert/);

    expect(screen.getAllByText('Sam and Dad')).toHaveLength(2);
    expect(screen.getByText('Sam and Priya')).toBeOnTheScreen();
  });

  it('shortens a long list of recipients', async () => {
    const contacts = Array.from({ length: 5 }, (_, index) => ({ ...PRIYA, id: `id-${index}` }));
    await renderContacts({ contacts });

    await pressButton(/Send a test alert/);

    expect(screen.getByText('Priya, Priya and 3 others')).toBeOnTheScreen();
  });

  it('says who doesn’t get it', async () => {
    await renderContacts({ entitlement: createEntitlement() });

    await pressButton(/Send a test alert/);

    expect(screen.getByText('It won’t reach Dad')).toBeOnTheScreen();
  });

  it('is posted after a confirmation', async () => {
    const app = await renderContacts();
    await pressButton(/Send a test alert/);

    await pressButton('Send test');

    expect(listPostedAlerts(app)).toMatchObject([{ reason: 'test' }]);
  });

  it('is disabled when nobody can be reached', async () => {
    await renderContacts({ contacts: [DAD], entitlement: createEntitlement() });

    expect(screen.getByRole('button', { name: /Send a test alert/ })).toBeDisabled();
  });
});
