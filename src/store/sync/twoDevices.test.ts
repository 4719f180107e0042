import { getProgress, playFixtures } from '../../../dev/sample/championships';
import { saveRound, updateRound } from '../../../dev/sample/roundThunks';
import {
  createServer,
  findRecord,
  listWrites,
  OWNER_ID,
  syncInTurn,
} from '../../../tests/support/syncDevice';
import { computeRestoreChanges } from '../../domain/backup/restore';
import { decideQualifiers } from '../../domain/championship/groups';
import { changeMatchStart, finishMatch } from '../../domain/match/edits';
import { addParticipant, editParticipant } from '../../domain/match/participantEdits';
import { getFinalTotals } from '../../domain/match/results';
import { createScores, upsertRound } from '../../domain/match/roundEdits';
import { updateChampionship, updateDecisions } from '../championships/championshipThunks';
import { updateMatch, updateMatchFields } from '../matches/matchThunks';
import { updateRecord } from '../roster/rosterThunks';

const finishByRule = (match, { now }) => finishMatch(match, {}, now);

/** Device B's clock is ahead, so its edits are the later ones. */
async function openDevices(server) {
  server.database.writeRecords(OWNER_ID, listWrites(server.records));
  return [
    await server.openSyncedDevice(),
    await server.openSyncedDevice({ getNow: () => Date.now() + 60_000 }),
  ];
}

