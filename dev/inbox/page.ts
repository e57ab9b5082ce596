import { html, page } from '../web/html';
import type { Message } from './index';

const SHOWN = 50;

const letter = ({ to, subject, text, receivedAt }: Message) =>
  html`<article>
    <small>To ${to} · ${receivedAt.toLocaleTimeString('en-US')}</small>
    <h2>${subject}</h2>
    <pre>${text.trim()}</pre>
  </article>`;

export const inboxPage = (messages: Message[]) =>
  page(
    'Development inbox · no mail leaves this machine',
    'Inbox',
    messages.length > 0
      ? messages.slice(-SHOWN).reverse().map(letter)
      : html`<article><p>No mail yet. Sign-in codes and notices appear here as they are sent.</p></article>`,
  );
