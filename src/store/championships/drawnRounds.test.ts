import { createChampionshipAccount, syncDevices } from '../../../tests/support/championshipAccount';
import { listSeatedIds } from '../../domain/championship/fixtures';
import { finishMatch } from '../../domain/match/edits';
import { filterCountedMatches, NO_FILTER } from '../../domain/statistics/countedMatches';
import { updateMatch } from '../matches/matchThunks';
import { selectStatisticsSource } from '../stats/statsSelectors';
import { drawRound } from './championshipThunks';
import { joinChampionship, replaceInChampionship, withdrawFromChampionship } from './entrantThunks';

const SWISS = { kind: 'swiss', roundCount: 3 };
const ROTATION = { kind: 'rotation', roundCount: 3 };

async function openTwoDevices(entrantCount, format) {
  const account = createChampionshipAccount(entrantCount, format);
  return {
    ...account,
    devices: [await account.openSyncedDevice(), await account.openSyncedDevice()],
  };
}

test('a corrected result does not redraw an announced round', async () => {
  const device = await createChampionshipAccount(8, SWISS).openSyncedDevice();
  await device.drawRound();
  const [match] = device.playReadyFixtures();
  await device.drawRound();
  const pairings = device.listPairings();

  device.dispatch(
    updateMatch(match.id, (current, { now }) => finishMatch(current, { winnerSeats: [1] }, now)),
  );

  expect(device.listPairings()).toEqual(pairings);
});

test('a double tap draws one round', async () => {
  const { id, openSyncedDevice } = createChampionshipAccount(8, SWISS);
  const device = await openSyncedDevice();

  await Promise.all([device.dispatch(drawRound(id, 1)), device.dispatch(drawRound(id, 1))]);

  expect(Object.keys(device.getChampionship().pairings)).toEqual(['1']);
});

describe.each([SWISS, ROTATION])('two offline devices that draw the same $kind round', (format) => {
  test('among the same entrants get the same pairing', async () => {
    const { devices } = await openTwoDevices(9, format);

    for (const device of devices) await device.drawRound();

    expect(devices[0].listPairings()).toEqual(devices[1].listPairings());
  });

  describe.each(
    [8, 9, 10, 11, 12].flatMap((count) => [
      [count, 0],
      [count, 1],
    ]),
  )('differently among %i, device %i first,', (entrantCount, firstIndex) => {
    let earlierDevice, laterDevice, matches;

    beforeAll(async () => {
      const { id, ids, devices } = await openTwoDevices(entrantCount, format);
      devices[0].dispatch(joinChampionship(id, [ids.Malik, ids.Noor]));
      [earlierDevice, laterDevice] = firstIndex === 0 ? devices : [...devices].reverse();
      await earlierDevice.drawRound();
      await laterDevice.drawRound();
      const playedFixtures = earlierDevice.listReadyFixtures().slice(-2);
      matches = playedFixtures.map((fixture) => earlierDevice.recordResult(fixture));
      await syncDevices(...devices);
    });

    test('end with the same pairing', () => {
      expect(laterDevice.listPairings()).toEqual(earlierDevice.listPairings());
    });

    test('count the played matches without a conflict', () => {
      const { fixtures, conflicts } = laterDevice.getProgress();

      expect(new Set(fixtures.flatMap((fixture) => fixture.matches))).toEqual(new Set(matches));
      expect(conflicts).toEqual([]);
    });

    test('seat each entrant once', () => {
      const { rounds, fixtures } = laterDevice.getProgress();
      const seatedIds = [...fixtures.flatMap(listSeatedIds), ...rounds[0].byeIds];

      expect(new Set(seatedIds).size).toBe(seatedIds.length);
      expect(seatedIds).toEqual(expect.arrayContaining(laterDevice.getChampionship().entrantIds));
    });
  });
});

