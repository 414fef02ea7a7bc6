import { addOfficer, createOfficerSession } from '../../src/modules/admin/officers.js';
import { createEmail } from './mail.js';
import type { TestServer } from './server.js';

export async function signInOfficer(server: TestServer) {
  const email = createEmail();
  await addOfficer(server.context.database, email);
  const cookie = `officer_session=${await createOfficerSession(server.context, email)}`;
  const get = (path: string) => server.api.get(path).set('Cookie', cookie);
  const csrfToken = /name="csrfToken" value="(.+?)"/.exec((await get('/admin')).text)![1];
  const post = (path: string, form = {}) =>
    server.api
      .post(path)
      .set('Cookie', cookie)
      .type('form')
      .send({ csrfToken, ...form });
  return { email, get, post };
}

export function buildOfficerChange<Status extends string>(status: Status, expectedVersion = 1, note?: string) {
  return { status, expectedVersion, note, officerEmail: 'officer@council.example' };
}
