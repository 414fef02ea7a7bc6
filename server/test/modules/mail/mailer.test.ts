import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createMailer } from '../../../src/modules/mail/mailer.js';

test('the error for a refused recipient has the status code and not the address', async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  onTestFinished(() => smtpServer.close());
  await once(listener, 'listening');
  const smtpUrl = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const mailer = createMailer({ smtpUrl, mailFrom: 'travel@council.example' });

  const delivery = mailer.sendMail({ to: 'rider@example.com', subject: 'Subject', text: 'Text', html: 'Text' });

  await expect(delivery).rejects.toThrow(/^SMTP delivery failed: EENVELOPE 550$/);
});
