import { files } from '@/device/files';
import type { Letterhead } from '@/domain/print/frame';
import type { Company } from '@/domain/records/company';

export async function pictureDataUri(path: string): Promise<string> {
  return `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${await files.readBase64(path)}`;
}

/** A logo whose file is gone is left out, so that it never holds up a document. */
export async function readLetterhead({
  name,
  contactLine,
  licenseLine,
  logoPath,
}: Company): Promise<Letterhead> {
  return {
    companyName: name,
    lines: [contactLine, licenseLine].filter((line) => line !== null),
    logo: logoPath && (await files.sizeOf(logoPath)) ? await pictureDataUri(logoPath) : null,
  };
}
