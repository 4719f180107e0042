import { groupByKey } from '../../groupByKey';
import { MAX_GAME_NAME_LENGTH } from '../../limits';
import { getNameKey } from '../../names';
import { copyRules, DEFAULT_RULES } from '../../records/game';
import { forEachInSteps, type Task } from '../../task';
import type { ImportReport } from '../importReport';
import { createGameFinder } from '../knownGames';
import {
  completeDraft,
  createOpenEndedRules,
  getLeadingSeats,
  type MatchDraft,
} from '../matchDraft';
import { createNameKey, NameRegistry } from '../nameRegistry';
import type {
  ImportedGame,
  ImportedMatch,
  ImportOptions,
  ImportQuestions,
  WinDirection,
} from '../types';

const MAX_SAMPLE_COUNT = 100;

export interface CsvDraft {
  /** Empty if the file names no game. */
  gameName: string;
  draft: MatchDraft;
}

type GameQuestions = Pick<ImportQuestions, 'game' | 'winDirections'>;

/** Returns the direction that is consistent with more of the stated winners, or `null` for a tie. */
function inferWinDirection(drafts: readonly MatchDraft[]): WinDirection | null {
  // Without any score, the direction changes no result.
  if (drafts.every(({ participants }) => participants.every(({ score }) => score === null)))
    return 'highest';
  const sample = drafts
    .filter(({ hasStatedWinners }) => hasStatedWinners)
    .slice(0, MAX_SAMPLE_COUNT);
  const countConsistentDrafts = (direction: WinDirection): number =>
    sample.filter((draft) =>
      getLeadingSeats(draft, createOpenEndedRules(direction)).some(
        (seat) => draft.participants[seat]?.isWinner,
      ),
    ).length;
  const margin = countConsistentDrafts('highest') - countConsistentDrafts('lowest');
  if (margin === 0) return null;
  return margin > 0 ? 'highest' : 'lowest';
}

/** Finds each draft's game and, from its rule, the winners that the file does not state. */
export function* assignGames(
  drafts: readonly CsvDraft[],
  { knownGames, gameId, winDirectionByGameId = {} }: ImportOptions,
  report: ImportReport,
): Task<{ matches: ImportedMatch[]; questions: GameQuestions }> {
  const gameNames = new NameRegistry(MAX_GAME_NAME_LENGTH, report);
  const findKnownGame = createGameFinder(knownGames);
  const questions: GameQuestions = { game: null, winDirections: [] };

  function resolveGame(name: string, gameDrafts: MatchDraft[]): ImportedGame | null {
    if (name === '') {
      questions.game = { answer: knownGames.find(({ id }) => id === gameId) ?? null };
      return questions.game.answer;
    }
    const entry = gameNames.registerName(createNameKey('game', name), name);
    const knownGame = findKnownGame(entry);
    if (knownGame) return knownGame;

    const answer = winDirectionByGameId[entry.id] ?? inferWinDirection(gameDrafts);
    questions.winDirections.push({ gameId: entry.id, gameName: entry.name, answer });
    if (!answer) return null;
    return { ...entry, ...createOpenEndedRules(answer), kind: 'custom', teamsAllowed: true };
  }

  const gamesByDraft = new Map<MatchDraft, Pick<ImportedMatch, 'game' | 'rules'>>();
  const groups = [...groupByKey(drafts, ({ gameName }) => getNameKey(gameName)).values()];
  yield* forEachInSteps(groups, (group) => {
    const gameDrafts = group.map(({ draft }) => draft);
    const game = resolveGame(group[0]?.gameName ?? '', gameDrafts);
    // A sheet has points, and none of the bids or categories that the game's own score sheet needs.
    const rules = game && copyRules({ ...game, scoreSheet: DEFAULT_RULES.scoreSheet });
    for (const draft of gameDrafts) gamesByDraft.set(draft, { game, rules });
  });

  const matches: ImportedMatch[] = [];
  yield* forEachInSteps(drafts, ({ draft }) => {
    const { game = null, rules = null } = gamesByDraft.get(draft) ?? {};
    matches.push(completeDraft(draft, game, rules));
  });
  return { matches, questions };
}
