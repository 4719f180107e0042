import { act, screen, waitFor } from '@testing-library/react-native';
import { MemoryDatabase } from '../../dev/memory/memoryDatabase';
import { createSeededStorage } from '../../dev/memory/seededStorage';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { listSideIds } from '../../src/domain/championship/fixtures';
import { SyncScheduler } from '../../src/sync/syncScheduler';
import {
  fillField,
  getFrontLayer,
  pressButton,
  pressControl,
  renderApp,
  renderOfflineApp,
} from '../support/app';
import { addChampionshipActions, NAMES } from '../support/championshipAccount';
import { expectChampion, openChampionship, saveScores } from '../support/championshipActions';
import { addRound, pickMenuItem } from '../support/matchActions';
import { createOnlineServices, openDevice, OWNER_ID } from '../support/syncDevice';

const UNPLAYED_FIXTURE = /^(?!Play|Resume)[^,]+ v [^,]+$/;

const createPairLines = (count) =>
  Array.from({ length: count }, (_, index) => `Abel ${index + 1} & Bia ${index + 1}`).join('\n');

function createRecords(addRecords = () => undefined) {
  const builder = new RecordBuilder({ ownerId: OWNER_ID });
  addRecords(builder, builder.addGame('dominoes'));
  return builder.records;
}

/** Takes six taps, and two more to focus the field and to paste. */
async function createFromList(text, formatName) {
  await pressControl('radio', 'Championships');
  await pressButton('New championship');
  await pressButton('Type or paste names');
  await fillField('One name per line', text);
  await pressButton(/^Add \d+ (players|teams)$/);
  await pressControl('radio', formatName);
  await pressButton('Create championship');
}

const listUnplayedLabels = () =>
  screen
    .queryAllByRole('button', { name: UNPLAYED_FIXTURE })
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

/** Enters each result of the open round. `getTotal` takes a side's name. */
async function enterRound(getTotal) {
  for (const label of listUnplayedLabels()) {
    await pressButton(label);
    await saveScores(Object.fromEntries(label.split(' v ').map((name) => [name, getTotal(name)])));
  }
}

async function drawRound(number) {
  await pressButton(`Draw round ${number}`);
  await screen.findByRole('heading', { name: `Up next · Round ${number}` });
}

test('nine pasted pairs play Swiss to a champion', async () => {
  await renderOfflineApp(createRecords());
  await createFromList(createPairLines(9), 'Swiss');

  for (const number of [1, 2, 3, 4]) {
    await drawRound(number);
    await enterRound((name) => 110 - Number(name.at(-1)));
  }

  await expectChampion('Abel 1 & Bia 1');
});

test('fourteen players rotate partners to a champion on two devices, without creating a team', async () => {
  const database = new MemoryDatabase();
  const storage = await createSeededStorage(createRecords());
  const services = await renderApp(createOnlineServices(database.connect(OWNER_ID), { storage }));
  const otherDevice = addChampionshipActions(
    await openDevice(createOnlineServices(database.connect(OWNER_ID))),
  );
  await createFromList(NAMES.join('\n'), 'Rotating partners');

  /** Reconnecting makes the app sync. */
  async function syncAppUntil(assertSynced) {
    await act(async () => services.network.setOnline(false));
    await act(async () => services.network.setOnline(true));
    await waitFor(assertSynced);
  }

  for (let number = 1; number <= 7; number++) {
    await drawRound(number);
    if (number === 1) {
      const isAnaFirst = /Ana.* v /.test(listUnplayedLabels()[0]);
      const isAnaSecond = / v .*Ana/.test(listUnplayedLabels()[0]);
      await pressButton('Play next fixture');
      await addRound(isAnaFirst ? 200 : 100, isAnaSecond ? 200 : 50);
      await pressButton('Finish match');
    }
    await syncAppUntil(async () => {
      await otherDevice.syncNow();
      expect(otherDevice.getProgress().rounds).toHaveLength(number);
    });
    const [anaId] = otherDevice.getChampionship().entrantIds;
    otherDevice.playReadyFixtures((fixture) =>
      [0, 1].map((index) => (listSideIds(fixture, index).includes(anaId) ? 200 : 100 - 50 * index)),
    );
    await otherDevice.syncNow();
    await syncAppUntil(() => expect(listUnplayedLabels()).toHaveLength(0));
  }

  await expectChampion('Ana');
  expect(otherDevice.getRecords()).toMatchObject({ teams: [], matches: { length: 21 } });
});

