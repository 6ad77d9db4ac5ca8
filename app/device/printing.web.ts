import { files } from './files';
import { PRINT_PAGE_ENDING, type Printing } from './printing.types';

export const printing: Printing = {
  async savePdf(html, pathWithoutExtension) {
    const path = pathWithoutExtension + PRINT_PAGE_ENDING;
    await files.write(path, html);
    return path;
  },
};
