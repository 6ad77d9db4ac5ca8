import { printToFileAsync } from 'expo-print';
import { MINUTE_MS } from '@/domain/calendar';
import { PAPER } from '@/domain/print/pages';
import { files } from './files';
import type { Printing } from './printing.types';

// expo-print never answers when the system ends its web view.
const LONGEST_PRINT_MS = 5 * MINUTE_MS;

function print(html: string): Promise<{ uri: string }> {
  return new Promise((resolve, reject) => {
    const deadline = setTimeout(() => reject(new Error('Printing did not finish')), LONGEST_PRINT_MS);
    printToFileAsync({ html, ...PAPER, textZoom: 100 })
      .then(resolve, reject)
      .finally(() => clearTimeout(deadline));
  });
}

export const printing: Printing = {
  async savePdf(html, pathWithoutExtension) {
    const path = `${pathWithoutExtension}.pdf`;
    await files.moveIn((await print(html)).uri, path);
    return path;
  },
};
