import MockAdapter from 'axios-mock-adapter';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createApiClient } from '../../src/api/createApiClient';
import { createTokenStore } from '../../src/api/createTokenStore';

const ERROR_BODY = { code: 'forbidden', message: 'Not allowed.' };

function createMockedClient() {
  const { apiUrl, keychain } = createFakeServices();
  const client = createApiClient(apiUrl, createTokenStore(keychain));
  return { client, api: new MockAdapter(client) };
}

it('takes a 4xx with the header of the server as a refusal', async () => {
  const { client, api } = createMockedClient();
  api.onPost('/alerts').reply(403, ERROR_BODY, { 'holdfast-api-version': '1' });

  await expect(client.post('/alerts')).rejects.toMatchObject({ code: 'forbidden' });
});

it('takes the same 4xx without that header as no response', async () => {
  const { client, api } = createMockedClient();
  api.onPost('/alerts').reply(403, ERROR_BODY);

  await expect(client.post('/alerts')).rejects.toMatchObject({ code: 'unreachable' });
});
