import { MemoryDatabase } from '../../../dev/memory/memoryDatabase';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { syncDevices } from '../../../tests/support/championshipAccount';
import {
  createOnlineServices,
  listWrites,
  openDevice,
  OWNER_ID,
} from '../../../tests/support/syncDevice';
import { getKnownEntrantIds } from '../../domain/championship/fixtures';
import { getFinalTotals } from '../../domain/match/results';
import { filterCountedMatches } from '../../domain/statistics/countedMatches';
import { selectUsage } from '../roster/rosterSelectors';
import { selectStatisticsSource } from '../stats/statsSelectors';
import { selectChampionship, selectProgress } from './championshipSelectors';
import { addChampionship, updateChampionship } from './championshipThunks';
import {
  addChampionshipMatch,
  ensureFixtureMatch,
  forfeitFixture,
  restoreFixtureMatches,
  chooseFixtureMatch,
} from './fixtureThunks';

/** A server with a round robin of four. Devices exchange changes only in `syncDevices`. */
function createAccount(addRecords = () => undefined) {
  const builder = new RecordBuilder({ ownerId: OWNER_ID, now: Date.now() - 60_000 });
  const players = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
  const game = builder.addGame('dominoes');
  const championship = builder.addChampionship({ game, entrants: players });
  addRecords(builder, players, game);
  const database = new MemoryDatabase();
  database.writeRecords(OWNER_ID, listWrites(builder.records));
  let time = Date.now();

  async function openSyncedDevice() {
    const services = createOnlineServices(database.connect(OWNER_ID), { getNow: () => ++time });
    const device = await openDevice(services);
    await device.syncNow();
    const getProgress = () =>
      selectProgress(device.getState(), selectChampionship(device.getState(), championship.id));
    function recordResult(fixtureIndex, totals) {
      const fixture = getProgress().fixtures[fixtureIndex];
      const options = { fixture, result: { totals } };
      return device.dispatch(
        addChampionshipMatch(championship.id, getKnownEntrantIds(fixture), options),
      );
    }
    return { ...device, getProgress, recordResult };
  }

  return { championship, players, openSyncedDevice };
}

describe('two devices', () => {
  async function openTwoDevices() {
    const account = createAccount();
    return [await account.openSyncedDevice(), await account.openSyncedDevice()];
  }

  /** The device that finishes later syncs first. */
  async function playSameFixture() {
    const devices = await openTwoDevices();
    const matches = [devices[0].recordResult(0, [104, 77]), devices[1].recordResult(0, [50, 101])];
    await syncDevices(devices[1], devices[0]);
    return { devices, matches };
  }

  test('that score different fixtures offline end with the same table', async () => {
    const [first, second] = await openTwoDevices();
    first.recordResult(0, [104, 77]);
    second.recordResult(1, [60, 100]);

    await syncDevices(first, second);

    expect(first.getProgress()).toMatchObject({ finishedCount: 2, conflicts: [] });
    expect(second.getProgress().league.tables).toEqual(first.getProgress().league.tables);
  });

  test('that score the same fixture offline count the first one finished', async () => {
    const { devices } = await playSameFixture();

    for (const device of devices)
      expect(device.getProgress()).toMatchObject({
        finishedCount: 1,
        fixtures: { 0: { totals: [104, 77] } },
      });
  });

  test('that score the same fixture offline report a duplicate', async () => {
    const { devices } = await playSameFixture();

    for (const device of devices)
      expect(device.getProgress().conflicts).toMatchObject([
        { kind: 'duplicate', fixture: { totals: [104, 77] } },
      ]);
  });

  async function chooseLaterResult() {
    const { devices, matches } = await playSameFixture();
    devices[0].dispatch(chooseFixtureMatch(devices[0].getProgress().fixtures[0], matches[1]));
    await syncDevices(...devices);
    return devices;
  }

  test('both count the result that the organiser chooses', async () => {
    for (const device of await chooseLaterResult()) {
      expect(device.getProgress().conflicts).toEqual([]);
      expect(device.getProgress().fixtures[0].totals).toEqual([50, 101]);
    }
  });

  test('delete no match when the organiser chooses a result', async () => {
    for (const device of await chooseLaterResult())
      expect(device.getRecords().matches.map(({ deleted }) => deleted)).toEqual([false, false]);
  });

  test('count only the chosen result in statistics', async () => {
    const [device] = await chooseLaterResult();

    expect(selectStatisticsSource(device.getState()).matches.map(getFinalTotals)).toEqual([
      [50, 101],
    ]);
  });

  test('count only the chosen result in the Players list', async () => {
    const [device] = await chooseLaterResult();
    const [playerId] = device.getProgress().fixtures[0].entrantIds;

    expect(selectUsage(device.getState()).get(playerId).playedCount).toBe(1);
  });

  test('report the duplicate again after the choice is undone', async () => {
    const { devices } = await playSameFixture();
    const [fixture] = devices[0].getProgress().fixtures;
    devices[0].dispatch(chooseFixtureMatch(fixture, fixture.matches[1]));

    devices[0].dispatch(restoreFixtureMatches(fixture.matches));

    expect(devices[0].getProgress().conflicts).toMatchObject([
      { kind: 'duplicate', fixture: { totals: [104, 77] } },
    ]);
  });

  test('that each choose a different result end with the later choice', async () => {
    const { devices, matches } = await playSameFixture();

    for (const [index, device] of devices.entries())
      device.dispatch(chooseFixtureMatch(device.getProgress().fixtures[0], matches[index]));
    await syncDevices(...devices);

    for (const device of devices)
      expect(device.getProgress().fixtures[0].matches).toMatchObject([{ id: matches[1].id }]);
  });
});

