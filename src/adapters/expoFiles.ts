import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { decodeText } from '../domain/import/decodeText';
import type { FileService } from '../services/files';

// A4 in points. iOS ignores CSS page margins and Android ignores this option, so both are set.
const PDF_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

const SHARE_DIRECTORY_NAME = 'shared';
// expo-print and expo-document-picker write to the last two.
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'Print', 'DocumentPicker'];
// Version 1 of the app shared its files from the root of the cache.
const TEMPORARY_FILE_PATTERN = /\.(csv|pdf)$/;

/** Returns the file's URI. */
function writeCacheFile(fileName: string, content: string, encoding: 'utf8' | 'base64'): string {
  const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(content, { encoding });
  return file.uri;
}

function isTemporaryEntry(entry: Directory | File): boolean {
  return entry instanceof Directory
    ? TEMPORARY_DIRECTORY_NAMES.includes(entry.name)
    : TEMPORARY_FILE_PATTERN.test(entry.name);
}

// On Android the picker and the printer write to the host app's cache. In Expo Go that is outside
// the directories that expo-file-system may read, so neither of their files is opened by its path.
export const expoFiles: FileService = {
  async pickFile() {
    const isCopy = Platform.OS !== 'android';
    // No MIME filter: providers label CSV files inconsistently, and would disable valid ones.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: isCopy });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      async readText() {
        const bytes = await file.bytes();
        if (isCopy) file.delete();
        return decodeText(bytes);
      },
    };
  },
  async sharePdf({ html, fileName }) {
    const { uri, base64 } = await printToFileAsync({ html, base64: true, ...PDF_PAGE });
    const printedFile = new File(uri);
    // `exists` is false for a file outside the permitted directories.
    if (printedFile.exists) printedFile.delete();
    if (!base64) throw new Error('printToFileAsync returned no base64 content');
    await shareAsync(writeCacheFile(fileName, base64, 'base64'), {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
  async shareCsv({ text, fileName }) {
    await shareAsync(writeCacheFile(fileName, text, 'utf8'), {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },
  async sharePicture({ viewRef, fileName }) {
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
    await shareAsync(writeCacheFile(fileName, base64, 'base64'), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  },
  async shareText(message) {
    await Share.share({ message });
  },
  removeTemporaryFiles() {
    for (const entry of Paths.cache.list().filter(isTemporaryEntry)) entry.delete();
  },
};
