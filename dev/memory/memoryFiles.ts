import type { FileService } from '../../src/services/files';

/** Picks nothing, and accepts every file. */
export function createMemoryFiles(): FileService {
  return {
    pickFile: () => Promise.resolve(null),
    sharePdf: () => Promise.resolve(),
    shareCsv: () => Promise.resolve(),
    sharePicture: () => Promise.resolve(),
    shareText: () => Promise.resolve(),
    removeTemporaryFiles: () => undefined,
  };
}
