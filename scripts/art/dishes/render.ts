import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { seedWith } from './kit/random';
import { HEIGHT, toDocument, WIDTH } from './kit/svg';
import { BREAKFAST_PICTURES } from './plates/breakfasts';
import { DINNER_PICTURES } from './plates/dinners';
import { LUNCH_PICTURES } from './plates/lunches';
import { SNACK_PICTURES } from './plates/snacks';

const PICTURES = { ...BREAKFAST_PICTURES, ...LUNCH_PICTURES, ...SNACK_PICTURES, ...DINNER_PICTURES };
const TARGET_BYTES = 45_000;

const asked = process.argv.slice(2);

for (const key of asked.length ? asked : Object.keys(PICTURES)) {
  const draw = PICTURES[key];
  if (!draw) throw new Error(`No dish is called "${key}". The keys are: ${Object.keys(PICTURES).join(', ')}`);
  seedWith(key);
  const svg = Buffer.from(toDocument(draw()));
  const pixels = await sharp(svg).resize(WIDTH, HEIGHT).removeAlpha().png({ compressionLevel: 0 }).toBuffer();
  const file = fileURLToPath(new URL(`../../../server/demo-media/dishes/${key}.webp`, import.meta.url));
  for (let quality = 82; quality >= 40; quality -= 6) {
    const { size } = await sharp(pixels).webp({ quality, smartSubsample: true }).toFile(file);
    if (size <= TARGET_BYTES) break;
  }
  console.log(file);
}
