import { createOfflineServices } from '../../../dev/memory/offlineServices';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { BG_STATS_JSON, listOpenQuestions } from '../../../tests/support/importFiles';
import { openDevice } from '../../../tests/support/syncDevice';
import { getTemplate } from '../../domain/games/templates';
import { editMatch } from '../../domain/match/edits';
import { getFinalTotals } from '../../domain/match/results';
import { importFile, previewImport, readImportText, undoImport } from './importThunks';

const AMBIGUOUS_CSV = 'Date;Game;Mia;Noé\n04/03/2025;Uno;1.250;860\n05/03/2025;Uno;70;500\n';
const ANSWERS = { dateOrder: 'monthFirst', decimalSeparator: ',' };

async function importText({ dispatch }, text, answers) {
  const file = await dispatch(readImportText(text, answers));
  return (await dispatch(importFile(file))).importedRecords;
}

async function previewText({ dispatch }, text) {
  return dispatch(previewImport(await dispatch(readImportText(text)), false));
}

let device;
beforeEach(async () => {
  device = await openDevice(createOfflineServices());
});

describe('a sheet with ambiguous dates and numbers', () => {
  test('is recognised before any question is answered', async () => {
    await importText(device, AMBIGUOUS_CSV, ANSWERS);
    expect(await previewText(device, AMBIGUOUS_CSV)).toMatchObject({
      addedCount: 0,
      existingCount: 2,
    });
  });

  test('asks again after its import was undone', async () => {
    await device.dispatch(undoImport(await importText(device, AMBIGUOUS_CSV, ANSWERS)));
    const file = await device.dispatch(readImportText(AMBIGUOUS_CSV));
    expect(listOpenQuestions(file)).toEqual(['dateOrder', 'decimalSeparator']);
  });
});

describe('matches that a restore removed', () => {
  beforeEach(async () => {
    const { matches } = await importText(device, BG_STATS_JSON);
    const removal = { deleted: true, deletedBy: 'restore' };
    device.editRecords({ matches: matches.map((match) => editMatch(match, removal, Date.now())) });
  });

  test('are offered as new, not as deleted by the user', async () => {
    expect(await previewText(device, BG_STATS_JSON)).toMatchObject({
      addedCount: 4,
      deletedCount: 0,
    });
  });

  test('are still new after an import of them was undone', async () => {
    await device.dispatch(undoImport(await importText(device, BG_STATS_JSON)));
    expect(await previewText(device, BG_STATS_JSON)).toMatchObject({
      addedCount: 4,
      deletedCount: 0,
    });
  });
});

test('recognises a sheet whose Game column version 1 did not read', async () => {
  await importText(device, 'Date,Mia,Noé\n2025-03-04,1,2\n2025-03-04,4,3\n', {
    gameId: getTemplate('uno').id,
  });
  const text = 'Game #,Date,Game,Mia,Noé\n1,2025-03-04,Uno,1,2\n2,2025-03-04,Uno,4,3\n';
  expect(await previewText(device, text)).toMatchObject({ addedCount: 0, existingCount: 2 });
});

test('recognises a sheet with ambiguous dates in which version 1 took a formula for a player', async () => {
  const text = 'Date,Game,Mia,Noé,Abs. Gap\n04/03/2025,Uno,30,20,10\n';
  await importText(device, text, { ...ANSWERS, roleByColumnIndex: { 4: 'playerScores' } });
  expect(await previewText(device, text)).toMatchObject({ addedCount: 0, existingCount: 1 });
});

