import { screen } from '@testing-library/react-native';
import type { Contact } from '../../../src/api/types';
import { DAD, mockContactRoutes, SAM } from '../../support/contacts';
import { createContact, createUser } from '../../support/fixtures';
import { listRequestBodies } from '../../support/mockApi';
import { createPaidEntitlement } from '../../support/purchases';
import { FRANCE, reopenAppIn } from '../../support/regions';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';
import type { StartOptions } from '../../support/startApplication';

async function renderAddForm(contacts: Contact[] = []) {
  const app = await renderApp({
    contacts,
    initialScreen: { name: 'Tabs', params: { screen: 'Contacts' } },
  });
  mockContactRoutes(app);
  await pressButton('Add a contact');
  return app;
}

async function renderEditForm(contact: Contact, options: StartOptions = {}) {
  const app = await renderApp({
    contacts: [contact],
    initialScreen: { name: 'ContactForm', params: { contactId: contact.id } },
    ...options,
  });
  mockContactRoutes(app);
  return app;
}

describe('adding', () => {
  it('returns to a list that shows the new contact', async () => {
    await renderAddForm();
    await fillField('Name', 'Priya Nair');
    await fillField('Email', 'priya@example.com');

    await pressButton('Save contact');

    expect(screen.getByLabelText('Priya Nair, priya@example.com, Email')).toBeOnTheScreen();
  });

  it('turns on texts and calls for a phone number', async () => {
    const { server } = await renderAddForm();
    await fillField('Name', 'Dad');
    await fillField('Phone', '07700 900456');

    await pressButton('Save contact');

    expect(server.contacts).toMatchObject([
      { phone: '+447700900456', useSms: true, useCall: true, useEmail: false },
    ]);
  });

  it('shows how a national number will be saved', async () => {
    await renderAddForm();

    await fillField('Phone', '07700 900456');

    expect(screen.getByText('Saved as +44 7700 900456')).toBeOnTheScreen();
  });

  it('suggests the calling code for a national number typed abroad', async () => {
    await reopenAppIn(await renderAddForm(), FRANCE);

    await fillField('Phone', '06 12 34 56 78');

    expect(screen.getByText(/For a number in France, start with \+33\./)).toBeOnTheScreen();
  });

  it('warns on the free plan while there is no email address', async () => {
    await renderAddForm();

    await fillField('Name', 'Dad');

    expect(screen.getByText('Add an email to reach Dad')).toBeOnTheScreen();
  });

  it('starts with check-ins on when it is opened for them', async () => {
    await renderApp({ initialScreen: { name: 'ContactForm', params: { receivesCheckIn: true } } });

    await fillField('Email', 'priya@example.com');

    expect(screen.getByRole('switch', { name: 'Check-ins' })).toBeChecked();
  });

  it('requires a name and an address', async () => {
    await renderAddForm();

    await pressButton('Save contact');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a phone number or an email address.')).toBeOnTheScreen();
  });

  it('clears the missing address error when a phone number is typed', async () => {
    await renderAddForm();
    await pressButton('Save contact');

    await fillField('Phone', '07700 900456');

    expect(screen.queryByText('Enter a phone number or an email address.')).toBeNull();
  });

  it('asks for the address when a channel without one is switched on', async () => {
    await renderAddForm();

    await pressControl('switch', /Check-ins/);

    expect(screen.getByText('Enter their email address first')).toBeOnTheScreen();
  });
});

