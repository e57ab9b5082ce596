// Draws the app's icons and splash from mobile/frontend/assets/mark.svg: npx tsx dev/icons.ts
import { join } from 'node:path';
import sharp from 'sharp';

const SIDE = 1024;
/** Android's launchers may cut away all but the middle two thirds of an adaptive icon. */
const ADAPTIVE_MARGIN = 176;

const asset = (name: string) => join(import.meta.dirname, '../mobile/frontend/assets', name);
const mark = asset('mark.svg');
const gradient = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
  <linearGradient id="blue" x2="1" y2="1"><stop stop-color="#0056B3"/><stop offset="1" stop-color="#0A8BFF"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#blue)"/>
</svg>`);

await Promise.all([
  // The App Store refuses an icon with an alpha channel.
  sharp(gradient)
    .composite([{ input: mark }])
    .removeAlpha()
    .toFile(asset('icon.png')),
  sharp(mark)
    .resize(SIDE - 2 * ADAPTIVE_MARGIN)
    .extend({
      top: ADAPTIVE_MARGIN,
      right: ADAPTIVE_MARGIN,
      bottom: ADAPTIVE_MARGIN,
      left: ADAPTIVE_MARGIN,
      background: 'transparent',
    })
    .toFile(asset('adaptive-icon.png')),
  sharp(mark).toFile(asset('splash.png')),
  sharp(mark).trim().resize(96, 96).toFile(asset('notification-icon.png')),
]);
