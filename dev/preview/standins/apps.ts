import type { OtherApps } from '@/services/otherApps';
import { showNote } from './note';

const notes = {
  call: 'A phone would call',
  text: 'A phone would text',
  directions: 'A phone would give directions to',
  share: 'A phone would open its share sheet. Copied instead:',
  settings: 'A phone would open Settings',
  web: 'Opened in a new tab:',
};

/** Everything handed to another app, for journeys to read. */
export const handOffs: { kind: keyof typeof notes; detail: string }[] = [];

async function handOff(kind: keyof typeof notes, detail = '') {
  handOffs.push({ kind, detail });
  showNote(`${notes[kind]} ${detail}`);
}

export const apps: OtherApps = {
  call: (phone) => handOff('call', phone),
  text: (phone, body) => handOff('text', body ? `${phone} ${body}` : phone),
  directions: ({ lat, lng }) => handOff('directions', `${lat},${lng}`),
  openSettings: () => handOff('settings'),
  openWeb(url) {
    window.open(url, '_blank', 'noopener');
    return handOff('web', url);
  },
  async share(message) {
    await Promise.allSettled([handOff('share', message), navigator.clipboard.writeText(message)]);
  },
};
