import { MAX_ROUND_POINTS } from '../limits';
import { createBaseRecord, type EditContext } from '../records/base';
import { copyRules, type GameRules } from '../records/game';
import type { Match, Participant } from '../records/match';
import { ACTIVE_RESULT, addRound, finishMatch, type FinishOptions } from './edits';

/** A player, or a team with its current members. */
export interface Competitor {
  id: string;
  memberIds?: readonly string[];
}

export interface MatchSetup {
  gameId: string;
  rules: GameRules;
  /** In seat order: all players or all teams. */
  competitors: readonly Competitor[];
  startedAt?: number;
  championshipId?: string;
  fixtureId?: string;
}

export function createMatch(setup: MatchSetup, context: EditContext): Match {
  const baseRecord = createBaseRecord(context);
  const participants = setup.competitors.map(({ id, memberIds }, seat): Participant => ({
    id: context.createId(),
    playerId: memberIds ? null : id,
    teamId: memberIds ? id : null,
    memberIds: [...(memberIds ?? [])],
    seat,
    finalTotal: null,
  }));
  return {
    ...baseRecord,
    gameId: setup.gameId,
    ruleSnapshot: copyRules(setup.rules),
    mode: participants.some(({ teamId }) => teamId !== null) ? 'teams' : 'individual',
    startedAt: setup.startedAt ?? context.now,
    notes: '',
    championshipId: setup.championshipId ?? null,
    fixtureId: setup.fixtureId ?? null,
    participants,
    rounds: [],
    ...ACTIVE_RESULT,
    resultUpdatedAt: context.now,
  };
}

/** Spreads totals over as many rounds as the per-round limit requires. */
export function splitTotalsIntoRounds(totals: readonly (number | null)[]): (number | null)[][] {
  const scores = totals.filter((total) => total !== null);
  if (scores.length === 0) return [];

  const roundCount = Math.max(
    1,
    ...scores.map((total) => Math.ceil(Math.abs(total) / MAX_ROUND_POINTS)),
  );
  return Array.from({ length: roundCount }, (_, roundIndex) =>
    totals.map((total) => {
      if (total === null) return null;
      const magnitude = Math.min(MAX_ROUND_POINTS, Math.abs(total) - roundIndex * MAX_ROUND_POINTS);
      return magnitude > 0 ? magnitude * Math.sign(total) : 0;
    }),
  );
}

export interface RecordedResult extends FinishOptions {
  /** Indexed by seat; `null` means no score. */
  totals: readonly (number | null)[];
}

/** Creates a finished match from a result that was typed in or imported. */
export function createRecordedMatch(
  setup: MatchSetup,
  { totals, ...options }: RecordedResult,
  context: EditContext,
): Match {
  let match = createMatch(setup, context);
  for (const points of splitTotalsIntoRounds(totals)) match = addRound(match, points, context);
  return finishMatch(match, { endedAt: match.startedAt, ...options }, context.now);
}
