import type { ExportedFile, Sharing } from '@/platform/types';

import { fetchBlob } from './blobs';
import { openPrintPreview } from './pdfRenderer';

const MESSAGE_FILE_NAME = 'madeworth-message.txt';

function downloadContent(content: BlobPart, fileName: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function shareFile({ uri, fileName, mimeType }: ExportedFile): Promise<void> {
  const content = await fetchBlob(uri);
  if (mimeType === 'application/pdf') openPrintPreview(content);
  else downloadContent(content, fileName, mimeType);
}

export const browserSharing: Sharing = {
  shareFile,

  shareMessage: async (message) => downloadContent(message, MESSAGE_FILE_NAME, 'text/plain'),

  async saveToDirectory(file) {
    await shareFile(file);
    return 'saved';
  },
};
