// Draws Android's bundled pin icons from the description that the app's Pin component reads.
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PIN, PIN_LOOKS } from '../mobile/components/map/pinLooks.js';
import { markerColors } from '../mobile/theme.js';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
GlobalFonts.registerFromPath(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`), 'Ionicons');
GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
  'Inter',
);

const FOLDER = new URL('../mobile/assets/pins/', import.meta.url);
const DENSITIES = { '': 1, '@2x': 2, '@3x': 3 };

function disc(pen, x, y, diameter, colour) {
  pen.fillStyle = colour;
  pen.beginPath();
  pen.arc(x, y, diameter / 2, 0, 2 * Math.PI);
  pen.fill();
}

function centredText(pen, text, x, y, font, colour) {
  pen.font = font;
  pen.fillStyle = colour;
  const { width, actualBoundingBoxAscent, actualBoundingBoxDescent } = pen.measureText(text);
  pen.fillText(text, x - width / 2, y + (actualBoundingBoxAscent - actualBoundingBoxDescent) / 2);
}

function drawPin({ fill, ring, ink, letter, badge }, density) {
  const canvas = createCanvas(PIN.frame * density, PIN.frame * density);
  const pen = canvas.getContext('2d');
  const x = PIN.frame / 2;
  const y = PIN.frame - PIN.pointDrop - PIN.bubble / 2;
  const reach = PIN.point / Math.SQRT2;
  pen.scale(density, density);

  pen.save();
  Object.assign(pen, { shadowColor: markerColors.scrim, shadowBlur: PIN.ring * density });
  // One shape, so that the shadow outlines the point too.
  pen.fillStyle = ring;
  pen.beginPath();
  pen.arc(x, y, PIN.bubble / 2, 0, 2 * Math.PI);
  pen.moveTo(x, PIN.frame);
  pen.lineTo(x - reach, PIN.frame - reach);
  pen.lineTo(x + reach, PIN.frame - reach);
  pen.fill();
  pen.restore();
  disc(pen, x, y, PIN.bubble - 2 * PIN.ring, fill);
  centredText(pen, letter, x, y, `${PIN.letter}px Inter`, ink);

  if (badge) {
    const corner = [PIN.frame - PIN.badge / 2, PIN.badge / 2];
    disc(pen, ...corner, PIN.badge, markerColors.title);
    const glyph = String.fromCodePoint(glyphs[badge]);
    centredText(pen, glyph, ...corner, `${PIN.badgeIcon}px Ionicons`, markerColors.onColor);
  }
  return canvas.toBuffer('image/png');
}

mkdirSync(FOLDER, { recursive: true });
for (const [state, look] of Object.entries(PIN_LOOKS)) {
  for (const [suffix, density] of Object.entries(DENSITIES)) {
    writeFileSync(new URL(`${state}${suffix}.png`, FOLDER), drawPin(look, density));
  }
}
