import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

/** Leaves a "PDF" in the cache, as the real one does. It holds the HTML, for tests to read back. */
async function printToCache({ html }) {
  const file = new File(Paths.cache, `${randomUUID()}.pdf`);
  file.write(`%PDF-${html}`);
  return { uri: file.uri, numberOfPages: 1 };
}

export const printToFileAsync = jest.fn(printToCache);

export function resetStandIn() {
  printToFileAsync.mockReset().mockImplementation(printToCache);
}
