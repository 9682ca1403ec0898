import { expect, it } from 'vitest';
import { createUser } from '../support/users.js';

it.each(['/me', '/alerts'])('forbids caching of %s', async path => {
  const user = await createUser();

  const response = await user.api.get(path);

  expect(response).toMatchObject({ status: 200, headers: { 'cache-control': 'no-store' } });
});
