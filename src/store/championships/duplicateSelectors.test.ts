import { createChampionshipAccount, syncDevices } from '../../../tests/support/championshipAccount';
import { selectGameActivity } from '../games/gameSelectors';
import { selectUsage } from '../roster/rosterSelectors';
import { updateCompetitor } from '../roster/rosterThunks';
import { selectStatisticsSource } from '../stats/statsSelectors';
import { selectDuplicateMatches } from './duplicateSelectors';
import { replaceInChampionship } from './entrantThunks';
import { addChampionshipMatch } from './fixtureThunks';

const ROUND_ROBIN = { kind: 'round_robin', isDouble: false };
const SWISS = { kind: 'swiss', roundCount: 3 };

const mergePlayer = (id, mergedIntoId) => updateCompetitor('players', id, { mergedIntoId });

describe.each([ROUND_ROBIN, SWISS])('a $kind fixture that two devices play', (format) => {
  describe.each([
    ['a rename', ({ ids }) => updateCompetitor('players', ids.Ana, { name: 'Anita' })],
    ['a merge', ({ ids }) => mergePlayer(ids.Ana, ids.Noor)],
    ['a replacement', ({ id, ids }) => replaceInChampionship(id, ids.Ana, ids.Noor)],
  ])('one of them after %s', (_title, createAction) => {
    let state, firstMatch;

    beforeAll(async () => {
      const account = createChampionshipAccount(4, format);
      const devices = [await account.openSyncedDevice(), await account.openSyncedDevice()];
      if (format === SWISS) for (const device of devices) await device.drawRound();
      devices[1].dispatch(createAction(account));
      [firstMatch] = devices.map((device) => device.recordResult(device.listReadyFixtures()[0]));
      await syncDevices(...devices);
      state = devices[0].getState();
    });

    test('counts once in the Players list', () => {
      const opponentId = firstMatch.participants[1].playerId;

      expect(selectUsage(state).get(opponentId).playedCount).toBe(1);
    });

    test('counts once on the Games tab', () => {
      expect(selectGameActivity(state).get(firstMatch.gameId).matchCount).toBe(1);
    });

    test('counts once in statistics', () => {
      expect(selectStatisticsSource(state).matches).toEqual([firstMatch]);
    });
  });
});

test('a rename keeps the identity of the duplicates, so that no count reads the history again', async () => {
  const { ids, openSyncedDevice } = createChampionshipAccount(4, ROUND_ROBIN);
  const device = await openSyncedDevice();
  const [fixture] = device.listReadyFixtures();
  device.recordResult(fixture);
  device.recordResult(fixture);
  const duplicateMatches = selectDuplicateMatches(device.getState());

  device.dispatch(updateCompetitor('players', ids.Ana, { name: 'Anita' }));

  expect(duplicateMatches).toHaveLength(1);
  expect(selectDuplicateMatches(device.getState())).toBe(duplicateMatches);
});

test('a match counts once in the Players list for a player whom a merge left with two seats', async () => {
  const { id, ids, openSyncedDevice } = createChampionshipAccount(3, { kind: 'series' });
  const device = await openSyncedDevice();
  const result = { totals: [100, 80, 60] };
  device.dispatch(addChampionshipMatch(id, [ids.Ana, ids.Ben, ids.Carla], { result }));
  expect(selectUsage(device.getState()).get(ids.Ana).playedCount).toBe(1);

  device.dispatch(mergePlayer(ids.Carla, ids.Ana));

  expect(selectUsage(device.getState()).get(ids.Ana).playedCount).toBe(1);
});
