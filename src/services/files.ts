import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Can be called once. Rejects with an `ImportError` if the file is not UTF-8. */
  readText: () => Promise<string>;
}

/** The document picker and the share sheet. */
export interface FileService {
  /** Resolves to `null` if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  sharePdf: (file: { html: string; fileName: string }) => Promise<void>;
  shareCsv: (file: { text: string; fileName: string }) => Promise<void>;
  /** Shares the mounted view as a PNG file. */
  sharePicture: (file: { viewRef: RefObject<View | null>; fileName: string }) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Deletes the copies that sharing, printing and picking have left on the device. */
  removeTemporaryFiles: () => void;
}
