import { GAME_TEMPLATES } from '../games/templates';
import { runTask, type Task } from '../task';
import { readBgStats } from './bgStats';
import { readCsv } from './csv/readCsv';
import { checkFileSize, ImportError } from './importError';
import type { ImportFile, ImportOptions } from './types';

// The signatures of ZIP (.xlsx, .ods, .numbers) and of .xls, as they decode to text.
const WORKBOOK_SIGNATURES = ['PK\u0003\u0004', '\uFFFD\uFFFD\u0011'];
const JSON_START_PATTERN = /^(\{|\[\s*[[\]{"])/;

function isUtf16(text: string): boolean {
  return text.startsWith('\uFFFD\uFFFD') || text.slice(0, 2).includes('\0');
}

/** Like `parseImportFile`, in steps that can be suspended. */
export function* readImportFile(
  text: string,
  options: Partial<ImportOptions> = {},
): Task<ImportFile> {
  // A file has at least one byte per UTF-16 code unit.
  checkFileSize(text.length);
  if (WORKBOOK_SIGNATURES.some((signature) => text.startsWith(signature)))
    throw new ImportError('workbook');
  if (isUtf16(text)) throw new ImportError('notUtf8');
  // `trimStart` also removes a byte order mark.
  const content = text.trimStart();
  if (content === '') throw new ImportError('empty');

  const fullOptions = { knownGames: GAME_TEMPLATES, ...options };
  return yield* JSON_START_PATTERN.test(content)
    ? readBgStats(content, fullOptions)
    : readCsv(text.replace(/^\uFEFF/, ''), fullOptions);
}

/**
 * Reads a BG Stats export or a CSV file. Throws an `ImportError` if the file as a whole is
 * unreadable. What is ambiguous is listed in `questions`, and `options` holds the answers.
 */
export function parseImportFile(text: string, options?: Partial<ImportOptions>): ImportFile {
  return runTask(readImportFile(text, options));
}
