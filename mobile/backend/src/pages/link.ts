import { readFileSync } from 'node:fs';
import { codeToQr, LIMITS, PRESENCE_MINUTES, type Refusal } from '@quadhop/contract';
import QRCode from 'qrcode';
import { presentLink } from '../presenters/link';
import { LINK_PATH, type Link } from '../services/handoffs/links';
import { readOrder } from '../services/orders/read';
import { renderPage } from './render';

export const LINK_SCRIPT = {
  path: `${LINK_PATH}/page.js`,
  source: readFileSync(new URL('./templates/link.js', import.meta.url), 'utf8'),
};

/** An answer that was refused, to put back in the form. */
interface Unsent {
  inMinutes: number;
  note: string;
  problem: string;
}

export async function renderLink(link: Link, path: string, unsent?: Unsent): Promise<string> {
  const view = presentLink(link, await readOrder(link.ordererId, link.orderId));
  return renderPage('link', {
    ...view,
    path,
    script: LINK_SCRIPT.path,
    qr: view.code && (await QRCode.toString(codeToQr(view.code.digits), { type: 'svg' })),
    form: {
      choices: PRESENCE_MINUTES,
      noteChars: LIMITS.placeChars,
      inMinutes: 0,
      note: view.note,
      ...unsent,
    },
  });
}

export const renderLinkError = (refusal: Refusal): string =>
  renderPage('link-error', { closed: refusal.code === 'not_found', message: refusal.message });
