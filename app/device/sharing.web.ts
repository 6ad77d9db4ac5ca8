import { MINUTE_MS } from '@/domain/calendar';
import { files } from './files';
import { PRINT_PAGE_ENDING } from './printing.types';
import type { Sharing } from './sharing.types';

// It stays in the page until the next print, since some browsers return before their dialog closes.
let printFrame: HTMLIFrameElement | undefined;

async function openPrintDialog(path: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.srcdoc = await files.readText(path);
  printFrame?.remove();
  printFrame = frame;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

async function download(path: string): Promise<void> {
  const { uri, release } = await files.openUri(path);
  const link = document.createElement('a');
  link.href = uri;
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  setTimeout(release, MINUTE_MS);
}

export const sharing: Sharing = {
  share: (path) => (path.endsWith(PRINT_PAGE_ENDING) ? openPrintDialog(path) : download(path)),
};
