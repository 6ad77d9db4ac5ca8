import { shareAsync } from 'expo-sharing';
import { files } from './files';
import type { Sharing } from './sharing.types';

// Android chooses the apps to offer by this type. iOS goes by the file's name.
const MIME_TYPES: Record<string, string> = { pdf: 'application/pdf', html: 'text/html', csv: 'text/csv' };

export const sharing: Sharing = {
  async share(path) {
    const { uri } = await files.openUri(path);
    const extension = path.slice(path.lastIndexOf('.') + 1);
    await shareAsync(uri, { mimeType: MIME_TYPES[extension] ?? 'application/octet-stream' });
  },
};