describe('a later version of an imported sheet', () => {
  const SHEET_CSV = 'Date,Game,Mia,Noé\n2025-03-04,Uno,30,20\n2025-03-11,Uno,5,45\n';
  const CORRECTED_CSV = SHEET_CSV.replace('5,45', '50,45');

  beforeEach(() => importText(device, SHEET_CSV));

  test.each([
    ['score', CORRECTED_CSV],
    ['date', SHEET_CSV.replace('03-11', '03-12')],
    ['game', SHEET_CSV.replace('11,Uno', '11,Hearts')],
    ['player', 'Date,Game,Mia,Noé,Omar\n2025-03-04,Uno,30,20,\n2025-03-11,Uno,5,,45\n'],
  ])('asks about a row with a corrected %s', async (_field, text) => {
    const file = await device.dispatch(readImportText(text));
    expect(file.questions.corrections).toEqual({ matches: [file.matches[1]], answer: null });
  });

  test.each([
    ['skip', 0],
    ['add', 1],
  ])('with the answer %j, adds %i matches', async (corrections, expectedCount) => {
    const { matches } = await importText(device, CORRECTED_CSV, { corrections });
    expect(matches).toHaveLength(expectedCount);
  });

  test('still adds its new rows if the corrections are skipped', async () => {
    const text = `${CORRECTED_CSV}2025-03-18,Uno,7,8\n`;
    const { matches } = await importText(device, text, { corrections: 'skip' });
    expect(matches.map(getFinalTotals)).toEqual([[7, 8]]);
  });

  test('asks about every row if one more column is read as a player', async () => {
    const text = 'Date,Game,Mia,Noé,Kasse\n2025-03-04,Uno,30,20,41\n2025-03-11,Uno,5,45,14\n';
    const file = await device.dispatch(readImportText(text));
    expect(file.questions.corrections.matches).toHaveLength(2);
  });

  test('does not ask about a new row that equals an imported one', async () => {
    const file = await device.dispatch(readImportText(`${SHEET_CSV}2025-03-11,Uno,5,45\n`));
    expect(file.questions.corrections).toBeNull();
  });

  test.each([
    ['after', (row) => `${SHEET_CSV}${row}`],
    ['before', (row) => SHEET_CSV.replace('2025-03-11', `${row}2025-03-11`)],
  ])('adds a second match of a day, listed %s the first, without a question', async (_, addRow) => {
    const file = await device.dispatch(readImportText(addRow('2025-03-11,Uno,7,8\n')));

    const { importedRecords } = await device.dispatch(importFile(file));

    expect(listOpenQuestions(file)).toEqual([]);
    expect(importedRecords.matches.map(getFinalTotals)).toEqual([[7, 8]]);
  });

  test('does not ask about a new row with the totals of a match scored in the app', async () => {
    const builder = new RecordBuilder();
    const competitors = builder.addPlayers('Ana', 'Ben');
    builder.addMatch({ game: builder.addGame('uno'), competitors, rounds: [[500, 80]] });
    device.editRecords(builder.records);

    const file = await device.dispatch(readImportText(`${SHEET_CSV}2025-03-18,Uno,80,500\n`));

    expect(file.questions.corrections).toBeNull();
  });

  test('does not ask about a new row with totals that recur in another sheet', async () => {
    await importText(device, 'Date,Game,Ana,Ben\n2024-01-02,Uno,1,0\n2024-01-09,Uno,0,1\n');

    const file = await device.dispatch(readImportText(`${SHEET_CSV}2025-03-18,Uno,1,0\n`));

    expect(file.questions.corrections).toBeNull();
  });

  test('does not ask about a correction whose original the user deleted', async () => {
    const original = device.getRecords().matches.find((match) => getFinalTotals(match)[0] === 5);
    device.editRecords({ matches: [editMatch(original, { deleted: true }, Date.now())] });
    const file = await device.dispatch(readImportText(CORRECTED_CSV));
    expect(file.questions.corrections).toBeNull();
  });
});

test('does not ask about the equal totals of another sheet on another day', async () => {
  await importText(device, 'Date,Game,Mia,Noé\n2025-03-04,Uno,1,0\n');
  const file = await device.dispatch(readImportText('Date,Game,Mia,Noé\n2026-01-06,Uno,1,0\n'));
  expect(file.questions.corrections).toBeNull();
});
