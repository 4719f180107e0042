import { saveRound, updateRound } from '../../../dev/sample/roundThunks';
import { createServer, findRecord, listWrites, OWNER_ID } from '../../../tests/support/syncDevice';
import { computeRestoreChanges } from '../../domain/backup/restore';
import { getFinalTotals } from '../../domain/match/results';
import { restoreBackup } from './backupThunks';

const REQUEST = { backupId: 'backup', requestId: 'request' };
const REQUEST_DURATION_MS = 2_000;

describe('a score that is saved while the restore request is in flight', () => {
  let server;
  let device;

  const correctRound = ({ id }, points) =>
    updateRound(server.match.id, id, { scores: { a: { points } } });

  /** Restores the server's initial records, and returns the totals of their match afterwards. */
  async function restoreDuringEdit(edit) {
    device.services.accountFunctions.restoreBackup = async () => {
      device.dispatch(edit);
      const restoreTime = Date.now() + REQUEST_DURATION_MS;
      const changes = computeRestoreChanges(
        server.records,
        await server.readRecords(),
        restoreTime,
      );
      server.database.writeRecords(OWNER_ID, listWrites(changes));
    };
    await device.dispatch(restoreBackup(REQUEST, () => {}));
    return getFinalTotals((await server.readRecords()).matches[0]);
  }

  beforeEach(async () => {
    server = createServer();
    let now = Date.now() - 30_000;
    device = await server.openSyncedDevice({ getNow: () => (now += 10) });
  });

  test('is kept in a new round', async () => {
    device.dispatch(correctRound(server.match.rounds[0], 20));

    expect(await restoreDuringEdit(saveRound(server.match.id, [1, 2]))).toEqual([11, 7]);
  });

  test('is kept if it corrects a score that the restore changes', async () => {
    const [round] = server.match.rounds;
    device.dispatch(correctRound(round, 20));

    expect(await restoreDuringEdit(correctRound(round, 30))).toEqual([30, 5]);
  });

  test('is kept if it corrects a round that the restore deletes', async () => {
    device.dispatch(saveRound(server.match.id, [1, 2]));
    const [, round] = findRecord(device, 'matches', server.match).rounds;

    expect(await restoreDuringEdit(correctRound(round, 3))).toEqual([13, 7]);
  });
});
