import sharp from 'sharp';

const draw = (shapes: string) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">${shapes}</svg>`))
    .jpeg()
    .toBuffer();

/** A kiosk ticket lying on a table. */
export const ticket = (heading: string, figure: string) =>
  draw(`<rect width="600" height="600" fill="#a98467"/>
    <g transform="rotate(-4 300 300)" font-family="monospace" text-anchor="middle" fill="#222">
      <rect x="110" y="60" width="380" height="480" fill="#fdfcf7"/>
      <text x="300" y="140" font-size="28">${heading}</text>
      <text x="300" y="310" font-size="84" font-weight="bold">${figure}</text>
      <path d="M150 180h300M150 380h300" stroke="#777" stroke-width="3" stroke-dasharray="10 8"/>
      <text x="300" y="460" font-size="24">Thank you</text>
    </g>`);

export const bagAtDoor = () =>
  draw(`<rect width="600" height="600" fill="#e8e2d6"/>
    <rect y="470" width="600" height="130" fill="#7d8597"/>
    <rect x="130" width="300" height="470" fill="#8a5a3c"/>
    <circle cx="395" cy="230" r="13" fill="#e9c46a"/>
    <path d="M245 385q35-80 70 0" fill="none" stroke="#6f4e2e" stroke-width="8"/>
    <path d="M210 380h140l12 150H198z" fill="#d4a373"/>`);
