export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Invalid bytes become U+FFFD. */
  readText: () => Promise<string>;
}

/** The document picker and the share sheet. */
export interface FileService {
  /** Resolves to `null` if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  sharePdf: (file: { html: string; fileName: string }) => Promise<void>;
  shareCsv: (file: { text: string; fileName: string }) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
