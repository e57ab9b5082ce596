import Courier, { APIConnectionError } from '@trycourier/courier';
import { log } from '../log';
import type { Mail, MailGateway } from './mail.gateway';

const messageFor = ({ to, subject, text }: Mail): Courier.SendMessageParams => ({
  message: {
    to: { email: to },
    // Courier fills in `{{…}}` in the content, so our text travels as data.
    content: { title: '{{subject}}', body: '{{text}}' },
    data: { subject, text },
    routing: { method: 'single', channels: ['email'] },
  },
});

/** Sends through Courier's Send API, which carries notices and moves no money. */
export function createCourierMailGateway(
  options: { apiKey: string; baseURL?: string },
  ifRefused: MailGateway,
): MailGateway {
  const client = new Courier({ ...options, timeout: 10_000, maxRetries: 0 });
  return {
    async send(mail) {
      try {
        // The SDK's own `idempotencyKey` option sends no header.
        await client.send.message(messageFor(mail), { headers: { 'Idempotency-Key': mail.id } });
      } catch (error) {
        // With no answer, the job repeats the key. An error answer would only be replayed.
        if (error instanceof APIConnectionError || !(error instanceof Courier.APIError)) throw error;
        log.warn({ status: error.status }, 'Courier refused a notice, which goes by SMTP instead');
        await ifRefused.send(mail);
      }
    },
  };
}
