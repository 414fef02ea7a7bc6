import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderInboxPage, type CaughtMessage } from './mail-catcher-page.js';

export type { CaughtMessage };

export interface MailCatcher {
  smtpUrl: string;
  /** The inbox page. `GET <inboxUrl>/messages?to=<address>` lists the messages as JSON. */
  inboxUrl: string;
  /** In order of arrival. A message is listed before the SMTP server acknowledges it. */
  messages: CaughtMessage[];
  close(): Promise<void>;
}

const HOST = '127.0.0.1';

function createSmtpServer(messages: CaughtMessage[]): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        messages.push({
          id: messages.length + 1,
          to: session.envelope.rcptTo.map((recipient) => recipient.address).join(', '),
          from: mail.from?.text ?? '',
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
}

function createInboxApp(messages: CaughtMessage[]): express.Express {
  const app = express();
  app.get('/', (request, response) => {
    const selectedMessage = messages.find(({ id }) => id === Number(request.query.id));
    response.send(renderInboxPage(messages, selectedMessage ?? messages.at(-1)));
  });
  app.get('/messages', (request, response) => {
    const { to } = request.query;
    response.json({ messages: messages.filter((message) => !to || message.to === to) });
  });
  return app;
}

/** Starts an SMTP server and its inbox page on loopback. Port 0 selects a free port. */
export async function startMailCatcher(options: { smtpPort: number; httpPort: number }): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const smtpServer = createSmtpServer(messages);
  // A client that resets its connection must not stop the development server.
  smtpServer.on('error', () => undefined);
  const smtpListener = smtpServer.listen(options.smtpPort, HOST);
  await once(smtpListener, 'listening');
  const httpServer = createInboxApp(messages).listen(options.httpPort, HOST);
  await once(httpServer, 'listening');

  return {
    smtpUrl: `smtp://${HOST}:${(smtpListener.address() as AddressInfo).port}`,
    inboxUrl: `http://${HOST}:${(httpServer.address() as AddressInfo).port}`,
    messages,
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await promisify(smtpServer.close.bind(smtpServer))();
    },
  };
}
