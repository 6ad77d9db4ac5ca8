import { sumOf } from '../collections';

export interface PictureSize {
  longSide: number;
  quality: number;
  /** What a typical photo weighs at this size. Only the ratios between sizes matter much. */
  typicalBytes: number;
}

const SMALLEST: PictureSize = { longSide: 800, quality: 0.12, typicalBytes: 22_000 };

/** Sharpest first. At 800 pixels, only the quality gives way. */
const SIZES: PictureSize[] = [
  { longSide: 2048, quality: 0.75, typicalBytes: 520_000 },
  { longSide: 1600, quality: 0.7, typicalBytes: 300_000 },
  { longSide: 1280, quality: 0.7, typicalBytes: 200_000 },
  { longSide: 1024, quality: 0.65, typicalBytes: 122_000 },
  { longSide: 800, quality: 0.65, typicalBytes: 78_000 },
  { longSide: 800, quality: 0.45, typicalBytes: 56_000 },
  { longSide: 800, quality: 0.25, typicalBytes: 37_000 },
  SMALLEST,
];

const EMAIL_BYTES = 10_000_000;
const BYTES_FOR_TEXT_AND_FONTS = 500_000;
// Past about 150 photos no size fits an email, so each gets this much.
const LEAST_BYTES_EACH = 60_000;
const BASE64_GROWTH = 4 / 3;

/** What a report's pictures may weigh in all, beside its logo and markup. */
export function pictureBudget(format: 'pdf' | 'html', photoCount: number, otherBytes: number): number {
  const room =
    (EMAIL_BYTES - BYTES_FOR_TEXT_AND_FONTS) / (format === 'html' ? BASE64_GROWTH : 1) - otherBytes;
  return photoCount > 100 ? Math.max(room, photoCount * LEAST_BYTES_EACH) : room;
}

/**
 * Gives each photo the sharpest size that its share of the budget allows, judged by how the earlier ones
 * came out. So nearly every photo is resized just once.
 */
export async function fitPictures<Photo, Copy extends { bytes: number }>(
  photos: readonly Photo[],
  budget: number,
  makeCopy: (photo: Photo, size: PictureSize) => Promise<Copy>,
): Promise<Copy[]> {
  const made: { photo: Photo; size: PictureSize; copy: Copy }[] = [];
  const spent = () => sumOf(made, ({ copy }) => copy.bytes);

  for (const photo of photos) {
    const heaviness = spent() / sumOf(made, ({ size }) => size.typicalBytes) || 1;
    const share = (budget - spent()) / (photos.length - made.length);
    const size = SIZES.find(({ typicalBytes }) => typicalBytes * heaviness <= share) ?? SMALLEST;
    made.push({ photo, size, copy: await makeCopy(photo, size) });
  }

  while (spent() > budget) {
    const [heaviest] = made
      .filter(({ size }) => size !== SMALLEST)
      .sort((a, b) => b.copy.bytes - a.copy.bytes);
    if (!heaviest) break;
    heaviest.size = SIZES[SIZES.indexOf(heaviest.size) + 1] ?? SMALLEST;
    heaviest.copy = await makeCopy(heaviest.photo, heaviest.size);
  }
  return made.map(({ copy }) => copy);
}
