import { screen } from '@testing-library/react-native';

import { completeSignIn, createSignInStubs, REGISTERED_PROFILE, UNREGISTERED_PROFILE } from '@test/support/accounts';
import { enterText, pressButton, settleApp } from '@test/support/interactions';
import { getCurrentRoute } from '@test/support/render';
import { renderScreen } from '@test/support/render-screen';
import { replyWithProblem, stubApi } from '@test/support/stub-api';

import { openAsRegistered } from './booking-fixtures';

async function fillRegistration(phone = '07400 123456') {
  await enterText('Full name', 'Megan Price');
  await enterText('Phone number', phone);
  await enterText('Home address', '14 Orchard Close');
  await enterText('Workplace address', 'Civic Centre');
}

function openAsUnregistered(name: 'Register' | 'NewBooking', stubs = {}) {
  return openAsRegistered(name, undefined, {
    'GET /me': UNREGISTERED_PROFILE,
    'POST /ct/register': REGISTERED_PROFILE,
    ...stubs,
  });
}

test('signed out, Register leads through Sign in to the form', async () => {
  stubApi(createSignInStubs());
  await renderScreen('CommunityTransport');

  await pressButton('Register');
  await completeSignIn();

  expect(getCurrentRoute()).toMatchObject({ name: 'Register' });
});

test('a new booking without a registration goes to Register, and continues afterwards', async () => {
  const { api } = await openAsUnregistered('NewBooking');
  expect(getCurrentRoute()).toMatchObject({ name: 'Register' });
  await fillRegistration();
  api.stub({ 'GET /me': REGISTERED_PROFILE });

  await pressButton('Register');

  expect(screen.getByRole('button', { name: 'Request trip' })).toBeOnTheScreen();
});

test.each(['07400 1234', '+33 6 12 34 56 78'])('the phone number %s is refused beside its field', async (phone) => {
  const { api } = await openAsUnregistered('Register');
  await fillRegistration(phone);

  await pressButton('Register');

  expect(screen.getByText('Enter a valid UK phone number')).toBeOnTheScreen();
  expect(api.getRequests('POST /ct/register')).toEqual([]);
});

test('a registered traveller edits the stored details, with the phone number in national format', async () => {
  await openAsRegistered('Register');

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('07400 123456');
});

test('a newer profile replaces only the fields that are not edited', async () => {
  const { api, platform } = await openAsRegistered('Register');
  await enterText('Full name', 'Megan Hart');
  api.stub({ 'GET /me': { ...REGISTERED_PROFILE, homeAddress: '2 Mill Lane' } });

  platform.setOnline(false);
  platform.setOnline(true);
  await settleApp();

  expect(screen.getByLabelText('Home address')).toHaveDisplayValue('2 Mill Lane');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Megan Hart');
});

test('saving goes back without asking to discard', async () => {
  const { platform } = await openAsRegistered('Register', undefined, { 'POST /ct/register': REGISTERED_PROFILE });
  await enterText('Mobility needs', 'Wheelchair');

  await pressButton('Save changes');

  expect(getCurrentRoute()).toMatchObject({ name: 'More' });
  expect(platform.requestConfirmation).not.toHaveBeenCalled();
});

test('input survives an expired session, and is sent after signing in again', async () => {
  const { api } = await openAsUnregistered('Register', {
    ...createSignInStubs(),
    'POST /ct/register': replyWithProblem(401, 'unauthenticated'),
  });
  await fillRegistration();
  await pressButton('Register');
  api.stub({ 'POST /ct/register': REGISTERED_PROFILE });

  await pressButton('Register');
  await completeSignIn();

  expect(api.getRequests('POST /ct/register').at(-1)).toMatchObject({
    body: { homeAddress: '14 Orchard Close' },
    headers: { Authorization: 'Bearer megan-id-new-token' },
  });
});

test("one account's details are not saved to another that signs in after the session expires", async () => {
  const { api } = await openAsRegistered('Register', undefined, {
    'POST /ct/register': replyWithProblem(401, 'unauthenticated'),
  });
  await pressButton('Save changes');
  api.stub(createSignInStubs({ ...UNREGISTERED_PROFILE, userId: 'owen-id' }));

  await pressButton('Save changes');
  await completeSignIn();

  expect(api.getRequests('POST /ct/register')).toHaveLength(1);
});
