import { randomUUID } from 'node:crypto';
import type { TestServer } from './server.js';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function listMail(server: TestServer, email: string) {
  return server.mailCatcher.messages.filter((message) => message.to === email);
}

export function readLatestCode(server: TestServer, email: string) {
  return /\d{6}/.exec(listMail(server, email).at(-1)!.text)![0];
}

export function createMailerFailure(server: TestServer) {
  return { ...server.context, mailer: { sendMail: () => Promise.reject(new Error('SMTP server is down')) } };
}
