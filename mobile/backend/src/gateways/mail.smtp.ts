import { createTransport } from 'nodemailer';
import type { MailGateway } from './mail.gateway';

/** A mail server's reply may quote the recipient, and errors are kept in the log and the job queue. */
function withoutAddresses({ code, command, responseCode }: Record<string, unknown>): never {
  throw new Error(`The mail was not sent: ${[code, command, responseCode].filter(Boolean).join(', ')}`);
}

/** `url` is as in `smtps://user:password@host`; `from` as in `Quadhop <hello@example.com>`. */
export function createSmtpMailGateway({ url, from }: { url: string; from: string }): MailGateway {
  // The default time-outs are minutes, for which a silent mail server would hold up other jobs.
  const address = new URL(url);
  for (const timeout of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!address.searchParams.has(timeout)) address.searchParams.set(timeout, '15000');
  }
  const transport = createTransport(address.href);
  const domain = from.slice(from.lastIndexOf('@') + 1).replace('>', '');

  return {
    async send({ id, to, subject, text }) {
      // One Message-ID for every attempt lets the mailbox drop a repeat.
      const messageId = `<${encodeURIComponent(id)}@${domain}>`;
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text, messageId })
        .catch(withoutAddresses);
    },
  };
}