test('playing a fixture twice in a row starts one match', async () => {
  const { championship, openSyncedDevice } = createAccount();
  const device = await openSyncedDevice();
  const [fixture] = device.getProgress().fixtures;

  device.dispatch(ensureFixtureMatch(championship.id, fixture));
  device.dispatch(ensureFixtureMatch(championship.id, fixture));

  expect(device.getRecords().matches).toHaveLength(1);
});

describe('a forfeit', () => {
  async function forfeitFirstFixture() {
    const { championship, players, openSyncedDevice } = createAccount();
    const device = await openSyncedDevice();
    device.dispatch(forfeitFixture(championship.id, device.getProgress().fixtures[0], 1));
    return { device, winner: players[3] };
  }

  test('counts in the standings', async () => {
    const { device, winner } = await forfeitFirstFixture();

    const [leader] = device.getProgress().league.tables[0].rows;
    expect(leader).toMatchObject({ entrantId: winner.id, winCount: 1 });
  });

  test('does not count in statistics', async () => {
    const { device } = await forfeitFirstFixture();

    expect(filterCountedMatches(device.getRecords().matches)).toEqual([]);
  });
});

test('deleting a championship leaves its matches unchanged', async () => {
  const { championship, openSyncedDevice } = createAccount();
  const device = await openSyncedDevice();
  const match = device.recordResult(0, [104, 77]);

  device.dispatch(updateChampionship(championship.id, { deleted: true }));

  expect(device.getRecords().matches).toEqual([match]);
});

describe('seeding', () => {
  async function getSeedNames(seeding, addRecords) {
    const { championship, players, openSyncedDevice } = createAccount(addRecords);
    const device = await openSyncedDevice();
    const { name, gameId, ruleSnapshot, mode, entrantIds, format, scoring } = championship;
    const fields = { name, gameId, ruleSnapshot, mode, entrantIds, format, scoring };
    return device
      .dispatch(addChampionship(fields, seeding))
      .entrantIds.map((id) => players.find((player) => player.id === id).name);
  }

  afterEach(() => jest.restoreAllMocks());

  test('as listed keeps the order', async () => {
    expect(await getSeedNames('listed')).toEqual(['Ana', 'Ben', 'Carla', 'Diego']);
  });

  test('shuffled follows the random source', async () => {
    let fraction = 0;
    jest.spyOn(Math, 'random').mockImplementation(() => (fraction += 0.001));

    expect(await getSeedNames('shuffled')).toEqual(['Diego', 'Carla', 'Ben', 'Ana']);
  });

  test('by rating breaks ties in this game with the ratings in all games', async () => {
    const names = await getSeedNames('rating', (builder, [ana, ben, carla, diego], game) => {
      const rounds = [[100, 0]];
      builder.addMatch({ game, competitors: [diego, ana], rounds });
      builder.addMatch({ game: builder.addGame('uno'), competitors: [carla, ben], rounds });
    });

    expect(names).toEqual(['Diego', 'Carla', 'Ben', 'Ana']);
  });
});
