import { screen } from '@testing-library/react-native';
import { createSeededStorage } from '../../../dev/memory/seededStorage';
import { fillField, openTab, pressButton, renderApp } from '../../../tests/support/app';
import { createServer, rejectRecords } from '../../../tests/support/syncDevice';

const BACKUP = {
  id: 'backup',
  kind: 'manual',
  createdAt: Date.UTC(2026, 0, 1),
  sizeBytes: 900,
  recordCounts: { players: 2, teams: 0, games: 1, championships: 0, matches: 0 },
};

async function renderSettings(rejectedName = 'Carla') {
  const { builder, createServices } = createServer();
  const player = { ...builder.addPlayer('Carla'), name: rejectedName };
  const services = createServices({
    storage: await createSeededStorage({ players: [player] }),
    accountFunctions: { listBackups: async () => [BACKUP], createBackup: async () => {} },
  });
  rejectRecords(services.remoteDatabase, ({ id }) => id === player.id);
  await renderApp(services);
  await openTab('Settings');
  await screen.findByText(/^Couldn’t upload: /);
}

async function discardChanges() {
  await pressButton('Discard these changes');
  await pressButton('Discard for good');
  await screen.findByText('Everything is synced');
}

test('a failed backup names the rejected record and the way to discard it', async () => {
  await renderSettings();

  await pressButton(/^Backup now/);

  expect(
    await screen.findByText(/Carla\. The backup would be incomplete.+“Discard these changes”/),
  ).toBeOnTheScreen();
});

test('a failed restore names the rejected record and the way to discard it', async () => {
  await renderSettings();
  await pressButton(/^Restore/);
  await pressButton(/2 players/);
  await fillField('Type RESTORE to confirm', 'RESTORE');

  await pressButton('Restore backup');

  expect(
    await screen.findByText(/Carla\. A restore backs up.+“Discard these changes”/),
  ).toBeOnTheScreen();
});

test('a backup succeeds after the changes are discarded', async () => {
  await renderSettings();
  await discardChanges();

  await pressButton(/^Backup now/);

  expect(await screen.findByText('Backup saved.')).toBeOnTheScreen();
});

test('discarding removes the error of the backup', async () => {
  await renderSettings();
  await pressButton(/^Backup now/);
  await screen.findByText(/The backup would be incomplete/);

  await discardChanges();

  expect(screen.queryByText(/The backup would be incomplete/)).toBeNull();
});

test('cancelling the confirmation keeps the changes', async () => {
  await renderSettings();
  await pressButton('Discard these changes');

  await pressButton('Cancel');

  expect(screen.getByText('1 change waiting')).toBeOnTheScreen();
});

test('a rejected record with an empty name is still listed', async () => {
  await renderSettings('');

  expect(screen.getByText(/^Couldn’t upload: an item without a name\./)).toBeOnTheScreen();
});
