import { getCover } from '../../../components/covers/getCover';
import { createGameForm, type GameForm, type TakenName } from '../../../domain/games/gameForm';
import type { PlayableGame } from '../../../domain/games/templates';
import { MAX_GAME_NAME_LENGTH } from '../../../domain/limits';
import { collapseWhitespace, createUniqueName, getDuplicateKey } from '../../../domain/names';
import { DEFAULT_RULES, type GameFields } from '../../../domain/records/game';
import { getGameName } from '../../../formatters/gameText';
import type { StackParams } from '../../../navigation/routes';
import { selectGamesById, selectSelectableGames } from '../../../store/records/recordSelectors';
import { selectListedRecords } from '../../../store/roster/rosterSelectors';
import type { RootState } from '../../../store/types';

const NEW_GAME: GameFields = {
  ...DEFAULT_RULES,
  name: '',
  kind: 'custom',
  teamsAllowed: true,
  targetScore: 100,
};

/** The displayed and the stored names of the selectable and the archived games, but for `ownId`. */
export function selectTakenNames(state: RootState, ownId?: string): TakenName[] {
  const archivedGames = selectListedRecords(state).games.filter(({ archived }) => archived);
  const listNames = (games: readonly PlayableGame[], archived: boolean): TakenName[] =>
    games
      .filter(({ id }) => id !== ownId)
      .flatMap((game) => [getGameName(game), game.name].map((name) => ({ name, archived })));
  return [...listNames(selectSelectableGames(state), false), ...listNames(archivedGames, true)];
}

function selectSourceGame(state: RootState, gameId: string | undefined): PlayableGame | undefined {
  // A template shadows its deleted copy, whose rules are no longer on offer.
  const listedGame = selectSelectableGames(state).find(({ id }) => id === gameId);
  return listedGame
    ? { ...listedGame, name: getGameName(listedGame) }
    : selectGamesById(state).get(gameId ?? '');
}

export function selectInitialForm(state: RootState, params: StackParams['GameEditor']): GameForm {
  const { gameId, duplicateOfId, newGame } = params ?? {};
  const source = selectSourceGame(state, gameId ?? duplicateOfId);
  if (!source)
    return createGameForm({
      ...NEW_GAME,
      name: newGame?.name ?? '',
      kind: newGame?.kind ?? NEW_GAME.kind,
    });
  if (gameId !== undefined) return createGameForm(source);

  const takenKeys = new Set(selectTakenNames(state).map(({ name }) => getDuplicateKey(name)));
  const name = createUniqueName(collapseWhitespace(source.name), takenKeys, MAX_GAME_NAME_LENGTH);
  return createGameForm({ ...source, name, cover: getCover(source) });
}
