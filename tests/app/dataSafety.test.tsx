import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { DEVICE_LOCALES } from '../../dev/memory/deviceLocales';
import { createSeededStorage } from '../../dev/memory/seededStorage';
import { getTemplate } from '../../src/domain/games/templates';
import { openTab, pressButton, renderApp, renderOfflineApp } from '../support/app';
import { addRound } from '../support/matchActions';
import { buildActiveMatch, createServer } from '../support/syncDevice';

afterEach(() => jest.restoreAllMocks());

test('a round is announced as saved only once it is on the device', async () => {
  const { storage } = await renderOfflineApp(buildActiveMatch().records);
  await pressButton(/^Dominoes/);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { setItem } = storage;
  let completeWrite;
  storage.setItem = async (key, value) => {
    if (key.includes('/shards/') && !completeWrite)
      await new Promise((resolve) => (completeWrite = resolve));
    await setItem(key, value);
  };
  const savedMessage = expect.stringMatching(/^Round 2 saved/);

  await addRound(1, 2);
  expect(announce).not.toHaveBeenCalledWith(savedMessage);
  await act(async () => completeWrite());

  expect(announce).toHaveBeenCalledWith(savedMessage);
});

describe('a match that a merge revived', () => {
  async function renderRevivedMatch() {
    const { records, match } = buildActiveMatch();
    await renderOfflineApp({ ...records, matches: [{ ...match, notice: 'revived' }] });
  }

  test('is named on the Matches tab with the reason', async () => {
    await renderRevivedMatch();

    expect(screen.getByText(/^Dominoes, .+ This match is back/)).toBeOnTheScreen();
  });

  test('loses its notice once that is dismissed', async () => {
    await renderRevivedMatch();

    await pressButton('Dismiss');

    expect(screen.queryByText(/This match is back/)).toBeNull();
  });
});

test('Settings names a match that the server rejects', async () => {
  const { records, match, createServices } = createServer();
  const services = createServices({
    storage: await createSeededStorage({ ...records, matches: [{ ...match, id: 'too-large' }] }),
  });
  services.remoteDatabase.commitRecords = async () => 'rejected';
  await renderApp(services);

  await openTab('Settings');

  expect(await screen.findByText(/^Couldn’t upload: Dominoes of /)).toBeOnTheScreen();
});

test('Settings names a rejected ready-made game in the language of the app', async () => {
  const { records, createServices } = createServer();
  const services = createServices({
    storage: await createSeededStorage({
      ...records,
      games: [{ ...records.games[0], id: getTemplate('hearts').id, name: 'Hearts' }],
    }),
    getDeviceLocale: () => DEVICE_LOCALES['es-ES'],
  });
  services.remoteDatabase.commitRecords = async () => 'rejected';
  await renderApp(services);

  await openTab('Ajustes');

  expect(await screen.findByText(/^No se pudo subir: .*Corazones/)).toBeOnTheScreen();
});

describe('Sign out with an unreadable shard', () => {
  beforeEach(async () => {
    const storage = await createSeededStorage(buildActiveMatch().records);
    const shardKey = [...storage.values.keys()].find((key) => key.includes('activeMatches'));
    storage.values.set(shardKey, '{');
    await renderApp(createServer().createServices({ storage }));
    await openTab('Settings');
    await pressButton('Sign out');
  });

  test('says that the data stays', () => {
    expect(screen.getByText(/couldn’t be read, and may hold scores/)).toBeOnTheScreen();
  });

  test('offers to remove it', async () => {
    expect(await screen.findByRole('button', { name: 'Sign out and remove it' })).toBeOnTheScreen();
  });
});
