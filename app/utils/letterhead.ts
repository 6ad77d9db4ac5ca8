import { files } from '@/device/files';
import { letterheadOf, type Letterhead } from '@/domain/print/frame';
import type { Company } from '@/domain/records/company';

export async function pictureDataUri(path: string): Promise<string> {
  return `data:image/${path.endsWith('.png') ? 'png' : 'jpeg'};base64,${await files.readBase64(path)}`;
}

/** A logo whose file is gone is left out, so that it never holds up a document. */
export async function readLetterhead(company: Company): Promise<Letterhead> {
  const { logoPath } = company;
  return letterheadOf(
    company,
    logoPath && (await files.sizeOf(logoPath)) ? await pictureDataUri(logoPath) : null,
  );
}
