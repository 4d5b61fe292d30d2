import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MOVEMENTS } from './exercises';
import { drawFigure, FLOOR } from './figure';

const FRAME_RATE = 30;
const FRAMES = 105;

const ROOM = `<rect width="640" height="360" fill="#e3ecd4"/>
  <circle cx="320" cy="200" r="165" fill="#eff6e0"/>
  <rect y="${FLOOR - 14}" width="640" height="60" fill="#cbd9b8"/>
  <path d="M150,${FLOOR - 7}H490l18,20H132Z" fill="#8fae7a" stroke="#8fae7a" stroke-width="6" stroke-linejoin="round"/>
  <g transform="translate(572 ${FLOOR - 44})">
    ${[-42, 40, -18, 18, 0].map((turn) => `<path transform="rotate(${turn})" d="M0,0Q-20,-50 0,${Math.abs(turn) / 2 - 88}Q20,-50 0,0Z" fill="${Math.abs(turn) === 18 ? '#6d9058' : '#8fae7a'}"/>`).join('')}
    <path d="M-21,-4h42l-6,42h-30Z" fill="#b08d57"/>
  </g>`;

/** One repetition, there and back with a short hold at each end, so the clip loops without a jump. */
function progressAt(frame: number): number {
  const outward = 1 - Math.abs((2 * frame) / FRAMES - 1);
  const moving = Math.min(1, Math.max(0, outward * 1.16 - 0.08));
  return (1 - Math.cos(moving * Math.PI)) / 2;
}

for (const [key, poseAt] of Object.entries(MOVEMENTS)) {
  const frames: Buffer[] = [];
  for (let frame = 0; frame < FRAMES; frame++) {
    const figure = drawFigure(poseAt(progressAt(frame)));
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360">${ROOM}${figure}</svg>`;
    frames.push(await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer());
  }
  const file = fileURLToPath(new URL(`../../../server/demo-media/clips/${key}.mp4`, import.meta.url));
  const source = `-f rawvideo -pix_fmt rgb24 -s 640x360 -r ${FRAME_RATE} -i -`;
  const encoding = '-c:v libx264 -profile:v baseline -pix_fmt yuv420p -preset slow -crf 23 -movflags +faststart';
  execFileSync('ffmpeg', [...`-y -v error ${source} ${encoding}`.split(' '), file], { input: Buffer.concat(frames) });
  console.log(file);
}
