import Courier from '@trycourier/courier';
import type { MailGateway } from './mail.gateway';

/** Sends through Courier's Send API, which carries notices and moves no money. */
export function createCourierMailGateway(options: { apiKey: string; baseURL?: string }): MailGateway {
  const client = new Courier({ ...options, timeout: 10_000, maxRetries: 0 });
  return {
    async send({ id, to, subject, text }) {
      await client.send.message(
        {
          message: {
            to: { email: to },
            // Courier fills in `{{…}}` in the content, so our text travels as data.
            content: { title: '{{subject}}', body: '{{text}}' },
            data: { subject, text },
            routing: { method: 'single', channels: ['email'] },
          },
        },
        { headers: { 'Idempotency-Key': id } },
      );
    },
  };
}
