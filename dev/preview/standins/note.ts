import { darkTheme, fonts } from '@/constants/theme';

const SHOWN_MS = 4000;

/** Says what a phone would have done. A closed shadow root keeps its words out of the journeys' queries. */
export function showNote(text: string) {
  const host = document.createElement('div');
  const note = document.createElement('div');
  note.textContent = text;
  note.style.cssText = `position: fixed; z-index: 10000; top: 8px; left: 8px; right: 8px; max-width: 340px;
    margin: auto; padding: 12px 16px; border-radius: 12px; pointer-events: none; white-space: pre-line;
    overflow-wrap: anywhere; font: 14px/20px ${fonts.regular}, sans-serif;
    color: ${darkTheme.colors.text}; background: ${darkTheme.colors.sunken}`;
  host.ariaHidden = 'true';
  host.className = 'stand-in-note';
  host.attachShadow({ mode: 'closed' }).append(note);
  document.body.append(host);
  setTimeout(() => host.remove(), SHOWN_MS);
}
