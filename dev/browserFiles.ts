import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';
import { decodeText } from '../src/domain/import/decodeText';
import type { FileService } from '../src/services/files';

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

function downloadFile(content: string, fileName: string, type: string): Promise<void> {
  downloadUrl(URL.createObjectURL(new Blob([content], { type })), fileName);
  return Promise.resolve();
}

export const browserFiles: FileService = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    const readText = async (): Promise<string> => decodeText(await file.arrayBuffer());
    return { name: file.name, sizeBytes: file.size, readText };
  },
  // A page cannot write a PDF, so the preview downloads the HTML that a phone prints.
  sharePdf: ({ html, fileName }) => downloadFile(html, `${fileName}.html`, 'text/html'),
  shareCsv: ({ text, fileName }) => downloadFile(text, fileName, 'text/csv'),
  // Downloads belong to the browser's user.
  removeTemporaryFiles: () => undefined,
  sharePicture: async ({ viewRef, fileName }) =>
    downloadUrl(await captureRef(viewRef, { result: 'data-uri' }), fileName),
  shareText: (text) => downloadFile(text, 'result.txt', 'text/plain'),
};
