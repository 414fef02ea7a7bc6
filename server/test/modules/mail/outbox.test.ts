import { beforeEach, expect, test } from 'vitest';
import { deliverQueuedMail, queueMail } from '../../../src/modules/mail/outbox.js';
import { renderMail } from '../../../src/modules/mail/render-mail.js';
import { signIn } from '../../support/accounts.js';
import { createMailerFailure, listMail } from '../../support/mail.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();

beforeEach(async () => {
  await server.context.database.deleteFrom('mailOutbox').execute();
});

async function queueMessages(...subjects: string[]) {
  const { userId, email } = await signIn(server);
  for (const subject of subjects) {
    await queueMail(
      server.context.database,
      userId,
      { subject, text: 'Text', html: '<p>Text</p>' },
      server.clock.now(),
    );
  }
  return () => listMail(server, email).map((message) => message.subject);
}

test('messages are delivered once, oldest first', async () => {
  const listSubjects = await queueMessages('First', 'Second');

  await deliverQueuedMail(server.context);
  await deliverQueuedMail(server.context);

  expect(listSubjects()).toEqual(['First', 'Second']);
});

test('a message survives an SMTP outage', async () => {
  const listSubjects = await queueMessages('First');
  await deliverQueuedMail(createMailerFailure(server));

  server.clock.advanceMinutes(1);
  await deliverQueuedMail(server.context);

  expect(listSubjects()).toEqual(['First']);
});

test('a message that is waiting for its retry does not hold up the next', async () => {
  const listSubjects = await queueMessages('First', 'Second');
  await deliverQueuedMail(createMailerFailure(server));

  await deliverQueuedMail(server.context);

  expect(listSubjects()).toEqual(['Second']);
});

test('two replicas deliver each message once between them', async () => {
  const listSubjects = await queueMessages('A', 'B', 'C', 'D');
  const replica = await server.startReplica();

  await Promise.all([deliverQueuedMail(server.context), deliverQueuedMail(replica.context)]);

  expect(listSubjects().sort()).toEqual(['A', 'B', 'C', 'D']);
});

test('markup in a value stays text in the HTML', () => {
  const details = [{ label: 'Note', value: '<b>Soon</b>' }];

  const { html } = renderMail({ subject: 'S', title: 'T', introduction: 'I', details, closing: 'C' });

  expect(html).toContain('&lt;b&gt;Soon&lt;/b&gt;');
});
