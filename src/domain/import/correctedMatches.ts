// A sheet's match is identified by its content, so a row that the user corrects gets a new id.
import type { Match } from '../records/match';
import { forEachInSteps, type Task } from '../task';
import { isDerivedId } from './ids';
import type { CorrectionAnswer, ImportedMatch, ImportFile } from './types';

interface MatchSummary {
  startedAt: number;
  gameId: string | undefined;
  totals: (number | null)[];
}

/** A corrected match keeps two of these: the start time, the game, the totals. */
interface SimilarityKeys {
  /** The start time with the game, and with the totals. */
  timeKeys: string[];
  /** The game with the totals. `null` for a match without scores. */
  resultKey: string | null;
}

function getSimilarityKeys({ startedAt, gameId, totals }: MatchSummary): SimilarityKeys {
  const gameKey = `${startedAt}, game ${gameId}`;
  if (totals.every((total) => total === null)) return { timeKeys: [gameKey], resultKey: null };
  const totalsText = `totals ${[...totals].sort().join()}`;
  return {
    timeKeys: [gameKey, `${startedAt}, ${totalsText}`],
    resultKey: `${gameId}, ${totalsText}`,
  };
}

/** Returns the keys of the stored matches whose ids are not in `fileIds`. */
function* collectMissingKeys(
  storedMatches: readonly Match[],
  fileIds: ReadonlySet<string>,
): Task<{ timeKeys: Set<string>; resultKeys: Set<string> }> {
  const missingKeys = { timeKeys: new Set<string>(), resultKeys: new Set<string>() };
  const seenResultKeys = new Set<string>();
  yield* forEachInSteps(storedMatches, ({ id, deleted, startedAt, gameId, participants }) => {
    // A match that was scored in the app has no row that could have been corrected.
    if (deleted || !isDerivedId(id)) return;
    const totals = participants.map(({ finalTotal }) => finalTotal);
    const { timeKeys, resultKey } = getSimilarityKeys({ startedAt, gameId, totals });
    const isMissing = !fileIds.has(id);
    if (isMissing) for (const key of timeKeys) missingKeys.timeKeys.add(key);
    if (resultKey === null) return;
    // A result that recurs, such as 1 to 0, identifies no match.
    if (seenResultKeys.has(resultKey)) missingKeys.resultKeys.delete(resultKey);
    else if (isMissing) missingKeys.resultKeys.add(resultKey);
    seenResultKeys.add(resultKey);
  });
  return missingKeys;
}

/** Returns the new matches that are similar to an imported match which the file does not contain. */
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
  const missingKeys = yield* collectMissingKeys(storedMatches, fileIds);
  if (missingKeys.timeKeys.size === 0) return [];

  const correctedMatches: ImportedMatch[] = [];
  yield* forEachInSteps(newMatches, (match) => {
    const { startedAt, game, participants } = match;
    const totals = participants.map(({ total }) => total);
    const { timeKeys, resultKey } = getSimilarityKeys({ startedAt, gameId: game?.id, totals });
    const hasSameTime = timeKeys.some((key) => missingKeys.timeKeys.has(key));
    const hasSameResult = resultKey !== null && missingKeys.resultKeys.has(resultKey);
    if (hasSameTime || (canTimeDiffer && hasSameResult)) correctedMatches.push(match);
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
