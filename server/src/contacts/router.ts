import { Router } from 'express';
import type { Context } from '../context.js';
import { parseResourceId } from '../http/field-schemas.js';
import { requireSession } from '../http/sessions.js';
import { addContact } from './add-contact.js';
import { deleteContact } from './delete-contact.js';
import { introduceContact } from './introduce-contact.js';
import { reorderContacts } from './reorder-contacts.js';
import { contactInputSchema, contactOrderSchema, contactUpdateSchema } from './schemas.js';
import { listSerializedContacts } from './serialized-contacts.js';
import { updateContact } from './update-contact.js';

export function createContactRouter(context: Context): Router {
  const { db } = context;
  const router = Router();

  router.get('/contacts', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(await listSerializedContacts(db, userId));
  });

  router.post('/contacts', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const input = contactInputSchema.parse(request.body);
    const contact = await addContact(db, userId, input);
    if (input.sendIntroduction) {
      await introduceContact(context, userId, contact);
    }
    response.status(201).json(contact);
  });

  router.put('/contacts/order', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const { ids } = contactOrderSchema.parse(request.body);
    await reorderContacts(db, userId, ids);
    response.json(await listSerializedContacts(db, userId));
  });

  router.patch('/contacts/:id', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const contactId = parseResourceId(request.params.id, 'contact');
    const update = contactUpdateSchema.parse(request.body);
    const contact = await updateContact(db, userId, contactId, update);
    if (update.sendIntroduction) {
      await introduceContact(context, userId, contact);
    }
    response.json(contact);
  });

  router.delete('/contacts/:id', async (request, response) => {
    const { userId } = await requireSession(db, request);
    await deleteContact(db, userId, parseResourceId(request.params.id, 'contact'));
    response.sendStatus(204);
  });

  return router;
}
