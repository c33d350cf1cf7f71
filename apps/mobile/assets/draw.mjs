// Draws the app's icons and splash mark, here and in public/icons: node apps/mobile/assets/draw.mjs
import { join } from 'node:path';
import sharp from 'sharp';
import { HORSE_PATH } from '../../../packages/domain/src/core/horsePath.ts';
import { theme } from '../src/theme/tokens.ts';

const { colors, gradients } = theme;

/** The mark, centred on a grid of 100, and `side` wide. */
function mark(side, fill) {
  const inset = (100 - side) / 2;
  return `<path d="${HORSE_PATH}" fill="${fill}" fill-rule="evenodd" transform="translate(${inset} ${inset}) scale(${side / 64})"/>`;
}

const ground = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="${gradients.primary[0]}"/><stop offset="1" stop-color="${colors.accent}"/></linearGradient><rect width="100" height="100" fill="url(#g)"/>`;
const rail = `<rect y="76" width="100" height="24" fill="${colors.page}"/><rect y="73" width="100" height="4" fill="${colors.accent}"/>`;
const icon = ground + mark(66, colors.ink) + rail;

const PICTURES = [
  ['icon', 1024, icon],
  ['favicon', 96, icon],
  // Android crops its icons to a circle two thirds as wide.
  ['adaptive-icon', 1024, mark(44, colors.ink)],
  ['notification-icon', 96, mark(92, colors.ink)],
  ['../public/icons/192', 192, icon],
  ['../public/icons/512', 512, icon],
  // A launcher may crop this one to a circle four fifths as wide.
  ['../public/icons/maskable', 512, ground + mark(54, colors.ink)],
  ['splash', 512, mark(66, colors.accent)],
];

for (const [name, pixels, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png()
    .toFile(join(import.meta.dirname, `${name}.png`));
}
