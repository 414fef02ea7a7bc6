import { expect, onTestFinished, test } from 'vitest';
import { writeRegionDirectory } from '../../support/region-directory.js';
import { startTestServer } from '../../support/server.js';

test('lists the contacts in the order of contacts.csv', async () => {
  const files = {
    'contacts.csv': 'group,name,email\nRoads,Potholes,roads@council.example\nBuses,Passes,bus@council.example\n',
  };
  const server = await startTestServer({ regionDirectory: await writeRegionDirectory({ files }) });
  onTestFinished(server.close);

  const { body } = await server.api.get('/contacts');

  expect(body.contacts).toMatchObject([
    { group: 'Roads', name: 'Potholes', email: 'roads@council.example' },
    { group: 'Buses', name: 'Passes' },
  ]);
});
