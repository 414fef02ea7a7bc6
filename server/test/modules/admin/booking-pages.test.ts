import { parse } from 'csv-parse/sync';
import { beforeEach, expect, test } from 'vitest';
import { REGISTRATION, signInRegistered } from '../../support/accounts.js';
import { postBooking } from '../../support/bookings.js';
import { signInOfficer } from '../../support/officer.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
let officer: Awaited<ReturnType<typeof signInOfficer>>;

beforeEach(async () => {
  await server.context.database.deleteFrom('bookings').execute();
  officer = await signInOfficer(server);
});

async function bookTomorrow(registration = REGISTRATION) {
  const traveller = await signInRegistered(server, registration);
  const { id } = await postBooking(server, traveller, { date: '2027-01-13' });
  const setStatus = (status: string) => officer.post(`/admin/bookings/${id}/status`, { status, expectedVersion: 1 });
  const getStatus = async () => (await traveller.get('/ct/bookings')).body.bookings[0].status;
  return { traveller, id, setStatus, getStatus };
}

async function exportFirstRow() {
  const { text } = await officer.get('/admin/bookings/export?date=2027-01-13');
  return parse<Record<string, string>>(text, { bom: true, columns: true })[0];
}

test("the list opens on tomorrow, with each traveller's phone number and mobility needs", async () => {
  await bookTomorrow();

  expect((await officer.get('/admin/bookings')).text).toMatch(/07400 123456.*Travels with a guide dog/s);
});

test("the overview counts tomorrow's unanswered bookings", async () => {
  await bookTomorrow();
  await (await bookTomorrow()).setStatus('confirmed');

  expect((await officer.get('/admin')).text).toMatch(/unanswered bookings<\/h2>\s*<p class="large-figure">1</);
});

test('an officer confirms a requested booking', async () => {
  const { setStatus, getStatus } = await bookTomorrow();

  await setStatus('confirmed');

  expect(await getStatus()).toBe('confirmed');
});

test('a requested booking cannot be completed', async () => {
  const { setStatus } = await bookTomorrow();

  expect((await setStatus('completed')).status).toBe(422);
});

test('a confirmation from a page opened before a cancellation is refused', async () => {
  const { traveller, id, setStatus, getStatus } = await bookTomorrow();
  await traveller.post(`/ct/bookings/${id}/cancel`).expect(200);

  expect((await setStatus('confirmed')).text).toContain('updated after you opened the page');
  expect(await getStatus()).toBe('cancelled');
});

test('a booking of a deleted account is listed without its traveller', async () => {
  await (await bookTomorrow()).traveller.delete('/me');

  expect((await officer.get('/admin/bookings')).text).toContain('The traveller has deleted their account');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1+2', "'-1+2"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['Ramp;=1+1', "Ramp;'=1+1"],
  ['Fold-up chair, "wide"', 'Fold-up chair, "wide"'],
])('the export writes %s as text', async (mobilityNeeds, expectedCell) => {
  await bookTomorrow({ ...REGISTRATION, mobilityNeeds });

  expect((await exportFirstRow())['Mobility needs']).toBe(expectedCell);
});

test('the export keeps a negative longitude as a number', async () => {
  await bookTomorrow();

  expect(Number((await exportFirstRow())['Pick-up longitude'])).toBeCloseTo(-1.5, 1);
});
