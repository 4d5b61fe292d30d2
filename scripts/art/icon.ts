// Draws the app's icons into mobile/assets: npx tsx scripts/art/icon.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const CANVAS = 1024;
const INKS = { bowl: '#EFF6E0', tallLeaf: '#C5DDAF', shortLeaf: '#8FAE7A' };
const WHITE = { bowl: '#FFF', tallLeaf: '#FFF', shortLeaf: '#FFF' };

/** A bowl with a tick cut out of it, and two leaves. */
const mark = (scale: number, inks = INKS) => `
  <mask id="tick">
    <rect width="1024" height="1024" fill="#FFF"/>
    <path d="M432 640l58 58 108-112" fill="none" stroke="#000" stroke-width="46" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="M516 468C496 320 580 222 730 206C748 350 668 456 516 468z" fill="${inks.tallLeaf}"/>
    <path d="M480 468C372 466 306 400 304 292C414 294 480 360 480 468z" fill="${inks.shortLeaf}"/>
    <path d="M240 500h544a26 26 0 0 1 26 28c-10 112-78 202-176 242v18a24 24 0 0 1-24 24H414a24 24 0 0 1-24-24v-18c-98-40-166-130-176-242a26 26 0 0 1 26-28z" fill="${inks.bowl}" mask="url(#tick)"/>
  </g>`;

const ground = (radius: number) => `
  <linearGradient id="ground" x2="1" y2="1"><stop stop-color="#35653B"/><stop offset="1" stop-color="#1B3820"/></linearGradient>
  <rect width="1024" height="1024" rx="${radius}" fill="url(#ground)"/>`;

function draw(shapes: string, size = CANVAS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS}" height="${CANVAS}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).resize(size);
}

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  icon: draw(ground(0) + mark(1)).removeAlpha(),
  'adaptive-icon': draw(mark(0.7)),
  'monochrome-icon': draw(mark(0.7, WHITE)),
  'notification-icon': draw(mark(1.5, WHITE), 96),
  splash: draw(ground(512) + mark(0.9), 640),
  favicon: draw(ground(230) + mark(1.2), 96),
};

for (const [name, picture] of Object.entries(pictures)) {
  const file = fileURLToPath(new URL(`../../mobile/assets/${name}.png`, import.meta.url));
  await picture.png({ compressionLevel: 9 }).toFile(file);
}
