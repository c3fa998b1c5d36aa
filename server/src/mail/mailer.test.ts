import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './mailer.js';

it('delivers a mail to the server in SMTP_URL', async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());

  const mailer = createSmtpMailer(`smtp://127.0.0.1:${listener.address().port}`, 'hr@example.com');
  await mailer.sendMail({ to: 'maya@example.com', subject: 'Code', text: '1234', html: '<p>1234</p>' });

  expect(messages).toEqual([expect.stringMatching(/From: hr@example.com\s+To: maya@example.com/)]);
});
