import { createSession } from '../../src/modules/auth/sessions.js';
import { upsertUser } from '../../src/modules/auth/users.js';
import { createEmail } from './mail.js';
import type { TestServer } from './server.js';

export const REGISTRATION = {
  name: 'Rhiannon Okafor',
  phone: '07400 123456',
  homeAddress: '27 Larkspur Terrace',
  workAddress: 'Unit 9, Foundry Wharf',
  mobilityNeeds: 'Travels with a guide dog',
};

export type Traveller = Awaited<ReturnType<typeof signIn>>;

export async function signIn(server: TestServer, email = createEmail()) {
  const userId = await upsertUser(server.context, email);
  const token = await createSession(server.context, userId);
  const headers = { Authorization: `Bearer ${token}` };
  return {
    email,
    userId,
    token,
    get: (path: string) => server.api.get(path).set(headers),
    post: (path: string, body?: object) => server.api.post(path).set(headers).send(body),
    delete: (path: string) => server.api.delete(path).set(headers),
  };
}

export async function signInRegistered(server: TestServer, registration = REGISTRATION) {
  const traveller = await signIn(server);
  await traveller.post('/ct/register', registration).expect(200);
  return traveller;
}
