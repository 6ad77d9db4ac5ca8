import { File } from 'expo-file-system';

/** What the share sheet has been given, oldest first. */
export const sharedFiles: { name: string; mimeType: string; text: string }[] = [];

export async function shareAsync(uri: string, { mimeType }) {
  const file = new File(uri);
  if (!file.exists) throw new Error('Not allowed to read file under given URL.');
  const text = Buffer.from(await file.bytes()).toString();
  sharedFiles.push({ name: decodeURIComponent(uri.split('/').pop()), mimeType, text });
}

export function resetStandIn() {
  sharedFiles.length = 0;
}
