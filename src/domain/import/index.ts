import { GAME_TEMPLATES } from '../games/templates';
import { runTask, type Task } from '../task';
import { readBgStats } from './bgStats';
import { readCsv } from './csv/readCsv';
import { checkFileSize, ImportError } from './importError';
import type { ImportFile, ImportOptions } from './types';

const JSON_START_PATTERN = /^(\{|\[\s*[[\]{"])/;

/** Like `parseImportFile`, in steps that can be suspended. */
export function* readImportFile(
  text: string,
  options: Partial<ImportOptions> = {},
): Task<ImportFile> {
  // A file has at least one byte per UTF-16 code unit.
  checkFileSize(text.length);
  // `trimStart` also removes a byte order mark.
  const content = text.trimStart();
  if (content === '') throw new ImportError('empty');

  const fullOptions = { knownGames: GAME_TEMPLATES, knownPlayerNames: [], ...options };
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
