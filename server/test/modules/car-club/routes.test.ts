import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { writeRegionDirectory } from '../../support/region-directory.js';
import { startTestServer, type TestServer } from '../../support/server.js';

const IMPORT_TIME = '2027-01-12T08:00:00Z';
const vehicle = { id: 'pushed', model: 'MG4', bayName: 'Eastgate', lat: 52.01, lon: -1.49, available: false };

let server: TestServer;
beforeAll(async () => {
  const files = { 'car-club.csv': 'id,model,bay_name,lat,lon\nimported,Yaris,High Street,52.01,-1.5\n' };
  server = await startTestServer({ now: IMPORT_TIME, regionDirectory: await writeRegionDirectory({ files }) });
});
beforeEach(async () => {
  server.clock.setTime(IMPORT_TIME);
  await server.context.database.deleteFrom('carClubSnapshots').execute();
});
afterAll(() => server.close());

const putVehicles = (vehicles: object[]) =>
  server.api.put('/ingest/car-club-vehicles').auth(server.apiKey, { type: 'bearer' }).send({ vehicles });
const getCarClub = async () => (await server.api.get('/carclub')).body;

test('lists the cars of car-club.csv with the booking portal', async () => {
  expect(await getCarClub()).toMatchObject({
    vehicles: [{ id: 'imported', model: 'Yaris', bayName: 'High Street', available: true }],
    bookingUrl: 'https://cars.example/book',
  });
});

test('a pushed list replaces the imported one', async () => {
  server.clock.advanceMinutes(1);
  await putVehicles([vehicle]);

  expect((await getCarClub()).vehicles).toEqual([vehicle]);
});

test('an import replaces a list that was pushed before it', async () => {
  server.clock.advanceMinutes(-1);
  await putVehicles([vehicle]).expect(200);

  expect((await getCarClub()).vehicles).toMatchObject([{ id: 'imported' }]);
});

test('reports the vehicles that it leaves out for being outside the region', async () => {
  const { body } = await putVehicles([vehicle, { ...vehicle, id: 'away', lat: 53 }]);

  expect(body).toEqual({ storedCount: 1, outsideRegionIds: ['away'] });
});

test('refuses a list with latitude and longitude swapped', async () => {
  const { body } = await putVehicles([{ ...vehicle, lat: vehicle.lon, lon: vehicle.lat }]);

  expect(body).toMatchObject({ status: 422, code: 'outside_region' });
});

test('refuses a repeated id', async () => {
  expect((await putVehicles([vehicle, vehicle])).status).toBe(422);
});

test('refuses a caller without an API key', async () => {
  expect((await server.api.put('/ingest/car-club-vehicles').send({ vehicles: [] })).status).toBe(401);
});
