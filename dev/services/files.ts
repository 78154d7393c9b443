import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../../src/state/device/files';

async function pickBrowserFile(type: string[]): Promise<File | null> {
  return (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file ?? null;
}

async function downloadFile(name: string, mimeType: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

/** A download stands in for the share sheet, and printable HTML for the PDF. */
export const browserFiles: FileService = {
  async pickFile() {
    const file = await pickBrowserFile(['*/*']);
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  pickImage: () => pickBrowserFile(['image/jpeg', 'image/png']),
  shareTextFile: ({ name, mimeType, text }) => downloadFile(name, mimeType, text),
  sharePdf: ({ name, html }) => downloadFile(`${name}.html`, 'text/html', html),
  // A browser makes no copies.
  deleteCachedFiles: async () => undefined,
};
