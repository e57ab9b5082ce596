import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen, LOOPBACK } from '../web/listen';
import { inboxPage } from './page';

export interface Message {
  messageId: string;
  from: string;
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

/** A mail server that keeps what it is sent and shows it on a page. `port` is the page's. */
export async function startInbox({ port }: { port?: number } = {}) {
  const messages: Message[] = [];
  const handedOut = new WeakSet<Message>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  let refusing = false;

  const web = await listen(
    express().get('/', (_request, response) => {
      response.set('Refresh', '5').send(inboxPage(messages));
    }),
    { port },
  );

  const smtp = new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      done(
        refusing
          ? Object.assign(new Error(`<${address}>: try again later`), { responseCode: 451 })
          : undefined,
      );
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ messageId = '', from, subject = '', text = '' }) => {
        for (const { address: to } of envelope.rcptTo) {
          messages.push({ messageId, from: from?.text ?? '', to, subject, text, receivedAt: new Date() });
        }
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  await once(smtp.listen(0, LOOPBACK), 'listening');
  // A sender that dies mid-message must not take the inbox with it.
  smtp.on('error', () => undefined);

  return {
    smtpUrl: `smtp://${LOOPBACK}:${(smtp.server.address() as AddressInfo).port}`,
    webUrl: web.url,
    messages,
    /** The newest mail to an address whose subject or text matches. No mail is handed out twice. */
    async waitFor(to: string, pattern = /^/, timeoutMs = 10_000) {
      const signal = AbortSignal.timeout(timeoutMs);
      for (;;) {
        for (const message of messages.toReversed()) {
          if (handedOut.has(message) || message.to.toLowerCase() !== to.toLowerCase()) continue;
          const match = `${message.subject}\n${message.text}`.match(pattern);
          if (!match) continue;
          handedOut.add(message);
          return { ...message, match };
        }
        await once(arrivals, 'mail', { signal }).catch(() => {
          throw new Error(`No new mail to ${to} matched ${pattern}`);
        });
      }
    },
    refuseMail(refuse = true) {
      refusing = refuse;
    },
    async close() {
      await Promise.all([web.close(), new Promise<void>((resolve) => smtp.close(resolve))]);
    },
  };
}