test('22 pairs are entered as one list', async () => {
  await renderOfflineApp(createRecords());

  await createFromList(createPairLines(22), 'Swiss');
  await pickMenuItem('Entrants');

  expect(screen.getByText(/22\steams$/)).toBeOnTheScreen();
});

test('a second championship of one game gets another suggested name', async () => {
  const name = `Dominoes Cup ${new Date().getFullYear()}`;
  await renderOfflineApp(
    createRecords((builder, game) =>
      builder.addChampionship({ name, game, entrants: builder.addPlayers('Ana', 'Ben', 'Carla') }),
    ),
  );

  await createFromList('Ana\nBen\nCarla', 'Series');

  expect(screen.getByRole('heading', { name: `${name} 2` })).toBeOnTheScreen();
});

test('a confirmed withdrawal forfeits the remaining fixture', async () => {
  await openChampionship({ names: NAMES, format: { kind: 'swiss', roundCount: 4 } });
  await drawRound(1);
  await pickMenuItem('Entrants');
  await pressButton('Ana');
  await pressButton('Withdraw');
  expect(screen.getByText(/^Their remaining fixture is forfeited/)).toBeOnTheScreen();

  await pressButton('Withdraw Ana');
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Ana v Hana, Hana won, Won by forfeit' }),
  ).toBeOnTheScreen();
});

test('a match that was started by mistake can be cancelled', async () => {
  await openChampionship({ names: NAMES });
  await pressButton('Play Ana v Noor');
  await pressButton('Back');

  await pressButton('Ana v Noor, In play');
  await pressButton('Cancel this match');

  expect(screen.getByRole('button', { name: 'Play Ana v Noor' })).toBeOnTheScreen();
});

describe('a typed series result', () => {
  beforeEach(async () => {
    await openChampionship({ names: NAMES, format: { kind: 'series' } });
    await pressButton('New series match');
    for (const name of NAMES.slice(0, 3)) await pressControl('checkbox', name);
    await pressButton('Enter the result');
  });

  test('needs an order', async () => {
    await fillField('Score of Ana', '100');

    await pressButton('Save result');

    expect(getFrontLayer().getByRole('alert')).toHaveTextContent(/choose Order/);
  });

  test('has a date', () => {
    expect(getFrontLayer().getByRole('button', { name: /^Date/ })).toBeOnTheScreen();
  });
});

test('the big screen keeps the display awake until it is left', async () => {
  let wakeLockCount = 0;
  const keepScreenAwake = () => {
    wakeLockCount++;
    return () => wakeLockCount--;
  };
  await openChampionship({ overrides: { keepScreenAwake } });

  await pickMenuItem('Big screen');
  expect(wakeLockCount).toBe(1);

  await pressButton('Leave the big screen');
  expect(wakeLockCount).toBe(0);
});

test('the big screen shortens the polling interval from 15 to 5 seconds', async () => {
  const startPolling = jest.spyOn(SyncScheduler.prototype, 'startPolling');
  await openChampionship();

  await pickMenuItem('Big screen');

  expect(startPolling.mock.calls).toEqual([[15_000], [5_000]]);
  startPolling.mockRestore();
});

test('the menu opens the picture of the standings', async () => {
  await openChampionship();

  await pickMenuItem('Share standings');

  expect(await screen.findByRole('heading', { name: 'Share standings' })).toBeOnTheScreen();
});
