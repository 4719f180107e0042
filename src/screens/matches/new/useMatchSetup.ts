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
  /** True if the individual seating was edited after the team seating. */
  hasEditedPlayers: boolean;
}

export interface MatchSetupState {
  form: SetupForm;
  mode: MatchMode;
  updateForm: (changes: Partial<SetupForm>) => void;
  changeGame: (game: PlayableGame) => void;
  changeMode: (mode: MatchMode) => void;
  changeSeating: (seated: Competitor[]) => void;
}

/** Switching to teams pairs the seated players, unless the team seating is the more recent one. */
function applyMode(form: SetupForm, preferredMode: MatchMode): SetupForm {
  const { individual, teams } = form.seating;
  const shouldPairPlayers =
    preferredMode === 'teams' &&
    individual.length >= MIN_PARTICIPANT_COUNT * MIN_TEAM_SIZE &&
    (form.hasEditedPlayers || teams.length === 0);
  if (!shouldPairPlayers) return { ...form, preferredMode };
  const seating = { individual, teams: pairPlayers(individual) };
  return { ...form, preferredMode, seating, hasEditedPlayers: false };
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
  const lastMatchOfGame = rematchOf ?? matches.find((match) => match.gameId === game.id);
  const form: SetupForm = {
    game,
    limitTexts: getLimitTexts(game),
    isPlainSheet: false,
    preferredMode: 'individual',
    seating: { individual: getLastSeating('individual'), teams: getLastSeating('teams') },
    hasEditedPlayers: false,
  };
  return applyMode(
    form,
    lastMatchOfGame?.mode ?? game.defaultMode ?? matches[0]?.mode ?? 'individual',
  );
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
        hasEditedPlayers: mode === 'individual',
      }),
  };
}
