// Draws the app's icon and logo into mobile/assets.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const NAVY = '#2f276a';
const PURPLE = '#512da8';

// A pin with a "P", centred in a 100 by 100 square.
const pin = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path fill="#fff" d="M50 86 29.5 64A28.5 28.5 0 1 1 70.5 64Z"/>
    <path d="M42.5 58V31h9a8.5 8.5 0 0 1 0 17h-9" fill="none" stroke="${NAVY}"
      stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;

const ground = (cornerRadius) => `
  <linearGradient id="ground" x2="0" y2="1">
    <stop stop-color="${PURPLE}"/><stop offset="1" stop-color="${NAVY}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#ground)"/>`;

const PICTURES = [
  { name: 'icon.png', size: 1024, drawing: ground(0) + pin(0.95), opaque: true },
  // Android masks all but the middle two thirds.
  { name: 'adaptive-icon.png', size: 1024, drawing: pin(0.62) },
  { name: 'logo.png', size: 512, drawing: ground(50) + pin(0.9) },
];

for (const { name, size, drawing, opaque } of PICTURES) {
  const svg = `<svg width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  const image = sharp(Buffer.from(svg));
  const file = fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));
  await (opaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(file);
}
