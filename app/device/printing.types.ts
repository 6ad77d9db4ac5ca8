/** A browser cannot write a PDF, so it keeps the page to print under this ending. */
export const PRINT_PAGE_ENDING = '.pdf.html';

export interface Printing {
  /** Stores the document as a PDF, whole or not at all, and gives its path. */
  savePdf(html: string, pathWithoutExtension: string): Promise<string>;
}