describe.each([
  ['A syncs first', (devices) => devices],
  ['B syncs first', (devices) => [...devices].reverse()],
])('%s', (_title, orderDevices) => {
  let server;
  let match;

  beforeEach(() => {
    server = createServer();
    ({ match } = server);
  });

  /** Dispatches each device's actions offline, syncs, and returns the record that both then hold. */
  async function mergeEdits(collectionName, record, actionsOfA, actionsOfB) {
    const devices = await openDevices(server);
    for (const action of actionsOfA) devices[0].dispatch(action);
    for (const action of actionsOfB) devices[1].dispatch(action);
    await syncInTurn(...orderDevices(devices));
    expect(devices[0].getRecords()).toEqual(devices[1].getRecords());
    return findRecord(devices[0], collectionName, record);
  }

  const mergeMatchEdits = (actionsOfA, actionsOfB) =>
    mergeEdits('matches', match, actionsOfA, actionsOfB);
  const deleteMatch = () => updateMatchFields(match.id, { deleted: true });
  const correctRound = (points) =>
    updateRound(match.id, match.rounds[0].id, { scores: createScores(match, points) });

  test('a deleted match returns with a notice if the other device scored and finished it', async () => {
    const rounds = [1, 2, 3].map((points) => saveRound(match.id, [points, 0]));

    const merged = await mergeMatchEdits(
      [deleteMatch()],
      [...rounds, updateMatch(match.id, finishByRule)],
    );

    expect(merged).toMatchObject({ deleted: false, status: 'finished', notice: 'revived' });
    expect(getFinalTotals(merged)).toEqual([16, 5]);
  });

  test('a deleted match returns if the other device only finished it', async () => {
    const merged = await mergeMatchEdits([updateMatch(match.id, finishByRule)], [deleteMatch()]);

    expect(merged.deleted).toBe(false);
  });

  test('a deleted match stays deleted if the other device edits its note', async () => {
    const merged = await mergeMatchEdits(
      [deleteMatch()],
      [updateMatchFields(match.id, { notes: 'Rain' })],
    );

    expect(merged.deleted).toBe(true);
  });

  test('a deleted round returns if the other device corrected it', async () => {
    const merged = await mergeMatchEdits(
      [correctRound([11, 5])],
      [updateRound(match.id, match.rounds[0].id, { deleted: true })],
    );

    expect(getFinalTotals(merged)).toEqual([11, 5]);
  });

  test('corrections of different seats of one round both hold', async () => {
    const merged = await mergeMatchEdits([correctRound([11, 5])], [correctRound([10, 6])]);

    expect(getFinalTotals(merged)).toEqual([11, 6]);
  });

  test("partners' bids that create the same hand both hold", async () => {
    const enterBid = (bids) =>
      updateMatch(match.id, (current, { now }) =>
        upsertRound(current, { id: 'hand-2' }, { bids }, now),
      );

    const merged = await mergeMatchEdits(
      [enterBid({ 'a-0': { bid: 3 } })],
      [enterBid({ 'a-1': { bid: 4 } })],
    );

    expect(merged.rounds[1].bids).toEqual({ 'a-0': { bid: 3 }, 'a-1': { bid: 4 } });
  });

  test('a changed date and an edited note both hold', async () => {
    match = server.builder.addMatch({
      game: server.game,
      competitors: [server.ana, server.ben],
      rounds: [[100, 0]],
    });
    const moveStart = updateMatch(match.id, (current, { now }) =>
      changeMatchStart(current, 1_000, now),
    );

    const merged = await mergeMatchEdits(
      [moveStart],
      [updateMatchFields(match.id, { notes: 'Rain' })],
    );

    expect(merged).toMatchObject({
      startedAt: 1_000,
      endedAt: 1_000 + match.endedAt - match.startedAt,
      notes: 'Rain',
    });
  });

  test('a late score that changes the winner is announced', async () => {
    const merged = await mergeMatchEdits(
      [updateMatch(match.id, finishByRule)],
      [saveRound(match.id, [0, 50])],
    );

    expect(merged.notice).toBe('winnerChanged');
  });

  test('a late score that keeps the winner is not announced', async () => {
    const merged = await mergeMatchEdits(
      [updateMatch(match.id, finishByRule)],
      [saveRound(match.id, [50, 0])],
    );

    expect(merged.notice).toBeUndefined();
  });

  test('participants who join on different devices both keep their scores', async () => {
    const joinAndScore = (name, points) => [
      updateMatch(match.id, (current, context) =>
        addParticipant(current, server.builder.addPlayer(name), context),
      ),
      saveRound(match.id, [0, 0, points]),
    ];

    const merged = await mergeMatchEdits(joinAndScore('Carla', 7), joinAndScore('Diego', 9));

    expect(getFinalTotals(merged)).toEqual([10, 5, 7, 9]);
  });

  test('a removed participant stays if the other device scored for them', async () => {
    const competitors = [server.ana, server.ben, server.builder.addPlayer('Carla')];
    match = server.builder.addMatch({ game: server.game, competitors, status: 'active' });
    const removeCarla = updateMatch(match.id, (current, { now }) =>
      editParticipant(current, 'c', { isRemoved: true }, now),
    );

    const merged = await mergeMatchEdits([saveRound(match.id, [1, 2, 3])], [removeCarla]);

    expect(getFinalTotals(merged)).toEqual([1, 2, 3]);
  });

  test('a merge of two players holds if the other device archives the duplicate', async () => {
    const duplicate = server.builder.addPlayer('Anna');

    const merged = await mergeEdits(
      'players',
      duplicate,
      [updateRecord('players', duplicate.id, { mergedIntoId: server.ana.id })],
      [updateRecord('players', duplicate.id, { archived: true })],
    );

    expect(merged.mergedIntoId).toBe(server.ana.id);
  });

  describe('a championship', () => {
    let championship;

    beforeEach(() => {
      const { builder, game } = server;
      const format = {
        kind: 'groups_knockout',
        groupCount: 1,
        qualifiersPerGroup: 2,
        hasThirdPlaceMatch: false,
      };
      championship = builder.addChampionship({
        game,
        format,
        entrants: builder.addPlayers('Carla', 'Diego', 'Eva'),
      });
      playFixtures(builder, championship);
    });

    test('keeps its bracket if the other device renames it', async () => {
      const decisions = decideQualifiers(
        getProgress(server.builder, championship).league.tables,
        2,
        [],
      );

      const merged = await mergeEdits(
        'championships',
        championship,
        [updateDecisions(championship.id, decisions)],
        [updateChampionship(championship.id, { name: 'Winter Cup' })],
      );

      expect(merged).toMatchObject({ name: 'Winter Cup', decisions });
    });

    test('stays deleted if the other device changes its points', async () => {
      const scoring = { ...championship.scoring, pointsForWin: 3 };

      const merged = await mergeEdits(
        'championships',
        championship,
        [updateChampionship(championship.id, { deleted: true })],
        [updateChampionship(championship.id, { scoring })],
      );

      expect(merged.deleted).toBe(true);
    });
  });
});

test("a match that a restore deletes returns with the other device's rounds", async () => {
  const server = createServer();
  const [deviceA, deviceB] = await openDevices(server);
  for (const points of [1, 2]) deviceB.dispatch(saveRound(server.match.id, [points, 0]));
  const backup = { ...server.records, matches: [] };
  const changes = computeRestoreChanges(backup, await server.readRecords(), Date.now() + 120_000);
  server.database.writeRecords(OWNER_ID, listWrites(changes));

  await syncInTurn(deviceA, deviceB);

  const match = findRecord(deviceA, 'matches', server.match);
  expect([match.deleted, getFinalTotals(match)]).toEqual([false, [13, 5]]);
});
