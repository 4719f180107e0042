// One table for every collection. A field that is not listed here is a part of its own.

const FIELDS_BY_PART: Record<string, readonly string[]> = {
  name: ['hasSuggestedName'],
  deleted: ['deletedBy'],
  appearance: ['color', 'icon', 'kind', 'cover'],
  rules: [
    'ruleSnapshot',
    'winRule',
    'targetScore',
    'roundLimit',
    'allowNegative',
    'roundMin',
    'roundMax',
    'lossThreshold',
    'requiresSingleWinner',
    'expectedRoundSums',
    'scoreSheet',
    'tieBreakHint',
    'teamsAllowed',
    'defaultMode',
    'playerCount',
  ],
  members: ['memberIds', 'playerId', 'teamId', 'label'],
  draw: ['format', 'entrantIds'],
  championshipLink: ['championshipId', 'fixtureId'],
  result: [
    'status',
    'durationMs',
    'reopenedAt',
    'winnerParticipantIds',
    'isWinnerManual',
    'isForfeit',
    'manualRanks',
  ],
};

const PART_BY_FIELD = new Map(
  Object.entries(FIELDS_BY_PART).flatMap(([part, fields]) => fields.map((field) => [field, part])),
);

/** Each entry of these maps is a part. */
export const MAP_FIELDS = new Set([
  'scores',
  'bids',
  'tricks',
  'decisions',
  'entrantChanges',
  'pairings',
]);

/** Each item of these lists has an `id`, and parts of its own. */
export const LIST_FIELDS = new Set(['rounds', 'participants', 'removedParticipants']);

/** Timestamps, and values that `recomputeMatch` derives. They belong to no part. */
export const UNVERSIONED_FIELDS = new Set([
  'createdAt',
  'updatedAt',
  'editedAt',
  'baseUpdatedAt',
  'endedAt',
  'seat',
  'finalTotal',
]);

export function getFieldPartName(field: string): string {
  return PART_BY_FIELD.get(field) ?? field;
}

export function getEntryPartName(mapField: string, key: string): string {
  return `${mapField}:${key}`;
}
