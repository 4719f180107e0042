import { getDocumentAsync } from 'expo-document-picker';
import { del, get, keys, set } from 'idb-keyval';
import type { DeviceServices } from '../src/adapters/deviceServices';

function downloadFile(content: string, fileName: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

/** Stand-ins for what the browser preview lacks. */
export const browserServices: Pick<
  DeviceServices,
  'storage' | 'files' | 'network' | 'keepScreenAwake'
> = {
  // AsyncStorage would use localStorage, which holds only 5 MB.
  storage: {
    getItem: async (key) => (await get<string>(key)) ?? null,
    setItem: (key, value) => set(key, value),
    removeItem: (key) => del(key),
    getAllKeys: () => keys<string>(),
  },
  files: {
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
    },
    // A page cannot write a PDF, so the preview downloads the HTML that a phone prints.
    sharePdf: ({ html, fileName }) => downloadFile(html, `${fileName}.html`, 'text/html'),
    shareCsv: ({ text, fileName }) => downloadFile(text, fileName, 'text/csv'),
    shareText: (text) => downloadFile(text, 'result.txt', 'text/plain'),
  },
  network: {
    subscribe(listener) {
      const controller = new AbortController();
      const reportStatus = (): void => listener(navigator.onLine);
      addEventListener('online', reportStatus, controller);
      addEventListener('offline', reportStatus, controller);
      reportStatus();
      return () => controller.abort();
    },
  },
  keepScreenAwake: () => () => undefined,
};