describe('an entrant with a match in each of two draws of a round', () => {
  async function playBothDraws() {
    const { id, ids, devices } = await openTwoDevices(4, SWISS);
    devices[1].dispatch(joinChampionship(id, [ids.Malik, ids.Noor]));
    const matches = [];
    for (const device of devices) {
      await device.drawRound();
      matches.push(device.recordResult(device.getProgress().fixtures[0]));
    }
    await syncDevices(...devices);
    return { id, device: devices[0], matches };
  }

  test('has only one of them in the table', async () => {
    const { device } = await playBothDraws();

    expect(device.getProgress().finishedCount).toBe(1);
  });

  test('has the second reported as a conflict', async () => {
    const { device, matches } = await playBothDraws();

    expect(device.getProgress().conflicts).toMatchObject([
      { kind: 'other_draw', match: matches[1] },
    ]);
  });

  test("has only the first in the championship's statistics", async () => {
    const { id, device, matches } = await playBothDraws();

    const countedMatches = selectStatisticsSource(device.getState()).matches;

    expect(filterCountedMatches(countedMatches, { ...NO_FILTER, championshipId: id })).toEqual([
      matches[0],
    ]);
  });

  test('has both in the overall statistics', async () => {
    const { device } = await playBothDraws();

    expect(selectStatisticsSource(device.getState()).matches).toHaveLength(2);
  });
});

describe('a round that was drawn before conflicting entrant changes merged', () => {
  const listSeatedNames = (device, getName) => {
    const [{ fixtures, byeIds }] = device.getProgress().rounds;
    return [...fixtures.flatMap(listSeatedIds), ...byeIds].map(getName).sort();
  };

  test.each([
    ['one replacement for two slots', ['Ana', 'Noor'], ['Ben', 'Carla', 'Diego', 'Noor']],
    ['two replacements for one slot', ['Ben', 'Kai'], ['Ana', 'Carla', 'Diego', 'Kai']],
  ])('seats each entrant once after %s', async (_title, [name, replacementName], expectedNames) => {
    const { id, ids, getName, devices } = await openTwoDevices(4, SWISS);
    devices[0].dispatch(replaceInChampionship(id, ids.Ben, ids.Noor));
    await devices[0].drawRound();
    devices[1].dispatch(replaceInChampionship(id, ids[name], ids[replacementName]));

    await syncDevices(...devices);

    expect(listSeatedNames(devices[0], getName)).toEqual(expectedNames);
  });

  test('seats a late entrant once who also became a replacement', async () => {
    const { id, ids, getName, devices } = await openTwoDevices(4, SWISS);
    devices[0].dispatch(joinChampionship(id, [ids.Noor, ids.Kai]));
    await devices[0].drawRound();
    devices[1].dispatch(replaceInChampionship(id, ids.Ana, ids.Noor));
    devices[1].dispatch(withdrawFromChampionship(id, ids.Noor));

    await syncDevices(...devices);

    expect(listSeatedNames(devices[0], getName)).toEqual(['Ben', 'Carla', 'Diego', 'Kai', 'Noor']);
  });
});

describe('the standings of rotating partners', () => {
  async function playRounds(totalsByRound, { gameKey, entrantCount = 4 } = {}) {
    const account = createChampionshipAccount(entrantCount, ROTATION, gameKey);
    const device = await account.openSyncedDevice();
    for (const totals of totalsByRound) {
      await device.drawRound();
      device.playReadyFixtures(() => totals);
    }
    return { ...account, device };
  }

  const listValues = (device, field) => device.getProgress().rotationRows.map((row) => row[field]);

  test.each([
    ['dominoes', [100, 100, 40, 40]],
    ['hearts', [40, 40, 100, 100]],
  ])('in %s order the averages as %j', async (gameKey, expectedAverages) => {
    const { device } = await playRounds([[100, 40]], { gameKey });

    expect(listValues(device, 'averagePoints')).toEqual(expectedAverages);
  });

  test('order equal averages by win rate', async () => {
    const { device } = await playRounds([[100, 100]]);
    const [match] = device.getProgress().fixtures[0].matches;

    device.dispatch(
      updateMatch(match.id, (current, { now }) => finishMatch(current, { winnerSeats: [1] }, now)),
    );

    expect([listValues(device, 'rank'), listValues(device, 'winCount')]).toEqual([
      [1, 1, 3, 3],
      [1, 1, 0, 0],
    ]);
  });

  test('list last a player who played under half the rounds, whatever the average', async () => {
    const { id, ids, device } = await playRounds([
      [10, 5],
      [10, 5],
    ]);
    device.dispatch(joinChampionship(id, [ids.Noor]));
    await device.drawRound();

    device.playReadyFixtures(() => [900, 800]);

    expect(device.getProgress().rotationRows.at(-1)).toMatchObject({
      entrantId: ids.Noor,
      playedCount: 1,
    });
  });
});
