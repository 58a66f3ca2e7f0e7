import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { BackendProfile } from './backendProfiles';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
}

/**
 * Starts a loopback SMTP server that keeps each recipient's latest mail, and an HTTP server that
 * returns it as JSON from `GET /?recipient=<address>`. Resolves to a function that stops both.
 */
export async function startMailInbox(
  ports: BackendProfile['ports'],
  onMail?: (mail: ReceivedMail) => void,
): Promise<() => Promise<void>> {
  const latestMailByRecipient = new Map<string, ReceivedMail>();

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = { recipient: address, subject, text };
          latestMailByRecipient.set(address, mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });

  const httpServer = createServer((request, response) => {
    const { searchParams } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const mail = latestMailByRecipient.get(searchParams.get('recipient') ?? '');
    response.writeHead(mail ? 200 : 404, { 'content-type': 'application/json' });
    response.end(JSON.stringify(mail ?? null));
  });

  await once(smtpServer.listen(ports.smtp, '127.0.0.1'), 'listening');
  await once(httpServer.listen(ports.inbox, '127.0.0.1'), 'listening');

  return async () => {
    await new Promise<void>((resolve) => smtpServer.close(resolve));
    await promisify(httpServer.close.bind(httpServer))();
  };
}
