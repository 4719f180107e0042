import { MemoryDatabase } from '../../../dev/memory/memoryDatabase';
import { createMemoryStorage } from '../../../dev/memory/memoryStorage';
import { createOfflineServices } from '../../../dev/memory/offlineServices';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { updateRound } from '../../../dev/sample/roundThunks';
import {
  BG_STATS_JSON,
  BG_STATS_PLAYS,
  createBgStatsText,
  MATCH_ROWS_CSV,
  PARTICIPANT_ROWS_CSV,
} from '../../../tests/support/importFiles';
import {
  buildActiveMatch,
  createOnlineServices,
  openDevice,
  OWNER_ID,
} from '../../../tests/support/syncDevice';
import { exportHistory } from '../../domain/export/exportHistory';
import { getTemplate } from '../../domain/games/templates';
import { getFinalTotals, getWinnerSeats } from '../../domain/match/results';
import { editRecord } from '../../domain/records/parts';
import { runTask } from '../../domain/task';
import { addMatch, updateMatchFields } from '../matches/matchThunks';
import { selectMatch } from '../records/matchSelectors';
import { recordsPulled } from '../records/recordsReducer';
import { flushStorage } from '../records/recordThunks';
import { importFile, previewImport, readImportText, undoImport } from './importThunks';

const openOfflineDevice = (overrides) => openDevice(createOfflineServices(overrides));

async function importText({ dispatch }, text, { answers, ...request } = {}) {
  return dispatch(importFile(await dispatch(readImportText(text, answers)), request));
}

async function previewText({ dispatch }, text) {
  return dispatch(previewImport(await dispatch(readImportText(text)), false));
}

async function openDeviceWithImport(text = BG_STATS_JSON, options = {}) {
  const device = await openOfflineDevice();
  const { importedRecords } = await importText(device, text, options);
  return { device, importedRecords, match: importedRecords.matches[0] };
}

function listUndeleted(device, collectionName) {
  return device.getRecords()[collectionName].filter((record) => !record.deleted);
}

function listNames(device, collectionName) {
  return listUndeleted(device, collectionName)
    .map(({ name }) => name)
    .sort();
}

function getMatch(device, { id }) {
  return selectMatch(device.getState(), id);
}

describe('import', () => {
  test.each([
    ['players', ['MIA 2', 'Mia', 'Noé', 'Omar']],
    ['teams', ['Mia & Noé', 'Omar & MIA 2']],
    ['games', ['Low Tide', 'Orchard Keepers']],
  ])('creates the %s of its matches', async (collectionName, expectedNames) => {
    const { device } = await openDeviceWithImport();
    expect(listNames(device, collectionName)).toEqual(expectedNames);
  });

  test('stores the stated winner of equal totals as manual', async () => {
    const { match } = await openDeviceWithImport();
    expect([getWinnerSeats(match), match.isWinnerManual]).toEqual([[1], true]);
  });

  test('stores a large total as one value', async () => {
    const { importedRecords } = await openDeviceWithImport();
    expect(importedRecords.matches[1].rounds.map(({ scores }) => scores.b.points)).toEqual([
      21_300,
    ]);
  });

  test('joins an existing player whose name differs in case', async () => {
    const device = await openOfflineDevice();
    device.editRecords({ players: [new RecordBuilder().addPlayer('NOÉ')] });
    await importText(device, PARTICIPANT_ROWS_CSV);
    expect(listNames(device, 'players')).toEqual(['Mia', 'NOÉ', 'Omar']);
  });

  test('joins an existing player whose name differs in whitespace', async () => {
    const device = await openOfflineDevice();
    device.editRecords({ players: [new RecordBuilder().addPlayer('Mia Rose')] });
    await importText(device, BG_STATS_JSON.replace('"Mia"', '"Mia\u00a0Rose"'));
    expect(listNames(device, 'players')).toEqual(['MIA', 'Mia Rose', 'Noé', 'Omar']);
  });

  test('does not overwrite a match that arrives between two batches', async () => {
    const text = `Date,Game,Mia,Noé\n${'2025-03-04,Uno,1,0\n'.repeat(60)}`;
    const { importedRecords } = await openDeviceWithImport(text);
    const arrivingMatch = { ...importedRecords.matches.at(-1), notes: 'From another device' };
    const device = await openOfflineDevice();
    const pullMatch = () => device.dispatch(recordsPulled({ matches: [arrivingMatch] }));
    await importText(device, text, {
      onProgress: (fraction) => fraction < 1 && pullMatch(),
    });
    expect(getMatch(device, arrivingMatch)).toBe(arrivingMatch);
  });

  test('a preview changes nothing', async () => {
    const device = await openOfflineDevice();
    await previewText(device, BG_STATS_JSON);
    expect(device.getPendingCount()).toBe(0);
  });

  test('rejects a file with an open question', async () => {
    await expect(importText(await openOfflineDevice(), MATCH_ROWS_CSV)).rejects.toThrow('question');
  });
});

