// A sheet's match is identified by its content, so a row that the user corrects gets a new id.
import type { Match } from '../records/match';
import { forEachInSteps, type Task } from '../task';
import type { CorrectionAnswer, ImportedMatch, ImportFile } from './types';

/** Two matches share a key if they agree in two of these: the start time, the game, the totals. */
function listSimilarityKeys(
  startedAt: number,
  gameId: string | undefined,
  totals: (number | null)[],
): string[] {
  const keys = [`time ${startedAt}, game ${gameId}`];
  if (totals.every((total) => total === null)) return keys;
  const totalsKey = `totals ${[...totals].sort().join()}`;
  return [...keys, `time ${startedAt}, ${totalsKey}`, `game ${gameId}, ${totalsKey}`];
}

/** Returns the new matches that are similar to a stored match which the file does not contain. */
function* findCorrectedMatches(
  fileMatches: readonly ImportedMatch[],
  storedMatches: readonly Match[],
): Task<ImportedMatch[]> {
  const storedIds = new Set(storedMatches.map(({ id }) => id));
  const newMatches = fileMatches.filter(
    ({ id, formerId = id }) => !storedIds.has(id) && !storedIds.has(formerId),
  );
  // Only a later version of an imported sheet can have corrections.
  if (newMatches.length === 0 || newMatches.length === fileMatches.length) return [];

  const fileIds = new Set(fileMatches.flatMap(({ id, formerId = id }) => [id, formerId]));
  const storedKeys = new Set<string>();
  yield* forEachInSteps(storedMatches, ({ id, deleted, startedAt, gameId, participants }) => {
    if (deleted || fileIds.has(id)) return;
    const totals = participants.map(({ finalTotal }) => finalTotal);
    for (const key of listSimilarityKeys(startedAt, gameId, totals)) storedKeys.add(key);
  });
  return newMatches.filter(({ startedAt, game, participants }) => {
    const totals = participants.map(({ total }) => total);
    return listSimilarityKeys(startedAt, game?.id, totals).some((key) => storedKeys.has(key));
  });
}

/** Asks about the matches that may be corrections, which would otherwise be stored twice. */
export function* addCorrectionQuestion(
  file: ImportFile,
  storedMatches: readonly Match[],
  answer: CorrectionAnswer | undefined,
): Task<ImportFile> {
  if (file.format !== 'spreadsheet') return file;
  const matches = yield* findCorrectedMatches(file.matches, storedMatches);
  if (matches.length === 0) return file;
  const skippedMatches = new Set(answer === 'skip' ? matches : []);
  return {
    ...file,
    matches: file.matches.filter((match) => !skippedMatches.has(match)),
    questions: { ...file.questions, corrections: { matches, answer: answer ?? null } },
  };
}
