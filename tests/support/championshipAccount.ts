import { MemoryDatabase } from '../../dev/memory/memoryDatabase';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { getKnownEntrantIds } from '../../src/domain/championship/fixtures';
import { describePairing } from '../../src/formatters/championshipText';
import {
  selectChampionships,
  selectProgress,
} from '../../src/store/championships/championshipSelectors';
import { drawRound } from '../../src/store/championships/championshipThunks';
import { addChampionshipMatch } from '../../src/store/championships/fixtureThunks';
import { selectRoster } from '../../src/store/records/recordSelectors';
import { createOnlineServices, listWrites, openDevice, OWNER_ID } from './syncDevice';

export const NAMES = 'Ana Ben Carla Diego Eva Femi Gus Hana Ines José Kai Lena Malik Noor'.split(
  ' ',
);

/** Adds the queries and actions of the account's newest championship to a device of `openDevice`. */
export function addChampionshipActions(device) {
  const getChampionship = () => selectChampionships(device.getState())[0];
  const getProgress = () => selectProgress(device.getState(), getChampionship());
  const describeFixture = (fixture) => describePairing(selectRoster(device.getState()), fixture);
  const recordResult = (fixture, totals = [100, 50]) =>
    device.dispatch(
      addChampionshipMatch(getChampionship().id, getKnownEntrantIds(fixture), {
        fixture,
        result: { totals },
      }),
    );
  const listReadyFixtures = () => getProgress().fixtures.filter(({ status }) => status === 'ready');
  return {
    ...device,
    getChampionship,
    getProgress,
    describeFixture,
    recordResult,
    listReadyFixtures,
    listPairings: () => getProgress().fixtures.map(describeFixture),
    drawRound: () =>
      device.dispatch(drawRound(getChampionship().id, getProgress().draw.dueRoundNumber)),
    /** By default, the first side of each fixture wins. */
    playReadyFixtures: (getTotals = () => undefined) =>
      listReadyFixtures().map((fixture, index) => recordResult(fixture, getTotals(fixture, index))),
  };
}

/** A server with a championship of the first `entrantCount` names. `ids` has every name's player id. */
export function createChampionshipAccount(entrantCount, format, gameKey = 'dominoes') {
  const builder = new RecordBuilder({ ownerId: OWNER_ID, now: Date.now() - 60_000 });
  const players = builder.addPlayers(...NAMES);
  const game = builder.addGame(gameKey);
  const { id } = builder.addChampionship({
    game,
    entrants: players.slice(0, entrantCount),
    format,
  });
  const database = new MemoryDatabase();
  database.writeRecords(OWNER_ID, listWrites(builder.records));
  let time = Date.now();
  return {
    id,
    ids: Object.fromEntries(players.map((player) => [player.name, player.id])),
    getName: (playerId) => players.find((player) => player.id === playerId).name,
    async openSyncedDevice() {
      const services = createOnlineServices(database.connect(OWNER_ID), { getNow: () => ++time });
      const device = await openDevice(services);
      await device.syncNow();
      return addChampionshipActions(device);
    },
  };
}

export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) expect(await device.syncNow()).toBe('synced');
}
