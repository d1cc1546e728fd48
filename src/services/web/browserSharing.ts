import type { Sharing, TextFile } from '../../types/services';
import { listenToEvents } from './domEvents';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

async function copyText(text: string): Promise<void> {
  if (window.isSecureContext) {
    await navigator.clipboard.writeText(text);
    return;
  }
  // Plain http has no Clipboard API, only the copy command.
  const stopListening = listenToEvents(document, ['copy'], event => {
    event.preventDefault();
    (event as ClipboardEvent).clipboardData?.setData('text/plain', text);
  });
  const isCopied = document.execCommand('copy');
  stopListening();
  if (!isCopied) {
    throw new Error('The browser refused the copy command');
  }
}

async function shareText(text: string): Promise<void> {
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });
}

async function exportFile({
  name,
  mimeType,
  content,
}: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const browserSharing: Sharing = {
  copyText,
  shareText: 'share' in navigator ? shareText : undefined,
  exportFile,
};
