import isEqual from 'fast-deep-equal';
import { SCHEMA_VERSION } from '../records/base';
import { copyRules, type Game } from '../records/game';
import { getCountedRounds, type Match, type Participant, getInitialKey } from '../records/match';
import type { Round } from '../records/round';
import type { Roster } from '../roster/roster';
import type { MatchDetails } from './exportFormat';

/** The points are in the Rounds column. */
function createRoundDetails(round: Round): MatchDetails['rounds'][number] {
  const { id, createdAt, deleted, editedAt, baseUpdatedAt, scores, ...otherFields } = round;
  const scoreInputs = Object.entries(scores).flatMap(([key, { points, ...inputs }]) =>
    isEqual(inputs, {}) ? [] : [[key, inputs] as const],
  );
  const inputs = {
    ...otherFields,
    ...(scoreInputs.length > 0 && { scores: Object.fromEntries(scoreInputs) }),
  };
  return isEqual(inputs, {}) ? [id, createdAt] : [id, createdAt, inputs];
}

/** Returns no entry for a participant that its seat describes in full. */
function listParticipantDetails(participant: Participant): [string, Record<string, unknown>][] {
  const { id, key, seat, label, joinedAt, leftAt } = participant;
  const isPlain = key === getInitialKey(seat) && (label ?? joinedAt ?? leftAt) === undefined;
  return isPlain ? [] : [[id, { key, label, joinedAt, leftAt }]];
}

function createGameDetails(match: Match, game: Game | undefined): MatchDetails['game'] {
  const { kind = 'custom', teamsAllowed = true, cover, defaultMode, playerCount } = game ?? {};
  const gameRules = copyRules(game ?? match.ruleSnapshot);
  const rules = isEqual(gameRules, match.ruleSnapshot) ? undefined : gameRules;
  return {
    id: game?.id ?? match.gameId,
    kind,
    teamsAllowed,
    cover,
    defaultMode,
    playerCount,
    rules,
  };
}

/** Fields that are `undefined` are left out of the JSON. */
export function createMatchDetails(
  match: Match,
  game: Game | undefined,
  roster: Roster,
  rowCount: number,
): MatchDetails {
  const { participants, startedAt, endedAt, isWinnerManual, isForfeit } = match;
  const { mode, durationMs, reopenedAt, manualRanks, seatOrder, firstDealer } = match;
  const players = participants
    .flatMap(({ playerId, memberIds }) => playerId ?? memberIds)
    .flatMap((id) => roster.playersById.get(id) ?? []);
  const teams = participants.map(({ teamId }) => roster.teamsById.get(teamId ?? ''));
  const icons = players.flatMap(({ id, icon }) => (icon ? [[id, icon] as const] : []));
  return {
    schemaVersion: SCHEMA_VERSION,
    rowCount,
    startedAt,
    endedAt,
    isWinnerManual,
    isForfeit,
    rules: match.ruleSnapshot,
    game: createGameDetails(match, game),
    archivedIds: [game, ...players, ...teams].flatMap((record) =>
      record && (record.archived || record.deleted) ? [record.id] : [],
    ),
    iconsByPlayerId: icons.length > 0 ? Object.fromEntries(icons) : undefined,
    match: { mode, durationMs, reopenedAt, manualRanks, seatOrder, firstDealer },
    participants: Object.fromEntries(participants.flatMap(listParticipantDetails)),
    rounds: getCountedRounds(match).map(createRoundDetails),
  };
}