describe('an address that another contact has', () => {
  it.each([
    ['Phone', '07700 900123', 'Sam has the same number'],
    ['Email', ' Sam@Example.com', 'Sam has the same email'],
  ])('is pointed out when %s is "%s"', async (label, text, expectedText) => {
    await renderAddForm([SAM]);

    await fillField(label, text);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('can still be saved', async () => {
    const { server } = await renderAddForm([SAM]);
    await fillField('Name', 'Alex');
    await fillField('Email', 'sam@example.com');

    await pressButton('Save contact');

    expect(server.contacts).toHaveLength(2);
  });

  it('excludes the edited contact’s own', async () => {
    await renderEditForm(SAM);

    expect(screen.queryByText(/has the same/)).toBeNull();
  });
});

describe('introduction', () => {
  it('is requested for a new email address', async () => {
    const { api } = await renderEditForm(DAD);
    await fillField('Email', 'dad@example.com');

    await pressButton('Save contact');

    expect(listRequestBodies(api, 'patch', '/dad')).toMatchObject([{ sendIntroduction: true }]);
  });

  it('can be switched off', async () => {
    const { api } = await renderEditForm(DAD);
    await fillField('Email', 'dad@example.com');
    await pressControl('switch', /Let them know/);

    await pressButton('Save contact');

    expect(listRequestBodies(api, 'patch', '/dad')).toMatchObject([{ sendIntroduction: false }]);
  });

  it('is not requested for an unchanged address', async () => {
    const { api } = await renderEditForm(SAM);
    await fillField('Email', 'Sam@Example.com');

    await pressButton('Save contact');

    expect(listRequestBodies(api, 'patch', '/sam')).toMatchObject([{ sendIntroduction: false }]);
  });
});

describe('editing', () => {
  it('keeps a British number after the user travels to the US', async () => {
    const { server } = await renderEditForm(SAM, { user: createUser({ countryCode: 'US' }) });
    await fillField('Name', 'Sam O');

    await pressButton('Save contact');

    expect(server.contacts).toMatchObject([{ name: 'Sam O', phone: '+447700900123' }]);
  });

  it('turns on email when an address is added', async () => {
    await renderEditForm(DAD);

    await fillField('Email', 'dad@example.com');

    expect(screen.getByRole('switch', { name: 'Email' })).toBeChecked();
  });

  it('saves a channel that was switched off', async () => {
    const { server } = await renderEditForm(SAM);
    await pressControl('switch', /Call/);

    await pressButton('Save contact');

    expect(server.contacts).toMatchObject([{ useSms: true, useCall: false }]);
  });

  it('explains an opt-out', async () => {
    await renderEditForm(createContact({ optedOutChannels: ['email'] }));

    expect(screen.getByText('Sam opted out of emails')).toBeOnTheScreen();
  });

  it('drops the opt-out warning for a different address', async () => {
    await renderEditForm(createContact({ optedOutChannels: ['email'] }));

    await fillField('Email', 'sam@example.org');

    expect(screen.queryByText('Sam opted out of emails')).toBeNull();
  });

  it('keeps the opt-out warning when the number is retyped in national form', async () => {
    await renderEditForm(createContact({ optedOutChannels: ['sms'] }), {
      entitlement: createPaidEntitlement('monthly', '2027-02-10T12:00:00.000Z'),
    });

    await fillField('Phone', '07700 900123');

    expect(screen.getByText('Sam opted out of texts')).toBeOnTheScreen();
  });

  it('keeps the typed text when the request fails', async () => {
    const { server } = await renderEditForm(SAM);
    await fillField('Name', 'Sam O');
    server.network = 'offline';

    await pressButton('Save contact');

    expect(screen.getByText(/Can’t reach Holdfast/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam O');
  });

  it('deletes the contact and closes, also with unsaved changes', async () => {
    const { server } = await renderEditForm(SAM);
    await fillField('Name', 'Sam O');
    await pressButton('Delete contact');

    await pressButton('Delete');

    expect(server.contacts).toEqual([]);
    expect(screen.queryByText('Edit contact')).toBeNull();
  });
});

describe('going back with unsaved changes', () => {
  it('keeps the text on Keep editing', async () => {
    await renderEditForm(SAM);
    await fillField('Name', 'Sam O');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam O');
  });

  it('closes the form on Discard', async () => {
    await renderEditForm(SAM);
    await fillField('Name', 'Sam O');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.queryByText('Edit contact')).toBeNull();
  });
});
