import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { getPorts } from '../../dev/ports';
import { EMULATOR_PROJECT_ID } from '../../dev/project';
import { createChampionship, DEFAULT_SCORING } from '../../src/domain/records/championship';
import { copyRules } from '../../src/domain/records/game';
import { buildActiveMatch } from './syncDevice';

export const ownerId = randomUUID();
export const accountPath = `users/${ownerId}`;
const { builder, ana, ben, game, match } = buildActiveMatch(ownerId);
export const RECORDS = {
  players: ana,
  teams: builder.addTeam([ana, ben]),
  games: game,
  matches: match,
  championships: createChampionship(
    {
      name: 'Family Cup',
      gameId: game.id,
      ruleSnapshot: game,
      mode: 'individual',
      entrantIds: ['a', 'b', 'c'],
      format: { kind: 'series' },
      scoring: DEFAULT_SCORING,
    },
    builder.context,
  ),
};

// The rules evaluate at most 1,000 expressions, and optional fields cost most when they are set.
export const FULL_RULES = {
  ...copyRules(game),
  roundLimit: 9,
  roundMin: -0,
  roundMax: 9,
  lossThreshold: -0,
  tieBreakHint: { key: 'mostCoins' },
};
export const OPTIONAL_FIELDS = {
  players: { icon: 'fox' },
  teams: { hasSuggestedName: true },
  games: {
    ...FULL_RULES,
    cover: { artwork: 'dice', gradient: 'teal' },
    defaultMode: 'teams',
    playerCount: { minimum: 2, maximum: 4 },
  },
  championships: { ruleSnapshot: FULL_RULES },
  matches: {
    ruleSnapshot: FULL_RULES,
    championshipId: 'a',
    fixtureId: 'B_1-2',
    endedAt: 1,
    durationMs: 1,
    reopenedAt: 1,
    manualRanks: { a: 1, b: 2 },
    removedParticipants: [],
    seatOrder: ['b', 'a'],
    firstDealer: { key: 'b', memberIndex: 0 },
    notice: 'revived',
    deletedBy: 'restore',
  },
};

let environment;
export const clients = {};

export async function connectClients() {
  // The SDK logs every rejected write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { host: '127.0.0.1', port: getPorts().firestore },
  });
  clients.owner = environment.authenticatedContext(ownerId).firestore();
  clients.otherUser = environment.authenticatedContext('otherUser').firestore();
  clients['signed-out client'] = environment.unauthenticatedContext().firestore();
}

export function disconnectClients() {
  return environment.cleanup();
}

export const OTHER_CLIENT_NAMES = ['otherUser', 'signed-out client'];

export function writeAsServer(path, fields) {
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set(fields),
  );
}

export function deleteAsServer(path) {
  return environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).delete());
}

export function getRecordPath(collectionName) {
  return `${accountPath}/${collectionName}/${RECORDS[collectionName].id}`;
}

/** The document of a valid record that has every optional field. */
export function createFullDocument(collectionName) {
  const timestamps = { editedAt: { name: 1 }, baseUpdatedAt: 1 };
  return {
    ...RECORDS[collectionName],
    ...timestamps,
    ...OPTIONAL_FIELDS[collectionName],
    revision: 1,
  };
}

export function writeRecord(collectionName, changes = {}, client = clients.owner) {
  const fields = { ...RECORDS[collectionName], revision: 1, ...changes };
  return client.doc(getRecordPath(collectionName)).set(fields);
}
