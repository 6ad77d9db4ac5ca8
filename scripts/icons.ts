// Redraws the app's icons from assets/mark.svg. Run it with `npx tsx scripts/icons.ts`.
import sharp from 'sharp';
import { palettes } from '@/theme/palette';

/** `markShare` and `corners` are fractions of the side. Without corners there is no blue ground. */
async function drawIcon(fileName: string, side: number, markShare: number, corners?: number) {
  const ground =
    corners === undefined
      ? ''
      : `<rect width="100%" height="100%" rx="${corners * side}" fill="${palettes.light['accent-fill']}"/>`;
  const mark = await sharp('assets/mark.svg')
    .resize(2 * Math.round((markShare * side) / 2))
    .toBuffer();
  const icon = await sharp(Buffer.from(`<svg width="${side}" height="${side}">${ground}</svg>`))
    .composite([{ input: mark }])
    .toBuffer();
  await sharp(icon).png({ palette: true }).toFile(`assets/${fileName}`);
}

void drawIcon('icon.png', 1024, 0.66, 0);
// Android may mask all but a central circle of 61% of the side.
void drawIcon('adaptive-icon.png', 1024, 0.44);
void drawIcon('splash-icon.png', 1024, 0.58, 0.5);
void drawIcon('favicon.png', 48, 0.76, 0.22);
