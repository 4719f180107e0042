// A sheet's match is identified by its content, so a row that the user corrects gets a new id.
import type { Match } from '../records/match';
import { forEachInSteps, type Task } from '../task';
import type { CorrectionAnswer, ImportedMatch, ImportFile } from './types';

/** Two matches share a key if they agree in two of these: the start time, the game, the totals. */
function listSimilarityKeys(
  { startedAt, gameId, totals }: { startedAt: number; gameId?: string; totals: (number | null)[] },
  canTimeDiffer: boolean,
): string[] {
  const keys = [`time ${startedAt}, game ${gameId}`];
  if (totals.every((total) => total === null)) return keys;
  const totalsKey = `totals ${[...totals].sort().join()}`;
  keys.push(`time ${startedAt}, ${totalsKey}`);
  if (canTimeDiffer) keys.push(`game ${gameId}, ${totalsKey}`);
  return keys;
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
  if (newMatches.length === 0) return [];
  // Equal totals on another day are a coincidence, unless some of the file was imported before.
  const canTimeDiffer = newMatches.length < fileMatches.length;

  const fileIds = new Set(fileMatches.flatMap(({ id, formerId = id }) => [id, formerId]));
  const storedKeys = new Set<string>();
  yield* forEachInSteps(storedMatches, ({ id, deleted, startedAt, gameId, participants }) => {
    if (deleted || fileIds.has(id)) return;
    const totals = participants.map(({ finalTotal }) => finalTotal);
    for (const key of listSimilarityKeys({ startedAt, gameId, totals }, canTimeDiffer))
      storedKeys.add(key);
  });
  if (storedKeys.size === 0) return [];

  const correctedMatches: ImportedMatch[] = [];
  yield* forEachInSteps(newMatches, (match) => {
    const { startedAt, game, participants } = match;
    const totals = participants.map(({ total }) => total);
    const keys = listSimilarityKeys({ startedAt, gameId: game?.id, totals }, canTimeDiffer);
    if (keys.some((key) => storedKeys.has(key))) correctedMatches.push(match);
  });
  return correctedMatches;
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