describe('a second import', () => {
  test('changes no record, even after a match was edited', async () => {
    const { device, match } = await openDeviceWithImport();
    device.dispatch(updateMatchFields(match.id, { notes: 'Edited' }));
    const records = device.getRecords();
    await importText(device, BG_STATS_JSON);
    expect(device.getRecords()).toEqual(records);
  });

  test('adds only the new plays of a later export', async () => {
    const { device } = await openDeviceWithImport(createBgStatsText(BG_STATS_PLAYS.slice(0, 3)));
    const { importedRecords } = await importText(device, BG_STATS_JSON);
    expect(importedRecords).toMatchObject({
      matches: [{ status: 'abandoned' }],
      players: [],
      games: [],
    });
  });

  test('finds a player who was renamed since', async () => {
    const { device, importedRecords } = await openDeviceWithImport(
      createBgStatsText([BG_STATS_PLAYS[0]]),
    );
    device.editRecords({
      players: [editRecord(importedRecords.players[0], { name: 'Mum' }, Date.now())],
    });
    await importText(device, BG_STATS_JSON);
    expect(listNames(device, 'players')).toEqual(['MIA 2', 'Mum', 'Noé', 'Omar']);
  });

  test.each([false, true])(
    'restores a deleted match only if restoresDeleted is true: %j',
    async (restoresDeleted) => {
      const { device, match } = await openDeviceWithImport();
      device.dispatch(updateMatchFields(match.id, { notes: 'Edited', deleted: true }));
      await importText(device, BG_STATS_JSON, { restoresDeleted });
      expect(getMatch(device, match)).toMatchObject({ notes: 'Edited', deleted: !restoresDeleted });
    },
  );

  test('completes an import that full storage interrupted', async () => {
    const rows = Array.from({ length: 120 }, (_, index) => `2025-03-04,Uno,${index},0\n`);
    const text = `Date,Game,Mia,Noé\n${rows.join('')}`;
    const storage = createMemoryStorage();
    const device = await openOfflineDevice({ storage });
    const failWrites = () => jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Full'));
    const outcome = await importText(device, text, {
      onProgress: failWrites,
    });
    const restartedDevice = await openOfflineDevice({
      storage: createMemoryStorage(storage.values),
    });
    // Ends the retries of the failed write.
    jest.restoreAllMocks();
    await device.dispatch(flushStorage());

    const { importedRecords } = await importText(restartedDevice, text);
    expect(outcome.isComplete).toBe(false);
    expect(importedRecords.matches).toHaveLength(70);
    expect(listUndeleted(restartedDevice, 'matches')).toHaveLength(120);
  });
});

