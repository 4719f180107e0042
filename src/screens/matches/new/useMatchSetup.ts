import { useState } from 'react';
import { getTemplate, type PlayableGame } from '../../../domain/games/templates';
import { MIN_PARTICIPANT_COUNT, MIN_TEAM_SIZE } from '../../../domain/limits';
import type { Competitor } from '../../../domain/match/create';
import { getLimitTexts, type LimitTexts } from '../../../domain/match/limitOverrides';
import { compareNewestFirst } from '../../../domain/match/results';
import { getRematchSeating, pairPlayers } from '../../../domain/match/seating';
import type { Match, MatchMode } from '../../../domain/records/match';
import { useAppStore } from '../../../store/hooks';
import { selectActiveMatches, selectHistoryMatches } from '../../../store/records/matchSelectors';
import {
  selectGamesById,
  selectRoster,
  selectSelectableGames,
} from '../../../store/records/recordSelectors';
import type { RootState } from '../../../store/types';

export interface SetupForm {
  game: PlayableGame;
  limitTexts: LimitTexts;
  isPlainSheet: boolean;
  /** Applies only while the game allows teams. */
  preferredMode: MatchMode;
  seating: Record<MatchMode, Competitor[]>;
  /** The user changed the players since the sides were last set. */
  hasNewPlayers: boolean;
}

export interface MatchSetupState {
  form: SetupForm;
  mode: MatchMode;
  updateForm: (changes: Partial<SetupForm>) => void;
  changeGame: (game: PlayableGame) => void;
  changeMode: (mode: MatchMode) => void;
  changeSeating: (seated: Competitor[]) => void;
}

/** Seated players become the sides, unless there are sides already and the players are not newer. */
function applyMode(form: SetupForm, preferredMode: MatchMode): SetupForm {
  const { individual, teams } = form.seating;
  const becomeSides =
    preferredMode === 'teams' &&
    individual.length >= MIN_PARTICIPANT_COUNT * MIN_TEAM_SIZE &&
    (form.hasNewPlayers || teams.length === 0);
  if (!becomeSides) return { ...form, preferredMode };
  const seating = { individual, teams: pairPlayers(individual) };
  return { ...form, preferredMode, seating, hasNewPlayers: false };
}

/** The line-up comes from the match being replayed, or else the latest. The rules are the game's. */
function selectInitialForm(state: RootState, rematchOf?: Match, gameId?: string): SetupForm {
  const matches = rematchOf
    ? [rematchOf]
    : [...selectActiveMatches(state), ...selectHistoryMatches(state)].sort(compareNewestFirst);
  const games = selectSelectableGames(state);
  const game =
    (rematchOf && selectGamesById(state).get(rematchOf.gameId)) ??
    games.find(({ id }) => id === gameId) ??
    games[0] ??
    getTemplate('card');

  const getLastSeating = (mode: MatchMode): Competitor[] => {
    const match = matches.find((candidate) => candidate.mode === mode);
    return match ? getRematchSeating(selectRoster(state), match) : [];
  };
  const lastOfGame = rematchOf ?? matches.find((match) => match.gameId === game.id);
  const form: SetupForm = {
    game,
    limitTexts: getLimitTexts(game),
    isPlainSheet: false,
    preferredMode: 'individual',
    seating: { individual: getLastSeating('individual'), teams: getLastSeating('teams') },
    hasNewPlayers: false,
  };
  return applyMode(form, lastOfGame?.mode ?? game.defaultMode ?? matches[0]?.mode ?? 'individual');
}

export function useMatchSetup(rematchOf?: Match, gameId?: string): MatchSetupState {
  const store = useAppStore();
  const [form, setForm] = useState(() => selectInitialForm(store.getState(), rematchOf, gameId));
  const mode = form.game.teamsAllowed ? form.preferredMode : 'individual';
  const updateForm = (changes: Partial<SetupForm>): void =>
    setForm((current) => ({ ...current, ...changes }));
  return {
    form,
    mode,
    updateForm,
    changeGame: (game) =>
      updateForm({
        ...applyMode(form, game.defaultMode ?? form.preferredMode),
        game,
        limitTexts: getLimitTexts(game),
        isPlainSheet: false,
      }),
    changeMode: (nextMode) => setForm(applyMode(form, nextMode)),
    changeSeating: (seated) =>
      updateForm({
        seating: { ...form.seating, [mode]: seated },
        hasNewPlayers: mode === 'individual',
      }),
  };
}
