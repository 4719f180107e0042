import { DEVICE_LOCALES } from '../../../dev/memory/deviceLocales';
import { MemoryDatabase } from '../../../dev/memory/memoryDatabase';
import { createMemoryFiles } from '../../../dev/memory/memoryFiles';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createOnlineServices, openDevice, OWNER_ID } from '../../../tests/support/syncDevice';
import { getTemplate } from '../../domain/games/templates';
import { getProfile } from '../../domain/roster/profiles';
import { saveGameEdit } from '../games/gameThunks';
import { addMatch } from '../matches/matchThunks';
import { selectGamesById, selectRoster, selectSelectableGames } from '../records/recordSelectors';
import { ensureGameRecord } from '../records/recordThunks';
import { selectListedRecords } from '../roster/rosterSelectors';
import { shareHistory } from '../transfer/exportThunks';
import { importFile, readImportText } from '../transfer/importThunks';
import { changeLanguage, refreshLocale } from './preferencesThunks';

const DOMINOES = getTemplate('dominoes');

/** The process has one locale, which is that of the device that was opened last. */
async function openDeviceWithLocale(tag, database = new MemoryDatabase()) {
  const files = { ...createMemoryFiles(), shareCsv: jest.fn(async () => {}) };
  const getDeviceLocale = () => DEVICE_LOCALES[tag];
  const device = await openDevice(
    createOnlineServices(database.connect(OWNER_ID), { files, getDeviceLocale }),
  );
  device.dispatch(refreshLocale());
  return device;
}

function playDominoes(device, names) {
  const competitors = new RecordBuilder({ seed: names[0].length }).addPlayers(...names);
  device.editRecords({ players: competitors });
  const game = selectGamesById(device.getState()).get(DOMINOES.id);
  const result = { totals: [1_200, 40], winnerSeats: [0], startedAt: Date.now() - 60_000 };
  return device.dispatch(addMatch({ gameId: game.id, rules: game, competitors }, result));
}

async function exportText(device) {
  await device.dispatch(shareHistory('History'));
  return device.services.files.shareCsv.mock.calls[0][0].text;
}

async function importText(device, text) {
  await device.dispatch(importFile(await device.dispatch(readImportText(text))));
}

test('two devices in different languages share one Dominoes game', async () => {
  const database = new MemoryDatabase();
  const portugueseDevice = await openDeviceWithLocale('pt-BR', database);
  playDominoes(portugueseDevice, ['Ana', 'Ben']);
  const englishDevice = await openDeviceWithLocale('en-US', database);
  playDominoes(englishDevice, ['Carla', 'Diego']);
  for (const device of [portugueseDevice, englishDevice, portugueseDevice]) await device.syncNow();

  expect(portugueseDevice.getRecords()).toEqual(englishDevice.getRecords());
  expect(portugueseDevice.getRecords()).toMatchObject({
    games: [{ id: DOMINOES.id, name: 'Dominoes' }],
    matches: [{ gameId: DOMINOES.id }, { gameId: DOMINOES.id }],
  });
});

test.each([
  ['pt-BR', 'en-US'],
  ['en-US', 'es-ES'],
])('an export from %s imports on %s', async (sourceTag, targetTag) => {
  const source = await openDeviceWithLocale(sourceTag);
  const { id } = playDominoes(source, ['Ana', 'Ben']);
  const text = await exportText(source);
  const target = await openDeviceWithLocale(targetTag);
  await importText(target, text);

  expect(target.getRecords()).toMatchObject({
    games: [{ id: DOMINOES.id, name: 'Dominoes' }],
    matches: [
      { id, gameId: DOMINOES.id, participants: [{ finalTotal: 1_200 }, { finalTotal: 40 }] },
    ],
  });
});

test.each([
  ['en-US', 'Date,'],
  ['pt-BR', 'Date;'],
])('an export from %s has the delimiter that its spreadsheets expect', async (tag, expected) => {
  const device = await openDeviceWithLocale(tag);
  playDominoes(device, ['Ana', 'Ben']);
  expect(await exportText(device)).toContain(expected);
});

test.each(['Dominó', 'Dominoes'])('a sheet’s “%s” is the ready-made game', async (gameName) => {
  const device = await openDeviceWithLocale('es-ES');
  await importText(device, `Fecha;Juego;Ana;Ben\n2026-01-03;${gameName};104;60\n`);
  expect(device.getRecords().games).toMatchObject([{ id: DOMINOES.id, name: 'Dominoes' }]);
});

test('memoized names follow a change of language', async () => {
  const device = await openDeviceWithLocale('en-GB');
  const listNames = () => [
    selectGamesById(device.getState()).get(DOMINOES.id).name,
    getProfile(selectRoster(device.getState()), 'missing').name,
  ];
  expect(listNames()).toEqual(['Dominoes', 'Unknown']);
  await device.dispatch(changeLanguage('es'));
  expect(listNames()).toEqual(['Dominó', 'Sin identificar']);
});

test('a ready-made game that gets its translated name back stores the template’s name', async () => {
  const device = await openDeviceWithLocale('es-ES');
  const renamedGame = { ...DOMINOES, name: 'Fichas' };
  device.dispatch(saveGameEdit(DOMINOES.id, DOMINOES, renamedGame));
  device.dispatch(saveGameEdit(DOMINOES.id, renamedGame, { ...DOMINOES, name: 'Dominó' }));
  expect(device.getRecords().games).toMatchObject([{ name: 'Dominoes' }]);
});

test.each([
  ['selectable', selectSelectableGames],
  ['listed', (state) => selectListedRecords(state).games],
])('the %s games are sorted by their names in the current language', async (_kind, selectGames) => {
  const device = await openDeviceWithLocale('en-GB');
  const heartsId = getTemplate('hearts').id;
  for (const id of [DOMINOES.id, heartsId]) device.dispatch(ensureGameRecord(id));
  expect(selectGames(device.getState())[0].id).toBe(DOMINOES.id);
  await device.dispatch(changeLanguage('es'));
  expect(selectGames(device.getState())[0].id).toBe(heartsId);
});
