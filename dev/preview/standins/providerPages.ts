import { fonts, lightTheme } from '@/constants/theme';
import type { ProviderPages } from '@/services/providerPages';

const returnUrl = `${location.origin}/return.html`;

function buildWindow(url: string) {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: 'Payment provider' });
  const close = Object.assign(document.createElement('button'), { textContent: 'Close page' });
  const frame = Object.assign(document.createElement('iframe'), { title: 'Payment provider', src: url });
  dialog.style.cssText =
    'display: flex; flex-direction: column; width: 390px; height: 720px; padding: 0; border: 0; border-radius: 16px';
  close.style.cssText = `min-height: 44px; border: 0; cursor: pointer; font: 14px ${fonts.semibold};
    color: ${lightTheme.colors.link}; background: ${lightTheme.colors.surface}`;
  frame.style.cssText = 'flex: 1; width: 100%; border: 0';
  close.onclick = () => dialog.close();
  dialog.append(close, frame);
  return { dialog, frame };
}

/** Shows the provider's page in a frame, as a phone shows it in an in-app browser. */
export const providerPages: ProviderPages = {
  returnUrl,
  open: (url) =>
    new Promise((resolve) => {
      const { dialog, frame } = buildWindow(url);
      function finish(query: Record<string, string> | null) {
        dialog.remove();
        resolve(query);
      }
      dialog.onclose = () => finish(null);
      frame.onload = () => {
        // The frame's document is readable only once it is back on our own origin.
        const address = frame.contentDocument?.URL;
        if (address?.startsWith(returnUrl)) finish(Object.fromEntries(new URL(address).searchParams));
      };
      document.body.append(dialog);
      dialog.showModal();
    }),
};
