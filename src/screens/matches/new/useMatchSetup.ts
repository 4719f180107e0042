import { useState } from 'react';
import { getTemplate, type PlayableGame } from '../../../domain/games/templates';
import { getLimitTexts, type LimitTexts } from '../../../domain/match/limitOverrides';
import { compareNewestFirst } from '../../../domain/match/results';
import { getRematchSeating } from '../../../domain/match/seating';
import type { MatchMode } from '../../../domain/records/match';
import type { StackParams } from '../../../navigation/routes';
import { useAppStore } from '../../../store/hooks';
import {
  selectActiveMatches,
  selectHistoryMatches,
  selectMatch,
} from '../../../store/records/matchSelectors';
import {
  selectGamesById,
  selectRoster,
  selectSelectableGames,
} from '../../../store/records/recordSelectors';
import type { RootState } from '../../../store/types';

export interface SetupForm {
  game: PlayableGame;
  limitTexts: LimitTexts;
  /** Applies only while the game allows teams. */
  preferredMode: MatchMode;
  seatedIds: Record<MatchMode, string[]>;
}

/** Prefills the form from the match being replayed, or else from the latest match. */
function selectInitialForm(state: RootState, params: StackParams['NewMatch']): SetupForm {
  const rematchOf =
    params?.rematchOfId === undefined ? undefined : selectMatch(state, params.rematchOfId);
  const matches = rematchOf
    ? [rematchOf]
    : [...selectActiveMatches(state), ...selectHistoryMatches(state)].sort(compareNewestFirst);
  const games = selectSelectableGames(state);
  const game =
    (rematchOf && selectGamesById(state).get(rematchOf.gameId)) ??
    games.find(({ id }) => id === params?.gameId) ??
    games[0] ??
    getTemplate('card');

  const getLastSeating = (mode: MatchMode): string[] => {
    const match = matches.find((candidate) => candidate.mode === mode);
    return match ? getRematchSeating(selectRoster(state), match) : [];
  };
  return {
    game,
    limitTexts: getLimitTexts(
      rematchOf?.ruleSnapshot.winRule === game.winRule ? rematchOf.ruleSnapshot : game,
    ),
    preferredMode: matches[0]?.mode ?? 'individual',
    seatedIds: { individual: getLastSeating('individual'), teams: getLastSeating('teams') },
  };
}

export function useMatchSetup(
  params: StackParams['NewMatch'],
): [SetupForm, (changes: Partial<SetupForm>) => void] {
  const store = useAppStore();
  const [form, setForm] = useState(() => selectInitialForm(store.getState(), params));
  return [form, (changes) => setForm((current) => ({ ...current, ...changes }))];
}
