import { expect, onTestFinished, test } from 'vitest';
import { startInbox } from '../../dev/inbox';
import { createSmtpMailGateway } from '../../mobile/backend/src/gateways/mail.smtp';

const mail = { id: 'code-1', to: 'ana@example.edu', subject: 'Your code', text: 'It is 123456, Zoë.' };

async function post() {
  const inbox = await startInbox();
  onTestFinished(inbox.close);
  const gateway = createSmtpMailGateway({ url: inbox.smtpUrl, from: 'Quadhop <hello@quadhop.example>' });
  return { inbox, gateway };
}

test('every attempt at a message carries the same Message-ID', async () => {
  const { inbox, gateway } = await post();
  await Promise.all([gateway.send(mail), gateway.send(mail)]);

  expect((await inbox.waitFor(mail.to, /\d{6}/)).text).toContain('Zoë');
  expect(inbox.messages.map(({ messageId }) => messageId)).toEqual(Array(2).fill('<code-1@quadhop.example>'));
});

test('a refused message throws without naming its recipient, and can be sent later', async () => {
  const { inbox, gateway } = await post();
  inbox.refuseMail();
  await expect(gateway.send(mail)).rejects.toThrow(/^[^@]*451$/);

  inbox.refuseMail(false);
  await gateway.send(mail);
  expect(inbox.messages).toHaveLength(1);
});

test("people's text adds no header to the mail and no markup to the inbox's page", async () => {
  const { inbox, gateway } = await post();
  await gateway.send({ ...mail, subject: 'Hi\r\nBcc: ben@example.edu', text: '<b>Keys</b> & wallet' });

  expect(inbox.messages).toMatchObject([{ to: mail.to, subject: 'Hi Bcc: ben@example.edu' }]);
  const page = await (await fetch(inbox.webUrl)).text();
  expect(page).toContain('wallet');
  expect(page).not.toContain('<b>');
});
