import { screen, waitFor } from '@testing-library/react-native';
import { MemoryDatabase } from '../../dev/memory/memoryDatabase';
import { createOfflineServices } from '../../dev/memory/offlineServices';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { parseImportFile } from '../../src/domain/import';
import { openTab, pressButton, pressControl, renderApp, renderOfflineApp } from '../support/app';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { createGuestStorage } from '../support/guestDevice';
import { BG_STATS_JSON, listResults, MATCH_ROWS_CSV } from '../support/importFiles';
import {
  buildActiveMatch,
  createOnlineServices,
  listWrites,
  OWNER_ID,
} from '../support/syncDevice';

async function openSettings(fileOverrides, records = {}) {
  const files = { ...createOfflineServices().files, ...fileOverrides };
  const services = await renderOfflineApp(records, { files });
  await openTab('Settings');
  return services;
}

async function chooseFile(text, { records, ...fields } = {}) {
  const file = { name: 'scores', sizeBytes: text.length, readText: async () => text, ...fields };
  const services = await openSettings({ pickFile: async () => file }, records);
  await pressButton('Import');
  await pressButton('Choose a file');
  return services;
}

describe('import', () => {
  test.each([
    ['a joined player', 'Joins your player omar'],
    ['an adjustment', '7.5 is rounded to 8.'],
    ['why a play is skipped', 'A match needs at least 2 players or teams.'],
  ])('the preview lists %s', async (_title, expectedText) => {
    await chooseFile(BG_STATS_JSON, {
      records: { players: [new RecordBuilder().addPlayer('omar')] },
    });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('imported matches appear in the history', async () => {
    await chooseFile(BG_STATS_JSON);
    await pressButton('Import 4 matches');
    await pressButton('View history');
    expect(
      await screen.findByRole('button', { name: /^Low Tide, Mia won with 8/ }),
    ).toBeOnTheScreen();
  });

  test('cannot be confirmed while a question is open', async () => {
    await chooseFile(MATCH_ROWS_CSV);
    expect(await screen.findByRole('button', { name: 'Import 3 matches' })).toBeDisabled();
  });

  test('the preview follows the answers', async () => {
    await chooseFile('Date,Mia,Noé,Omar\n04/03/2025,31,12,5\n');
    await pressControl('radio', /^3 Apr 2025/);
    await pressButton(/^Omar, Player/);
    await pressControl('radio', 'Ignored');
    await pressButton(/^Pick a game/);
    await pressControl('radio', 'Hearts');
    expect(await screen.findByText('Hearts · 3 Apr 2025')).toBeOnTheScreen();
    expect(screen.getByText('Mia 31, Noé 12 (won)')).toBeOnTheScreen();
  });

  test('a doubtful column blocks the import until it is confirmed', async () => {
    await chooseFile('Date,Game,Mia,Noé,Mia so far\n2025-03-04,Uno,31,12,31\n');
    expect(await screen.findByRole('button', { name: 'Import 1 match' })).toBeDisabled();
    await pressButton('That’s right');
    await pressButton('Import 1 match');
    expect(await screen.findByLabelText('2 New players')).toBeOnTheScreen();
  });

  test('Undo empties the history again', async () => {
    await chooseFile(BG_STATS_JSON);
    await pressButton('Import 4 matches');
    await pressButton('Undo import');
    await pressButton('Done');
    await openTab('Matches');
    expect(await screen.findByText(/^No matches yet\./)).toBeOnTheScreen();
  });

  test('continues after a failed write', async () => {
    const { storage } = await chooseFile(BG_STATS_JSON);
    await screen.findByText(/^4 matches found/);
    const write = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Full'));
    await pressButton('Import 4 matches');
    await screen.findByText('The import stopped');
    write.mockRestore();
    await pressButton('Continue import');
    expect(await screen.findByText('4 matches imported')).toBeOnTheScreen();
  });

  test('explains how to save a workbook as CSV', async () => {
    await chooseFile('', { name: 'Scores.XLSX' });
    expect(await screen.findByText('This is a workbook or a ZIP file')).toBeOnTheScreen();
  });

  test('offers a winner who is also a player of the account once', async () => {
    await chooseFile('Date,Game,Winner\n2025-03-04,Uno,Mia Rose\n', {
      records: { players: [{ ...new RecordBuilder().addPlayer('Mia'), name: 'mia  rose' }] },
    });
    expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
  });

  test('rejects a file over the size limit without reading it', async () => {
    const readText = jest.fn();
    await chooseFile('', { sizeBytes: 30_000_001, readText });
    expect(await screen.findByText(/^The limit is 30\sMB\./)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });
});

describe('export', () => {
  test('shares a CSV file with the history', async () => {
    const shareCsv = jest.fn();
    await openSettings({ shareCsv }, buildActiveMatch().records);
    await pressButton('Export');
    await waitFor(() => expect(shareCsv).toHaveBeenCalledTimes(1));
    const { text, fileName } = shareCsv.mock.calls[0][0];
    expect(fileName).toMatch(/^Tallycup history - [\d-]{10}\.csv$/);
    expect(listResults(parseImportFile(text))).toEqual(['Ana 10, Ben 5']);
  });

  test('includes a match that only another device had', async () => {
    const database = new MemoryDatabase();
    const files = { ...createOfflineServices().files, shareCsv: jest.fn() };
    await renderApp(createOnlineServices(database.connect(OWNER_ID), { files }));
    await openTab('Settings');
    await screen.findAllByText(/synced/i);
    database.writeRecords(OWNER_ID, listWrites(buildActiveMatch().records));
    await pressButton('Export');
    await waitFor(() => expect(files.shareCsv).toHaveBeenCalledTimes(1));
    expect(listResults(parseImportFile(files.shareCsv.mock.lastCall[0].text))).toEqual([
      'Ana 10, Ben 5',
    ]);
    expect(screen.queryByText(/^Couldn’t sync before exporting/)).toBeNull();
  });

  test('says what may be missing if it cannot sync first', async () => {
    await openSettings({}, buildActiveMatch().records);
    await pressButton('Export');
    expect(
      await screen.findByText(/may lack recent matches from your other devices/),
    ).toBeOnTheScreen();
  });

  test('gives a guest the history without a notice about sync', async () => {
    const files = { ...createOfflineServices().files, shareCsv: jest.fn() };
    await renderApp(createEmulatorDevice({ storage: await createGuestStorage(), files }));
    await openTab('Settings');
    await pressButton('Export');
    await waitFor(() => expect(files.shareCsv).toHaveBeenCalledTimes(1));
    expect(parseImportFile(files.shareCsv.mock.lastCall[0].text).matches).toHaveLength(2);
    expect(screen.queryByText(/^Couldn’t sync before exporting/)).toBeNull();
  });

  test('says so if there is nothing to export', async () => {
    await openSettings({});
    await pressButton('Export');
    expect(await screen.findByText('There are no matches to export yet.')).toBeOnTheScreen();
  });

  test('offers a retry if sharing fails', async () => {
    const shareCsv = jest.fn().mockRejectedValueOnce(new Error('Full'));
    await openSettings({ shareCsv }, buildActiveMatch().records);
    await pressButton('Export');
    await pressButton('Try again');
    await waitFor(() => expect(shareCsv).toHaveBeenCalledTimes(2));
  });
});
