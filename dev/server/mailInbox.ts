import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server that prints each mail, and returns its URL. */
export async function startMailInbox(): Promise<string> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      const printMail = async () => {
        const { to, subject, text } = await PostalMime.parse(await buffer(stream));
        console.log(`[mail] To ${to?.[0]?.address}: ${subject}\n${text}`);
      };
      printMail().then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}
