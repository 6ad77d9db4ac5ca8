import type { FileChooser, Page } from '@playwright/test';
import sharp from 'sharp';
import { aPicture } from '@test/pictures';

const asExifDegrees = (degrees: number) => `${Math.round(Math.abs(degrees) * 1e6)}/1000000 0/1 0/1`;

/** A JPEG as a phone's camera app saves it. The time is a wall time, such as `2027-01-05 07:00`. */
export async function aCameraFile(name: string, { takenAt, place, ...picture } = {}) {
  const buffer = await sharp(await aPicture(picture))
    .withExif({
      IFD0: { ImageDescription: name },
      IFD2: takenAt ? { DateTimeOriginal: `${takenAt.replaceAll('-', ':')}:00` } : {},
      IFD3: place
        ? {
            GPSLatitude: asExifDegrees(place.lat),
            GPSLatitudeRef: place.lat < 0 ? 'S' : 'N',
            GPSLongitude: asExifDegrees(place.lng),
            GPSLongitudeRef: place.lng < 0 ? 'W' : 'E',
          }
        : {},
    })
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

export async function choosePhotos(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await (await chooser).setFiles(files);
}
