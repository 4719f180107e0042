import { clampTimestamp, createBaseRecord, type EditContext } from '../records/base';
import { copyRules, type GameRules } from '../records/game';
import type { Label } from '../records/label';
import { getInitialKey, type Match, type Participant } from '../records/match';
import { ACTIVE_RESULT, finishMatch, type FinishOptions } from './edits';
import { appendRound, createScores } from './roundEdits';

/**
 * A player (`id`), a team (`id` and `memberIds`), an ad hoc pair (`memberIds`), or an unnamed side
 * (`label` and empty `memberIds`).
 */
export interface Competitor {
  id?: string;
  memberIds?: readonly string[];
  label?: Label;
}

export interface MatchSetup {
  gameId: string;
  rules: GameRules;
  /** In seat order: all players or all sides. */
  competitors: readonly Competitor[];
  startedAt?: number;
  championshipId?: string;
  fixtureId?: string;
}

export function getParticipantReferences({
  id,
  memberIds,
}: Competitor): Pick<Participant, 'playerId' | 'teamId' | 'memberIds'> {
  return {
    playerId: memberIds ? null : (id ?? null),
    teamId: memberIds ? (id ?? null) : null,
    memberIds: [...(memberIds ?? [])],
  };
}

export function createParticipant(id: string, competitor: Competitor, seat: number): Participant {
  const { label } = competitor;
  return {
    id,
    key: getInitialKey(seat),
    ...getParticipantReferences(competitor),
    ...(label && { label }),
    seat,
    finalTotal: null,
  };
}

export function createMatch(setup: MatchSetup, context: EditContext): Match {
  const { competitors } = setup;
  return {
    ...createBaseRecord(context),
    gameId: setup.gameId,
    ruleSnapshot: copyRules(setup.rules),
    mode: competitors.some(({ memberIds }) => memberIds) ? 'teams' : 'individual',
    startedAt: clampTimestamp(setup.startedAt ?? context.now),
    endedAt: null,
    notes: '',
    championshipId: setup.championshipId ?? null,
    fixtureId: setup.fixtureId ?? null,
    participants: competitors.map((competitor, seat) =>
      createParticipant(context.createId(), competitor, seat),
    ),
    rounds: [],
    ...ACTIVE_RESULT,
  };
}

export interface RecordedResult extends FinishOptions {
  /** Indexed by seat; `null` means no score. */
  totals: readonly (number | null)[];
  /** Overrides the setup's. */
  startedAt?: number;
}

/** Creates a finished match from a result that was typed in. */
export function createRecordedMatch(
  setup: MatchSetup,
  { totals, startedAt = setup.startedAt, ...options }: RecordedResult,
  context: EditContext,
): Match {
  const { now, createId } = context;
  let match = createMatch({ ...setup, startedAt }, context);
  if (totals.some((total) => total !== null)) {
    const scores = createScores(match, totals);
    match = appendRound(match, { id: createId(), kind: 'total', scores }, now);
  }
  return finishMatch(match, { endedAt: match.startedAt, ...options }, now);
}
