import { createOfflineServices } from '../../../dev/memory/offlineServices';
import { BG_STATS_JSON, listOpenQuestions } from '../../../tests/support/importFiles';
import { openDevice } from '../../../tests/support/syncDevice';
import { getTemplate } from '../../domain/games/templates';
import { editMatch } from '../../domain/match/edits';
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

test('recognises a sheet of which version 1 read the game numbers and not the games', async () => {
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
