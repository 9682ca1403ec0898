import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LOCATION } from '../support/alerts.js';
import { advanceClockWithoutJobs, MINUTE_MS } from '../support/clock.js';
import {
  createValidBody,
  listFieldNames,
  ROUTES,
  sendRouteRequest,
  type Route,
} from '../support/openapi-routes.js';
import { JPEG, uploadPhoto } from '../support/photo-uploads.js';
import { createPopulatedUser } from '../support/populated-user.js';
import { createUser } from '../support/users.js';

const PROPERTY_OPTIONS = { seed: 20270115, numRuns: 60 };

/** Outlasts the duplicate rule and keeps under the hourly limits, which would hide a request. */
const REQUEST_INTERVAL_MS = 3 * MINUTE_MS;

/** Values that JSON allows and that PostgreSQL, `Date` or `Intl` reject. */
const BOUNDARY_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 63, -1e308, 1e308, 5e-324];
const BOUNDARY_STRINGS = [
  '',
  'a\u0000b',
  'a'.repeat(5000),
  "'; --",
  '__proto__',
  '0000-00-00',
  '0000-01-01',
  '9999-12-31',
  '24:00',
];

const textArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_STRINGS),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
);

const scalarArbitrary = fc.oneof(
  textArbitrary,
  fc.constantFrom(...BOUNDARY_NUMBERS),
  fc.constantFrom(null, true, 'lone \uD800 surrogate'),
);

const valueArbitrary = fc.oneof(
  { arbitrary: scalarArbitrary, weight: 4 },
  fc.array(scalarArbitrary, { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);

const idArbitrary = fc.oneof(
  textArbitrary.map(encodeURIComponent),
  fc.uuid().map(id => id.toUpperCase()),
  fc.constantFrom('%', '%E0%A4', 'undefined', '00000000-0000-0000-0000-000000000000'),
);

function createFieldArbitrary(fieldNames: string[]): fc.Arbitrary<object> {
  return fc
    .tuple(fc.constantFrom(...fieldNames), valueArbitrary)
    .map(([name, value]) => ({ [name]: value }));
}

/** Generates an object that replaces one field of the route's body, or of its location. */
function createReplacementArbitrary({ fieldNames }: Route) {
  const locationArbitrary = createFieldArbitrary(listFieldNames('LocationInput')).map(field => ({
    location: { ...LOCATION, ...field },
  }));
  const fieldArbitrary = createFieldArbitrary(fieldNames);
  return fieldNames.includes('location')
    ? fc.oneof(fieldArbitrary, locationArbitrary)
    : fieldArbitrary;
}

function createBodyArbitrary(route: Route) {
  const nearlyValidArbitrary = fc
    .tuple(fc.noBias(fc.uuid()), createReplacementArbitrary(route))
    .map(([id, replacement]) => ({ ...createValidBody(route, id), ...replacement }));
  return fc.oneof({ arbitrary: nearlyValidArbitrary, weight: 5 }, valueArbitrary);
}

function assertNoServerError<Input>(
  arbitrary: fc.Arbitrary<Input>,
  sendRequest: (input: Input) => Promise<{ status: number }>,
) {
  const property = fc.asyncProperty(arbitrary, async input => {
    advanceClockWithoutJobs(REQUEST_INTERVAL_MS);
    expect((await sendRequest(input)).status).toBeLessThan(500);
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

it.each(ROUTES.filter(route => route.fieldNames.length > 0))(
  '$name answers any body without a 500',
  async route => {
    const { token, idByResource } = await createPopulatedUser();
    const id = idByResource[route.resource] ?? randomUUID();

    await assertNoServerError(createBodyArbitrary(route), body =>
      sendRouteRequest(route, { token, id, body }),
    );
  },
);

it.each(ROUTES.filter(route => route.hasId))('$name answers any id without a 500', async route => {
  const { token } = await createPopulatedUser();

  await assertNoServerError(idArbitrary, id => sendRouteRequest(route, { token, id }));
});

it.each(ROUTES.filter(route => route.queryNames.length > 0))(
  '$name answers any query without a 500',
  async route => {
    const { token, idByResource } = await createPopulatedUser();
    const id = idByResource[route.resource] ?? randomUUID();
    const queryArbitrary = fc.dictionary(
      fc.constantFrom(...route.queryNames),
      fc.oneof(textArbitrary, fc.base64String(), fc.array(textArbitrary, { maxLength: 2 })),
      { minKeys: 1, maxKeys: 1 },
    );

    await assertNoServerError(queryArbitrary, query =>
      sendRouteRequest(route, { token, id, query }),
    );
  },
);

it('POST /photos answers a JPEG with any byte replaced without a 500', async () => {
  const user = await createUser();
  const fileArbitrary = fc
    .tuple(fc.nat(JPEG.length - 1), fc.nat(255))
    .map(([index, byte]) => Buffer.from(JPEG.with(index, byte)));

  await assertNoServerError(fileArbitrary, file => uploadPhoto(user, file));
});