describe('undo', () => {
  test('removes everything that the import created', async () => {
    const { device, importedRecords } = await openDeviceWithImport();
    await device.dispatch(undoImport(importedRecords));
    expect(
      ['players', 'teams', 'games', 'matches'].flatMap((name) => listUndeleted(device, name)),
    ).toEqual([]);
  });

  test('keeps what an earlier import created', async () => {
    const { device } = await openDeviceWithImport(PARTICIPANT_ROWS_CSV);
    const { importedRecords } = await importText(device, BG_STATS_JSON);
    await device.dispatch(undoImport(importedRecords));
    expect(listUndeleted(device, 'matches')).toHaveLength(2);
    expect(listNames(device, 'players')).toEqual(['Mia', 'Noé', 'Omar']);
  });

  test('keeps the players and the game that another match uses', async () => {
    const { device, importedRecords } = await openDeviceWithImport();
    const [game] = importedRecords.games;
    const competitors = importedRecords.players.slice(0, 2);
    device.dispatch(addMatch({ gameId: game.id, rules: game, competitors }));
    await device.dispatch(undoImport(importedRecords));
    expect(listNames(device, 'players')).toEqual(['Mia', 'Noé']);
    expect(listNames(device, 'games')).toEqual([game.name]);
  });

  test('keeps a match whose round was edited since', async () => {
    const { device, importedRecords, match } = await openDeviceWithImport();
    device.dispatch(
      updateRound(match.id, match.rounds[0].id, { scores: { a: { points: 1 }, b: { points: 2 } } }),
    );
    expect(await device.dispatch(undoImport(importedRecords))).toBe(1);
    expect(getMatch(device, match).deleted).toBe(false);
  });

  test('returns a restored match to being deleted by the user', async () => {
    const { device, match } = await openDeviceWithImport();
    device.dispatch(updateMatchFields(match.id, { deleted: true }));
    const { importedRecords } = await importText(device, BG_STATS_JSON, { restoresDeleted: true });
    await device.dispatch(undoImport(importedRecords));
    expect(await previewText(device, BG_STATS_JSON)).toMatchObject({ deletedCount: 1 });
  });

  test('lets the file be imported again with another answer', async () => {
    const chooseGame = (key) => ({ answers: { gameId: getTemplate(key).id } });
    const { device, importedRecords, match } = await openDeviceWithImport(
      MATCH_ROWS_CSV,
      chooseGame('uno'),
    );
    await device.dispatch(undoImport(importedRecords));
    await importText(device, MATCH_ROWS_CSV, chooseGame('hearts'));
    expect(getWinnerSeats(getMatch(device, match))).toEqual([1]);
    expect(listNames(device, 'players')).toEqual(['Mia', 'Noé', 'Omar']);
  });
});

describe('two devices', () => {
  async function openDevices() {
    const database = new MemoryDatabase();
    const connectDevice = () => openDevice(createOnlineServices(database.connect(OWNER_ID)));
    const [first, second] = [await connectDevice(), await connectDevice()];
    async function syncBoth() {
      for (const device of [first, second, first]) await device.syncNow();
    }
    return { first, second, syncBoth };
  }

  test('that import the same file end with one copy of each record', async () => {
    const { first, second, syncBoth } = await openDevices();
    await importText(first, BG_STATS_JSON);
    const records = first.getRecords();
    await importText(second, BG_STATS_JSON);
    await syncBoth();
    expect(second.getRecords()).toEqual(records);
  });

  test('a later import overwrites no edit or deletion of the other', async () => {
    const { first, second, syncBoth } = await openDevices();
    const [edited, deleted] = (await importText(first, BG_STATS_JSON)).importedRecords.matches;
    first.dispatch(
      updateRound(edited.id, edited.rounds[0].id, {
        scores: { a: { points: 1 }, b: { points: 2 } },
      }),
    );
    first.dispatch(updateMatchFields(deleted.id, { deleted: true }));
    await importText(second, BG_STATS_JSON);
    await syncBoth();
    expect(getFinalTotals(getMatch(first, edited))).toEqual([1, 2]);
    expect(getMatch(first, deleted).deleted).toBe(true);
  });

  test('an import after an undo outranks the undo', async () => {
    const { first, second, syncBoth } = await openDevices();
    for (const device of [first, second])
      await device.dispatch(undoImport((await importText(device, BG_STATS_JSON)).importedRecords));
    await importText(second, BG_STATS_JSON);
    await syncBoth();
    expect(listUndeleted(first, 'matches')).toHaveLength(4);
  });

  test('an undone import of an export does not alter the matches that it came from', async () => {
    const { first, second, syncBoth } = await openDevices();
    const { records, match } = buildActiveMatch();
    first.editRecords(records);
    const { importedRecords } = await importText(second, runTask(exportHistory(records))[0]);
    await second.dispatch(undoImport(importedRecords));
    await syncBoth();
    expect(getMatch(second, match)).toEqual(match);
  });
});
