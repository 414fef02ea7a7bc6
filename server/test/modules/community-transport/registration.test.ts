import { expect, test } from 'vitest';
import { REGISTRATION, signIn, signInRegistered } from '../../support/accounts.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

async function register(overrides: object) {
  return (await (await signIn(server)).post('/ct/register', { ...REGISTRATION, ...overrides })).body;
}

test('registering stores the details and sets ctRegistered', async () => {
  const traveller = await signInRegistered(server);

  expect((await traveller.get('/me')).body).toMatchObject({
    ...REGISTRATION,
    phone: '+447400123456',
    ctRegistered: true,
  });
});

test.each([
  ['(0113) 496 0123', '+441134960123'],
  ['+44 (0)7400 123456', '+447400123456'],
  ['0044 7400-123-456', '+447400123456'],
])('the phone number %j is stored as %s', async (phone, expectedPhone) => {
  expect(await register({ phone })).toMatchObject({ phone: expectedPhone });
});

test.each(['07400 1234', '+33 6 12 34 56 78', 'ring me on 07400 123456'])(
  'the phone number %j is refused',
  async (phone) => {
    expect(await register({ phone })).toMatchObject({ status: 422, errors: [{ field: 'phone' }] });
  },
);

test.each(['name', 'homeAddress', 'workAddress'])('a blank %s is refused', async (field) => {
  expect(await register({ [field]: '  ' })).toMatchObject({ status: 422, errors: [{ field }] });
});

test('registering again replaces the details, and can clear the mobility needs', async () => {
  const traveller = await signInRegistered(server);

  const { body } = await traveller.post('/ct/register', {
    ...REGISTRATION,
    name: 'Rhiannon Hart',
    mobilityNeeds: undefined,
  });

  expect([body.name, body.mobilityNeeds]).toEqual(['Rhiannon Hart', undefined]);
});
