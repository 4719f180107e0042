import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileService } from '../services/files';

// A4 in points. iOS ignores CSS page margins and Android ignores this option, so both are set.
const PDF_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export const expoFiles: FileService = {
  async pickFile() {
    // No MIME filter: providers label CSV files inconsistently, and would disable valid ones.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: file.size,
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...PDF_PAGE });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareCsv({ text, fileName }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
