import { createChampionshipAccount, syncDevices } from '../../../tests/support/championshipAccount';
import { decideQualifiers } from '../../domain/championship/groups';
import { championshipSchema, DEFAULT_SCORING } from '../../domain/records/championship';
import { describeWithdrawal } from '../../formatters/entrantText';
import { selectUsage } from '../roster/rosterSelectors';
import { selectRematchSeries } from './championshipSelectors';
import {
  addChampionshipMatch,
  ensureFixtureMatch,
  updateDecisions,
  updateSettings,
} from './championshipThunks';
import {
  joinChampionship,
  reinstateInChampionship,
  replaceInChampionship,
  restoreEntrants,
  withdrawFromChampionship,
} from './entrantThunks';

const ROUND_ROBIN = { kind: 'round_robin', isDouble: false };
const KNOCKOUT = { kind: 'knockout', hasThirdPlaceMatch: false };
const GROUPS = { ...KNOCKOUT, kind: 'groups_knockout', groupCount: 2, qualifiersPerGroup: 2 };

async function openChampionship(entrantCount, format) {
  const account = createChampionshipAccount(entrantCount, format);
  const device = await account.openSyncedDevice();
  const withdraw = (name) =>
    device.dispatch(withdrawFromChampionship(account.id, account.ids[name]));
  const listRows = () =>
    device
      .getProgress()
      .league.tables[0].rows.map(
        (row) => `${account.getName(row.entrantId)} ${row.standingPoints}`,
      );
  return { ...account, device, withdraw, listRows };
}

describe('a withdrawal', () => {
  test('from a round robin keeps played results, forfeits the rest, and is listed last', async () => {
    const { device, withdraw, listRows } = await openChampionship(4, ROUND_ROBIN);
    device.recordResult(device.getProgress().fixtures[0]);

    withdraw('Ana');

    expect(listRows()).toEqual(['Ben 2', 'Carla 2', 'Diego 0', 'Ana 2']);
  });

  test('says how many fixtures it forfeits', async () => {
    const { device, ids } = await openChampionship(4, ROUND_ROBIN);
    const view = { championship: device.getChampionship(), progress: device.getProgress() };

    expect(describeWithdrawal(view, ids.Ana)[0]).toMatch(
      /^Their 3 remaining fixtures are forfeited/,
    );
  });

  test('cancels a match that was started and never scored', async () => {
    const { id, device, withdraw } = await openChampionship(4, ROUND_ROBIN);
    device.dispatch(ensureFixtureMatch(id, device.getProgress().fixtures[0]));

    withdraw('Ana');

    expect(device.getProgress().fixtures[0]).toMatchObject({ isForfeit: true, matches: [] });
  });

  test('can be taken back, which opens the fixtures again', async () => {
    const { id, ids, device, withdraw } = await openChampionship(4, ROUND_ROBIN);
    withdraw('Ana');

    device.dispatch(reinstateInChampionship(id, ids.Ana));

    expect(device.listReadyFixtures()).toHaveLength(6);
  });

  test('does not hide a result that another device entered offline', async () => {
    const { device, withdraw, openSyncedDevice, ids } = await openChampionship(4, ROUND_ROBIN);
    const otherDevice = await openSyncedDevice();
    otherDevice.recordResult(otherDevice.getProgress().fixtures[0]);
    withdraw('Ana');

    await syncDevices(device, otherDevice);

    expect(device.getProgress().fixtures[0]).toMatchObject({
      isForfeit: false,
      winnerIds: [ids.Ana],
    });
  });

  test('of both sides of a knockout fixture lets the next opponent through', async () => {
    const { device, withdraw, ids } = await openChampionship(4, KNOCKOUT);
    withdraw('Ana');
    withdraw('Diego');

    device.playReadyFixtures();

    expect(device.getProgress().podium[0]).toEqual({ entrantId: ids.Ben, rank: 1 });
  });

  test('of a rotating partner gives the seat to a player who sits out', async () => {
    const { device, withdraw, getName } = await openChampionship(5, {
      kind: 'rotation',
      roundCount: 4,
    });
    await device.drawRound();
    const { fixtures, byeIds } = device.getProgress().rounds[0];

    withdraw(getName(fixtures[0].entrantIds[0]));

    expect(device.getProgress().rounds[0]).toMatchObject({
      fixtures: [{ status: 'ready', entrantIds: [byeIds[0], fixtures[0].entrantIds[1]] }],
      byeIds: [],
    });
  });

  test('of a rotating partner makes the table sit out if nobody can take the seat', async () => {
    const { device, withdraw } = await openChampionship(8, { kind: 'rotation', roundCount: 4 });
    await device.drawRound();

    withdraw('Ana');

    const { fixtures, byeIds } = device.getProgress().rounds[0];
    expect([fixtures.length, byeIds.length]).toEqual([1, 3]);
  });
});

describe('after the groups', () => {
  /** Group A ends Ana, Diego, Eva on score difference. Group B ends Ben, Carla, Femi. */
  async function confirmGroups() {
    const championship = await openChampionship(6, GROUPS);
    const { id, device } = championship;
    const totalsByPairing = {
      'Diego v Eva': [100, 90],
      'Eva v Ana': [200, 199],
      'Ana v Diego': [100, 88],
      'Femi v Ben': [0, 100],
    };
    device.playReadyFixtures((fixture) => totalsByPairing[device.describeFixture(fixture)]);
    device.dispatch(
      updateDecisions(id, decideQualifiers(device.getProgress().league.tables, 2, [])),
    );
    return championship;
  }

  test('the next in the group takes the slot of a withdrawn qualifier', async () => {
    const { device, withdraw } = await confirmGroups();

    withdraw('Diego');

    expect(device.listReadyFixtures().map(device.describeFixture)).toEqual([
      'Ana v Carla',
      'Ben v Eva',
    ]);
    expect(device.getProgress().qualifierStatus).toBe('confirmed');
  });

  test('a qualifier who withdraws after a knockout match forfeits the next one', async () => {
    const { device, withdraw, ids } = await confirmGroups();
    device.playReadyFixtures();

    withdraw('Ana');

    expect(device.getProgress()).toMatchObject({
      conflicts: [],
      podium: { 0: { entrantId: ids.Ben } },
    });
  });

  test('reordered tie-breaks are named as the cause of a change', async () => {
    const { id, device } = await confirmGroups();

    device.dispatch(
      updateSettings(id, { scoring: { ...DEFAULT_SCORING, tieBreaks: ['points_scored'] } }),
    );

    expect(device.getProgress().qualifierChangeCause).toBe('scoring');
  });
});

describe('a replacement', () => {
  async function replaceAfterFirstFixture() {
    const championship = await openChampionship(4, ROUND_ROBIN);
    const { id, ids, device } = championship;
    device.recordResult(device.getProgress().fixtures[0]);
    const previous = device.getChampionship();
    device.dispatch(replaceInChampionship(id, ids.Ana, ids.Noor));
    return { ...championship, previous };
  }

  test('gets the unplayed fixtures, and no played one', async () => {
    const { device } = await replaceAfterFirstFixture();

    expect(device.listPairings().filter((pairing) => /Ana|Noor/.test(pairing))).toEqual([
      'Ana v Diego',
      'Carla v Noor',
      'Noor v Ben',
    ]);
  });

  test('takes over the points', async () => {
    const { listRows } = await replaceAfterFirstFixture();

    expect(listRows()[0]).toBe('Noor 2');
  });

  test('can be undone', async () => {
    const { device, previous, ids, listRows } = await replaceAfterFirstFixture();

    device.dispatch(restoreEntrants(previous, [ids.Ana]));

    expect(listRows()[0]).toBe('Ana 2');
    expect(championshipSchema.parse(device.getChampionship()).entrantChanges).toEqual({});
  });

  test('that two devices give two slots holds only one', async () => {
    const { id, ids, device, openSyncedDevice, getName } = await openChampionship(4, ROUND_ROBIN);
    const otherDevice = await openSyncedDevice();
    device.dispatch(replaceInChampionship(id, ids.Ana, ids.Noor));
    otherDevice.dispatch(replaceInChampionship(id, ids.Ben, ids.Noor));

    await syncDevices(device, otherDevice);

    expect(device.getProgress().entrants.allIds.map(getName)).toEqual([
      'Noor',
      'Ben',
      'Carla',
      'Diego',
    ]);
  });
});

describe('late entrants', () => {
  test.each(
    [3, 4, 5, 6].flatMap((count) => [
      [count, false],
      [count, true],
    ]),
  )(
    'of a round robin of %i (double: %s) meet everyone, and move no fixture',
    async (entrantCount, isDouble) => {
      const { id, ids, device } = await openChampionship(entrantCount, {
        ...ROUND_ROBIN,
        isDouble,
      });
      device.playReadyFixtures();
      const { fixtures: playedFixtures } = device.getProgress();

      device.dispatch(joinChampionship(id, [ids.Malik, ids.Noor]));

      const { fixtures } = device.getProgress();
      const legCount = isDouble ? 2 : 1;
      expect(fixtures).toEqual(expect.arrayContaining(playedFixtures));
      expect(new Set(device.listPairings()).size).toBe(
        (legCount * (entrantCount + 2) * (entrantCount + 1)) / 2,
      );
      expect(new Set(fixtures.map((fixture) => fixture.id)).size).toBe(fixtures.length);
    },
  );

  test.each([
    [4, [3, 3, 3, 3, 4, 4, 4, 4, 4]],
    [5, [3, 3, 3, 3, 3, 4, 4, 4, 4, 4, 4]],
  ])(
    'of a round robin of %i each keep one table after the others',
    async (entrantCount, expected) => {
      const { id, ids, device } = await openChampionship(entrantCount, ROUND_ROBIN);

      const lateIds = device.dispatch(joinChampionship(id, [ids.Malik, ids.Noor]));

      const lateFixtures = device
        .listReadyFixtures()
        .filter(({ entrantIds }) => entrantIds.some((entrantId) => lateIds.includes(entrantId)));
      expect(lateFixtures.map(({ tableNumber }) => tableNumber)).toEqual(expected);
    },
  );

  test('that two devices add offline keep the matches played on each', async () => {
    const { id, ids, device, openSyncedDevice } = await openChampionship(3, ROUND_ROBIN);
    const otherDevice = await openSyncedDevice();
    for (const [each, entrantId] of [
      [device, ids.Malik],
      [otherDevice, ids.Noor],
    ]) {
      each.dispatch(joinChampionship(id, [entrantId]));
      each.recordResult(
        each.getProgress().fixtures.find(({ entrantIds }) => entrantIds.includes(entrantId)),
      );
    }

    await syncDevices(device, otherDevice);

    expect(device.getProgress()).toMatchObject({
      finishedCount: 2,
      conflicts: [],
      fixtures: { length: 10 },
    });
  });

  test('count as in use', async () => {
    const { id, ids, device } = await openChampionship(3, { kind: 'series' });

    device.dispatch(joinChampionship(id, [ids.Noor]));

    expect(selectUsage(device.getState()).get(ids.Noor).referencedBy).toBe('championship');
  });

  test('cannot join a knockout', async () => {
    const { id, ids, device } = await openChampionship(4, KNOCKOUT);

    expect(device.dispatch(joinChampionship(id, [ids.Noor]))).toEqual([]);
  });
});

test.each([
  [['Ana', 'Ben', 'Diego'], true],
  [['Ana', 'Ben', 'Noor'], false],
  [['Ana', 'Ben'], false],
])('a rematch among %j joins the series: %s', async (names, expectedToJoin) => {
  const { id, ids, device } = await openChampionship(4, { kind: 'series' });
  const match = device.dispatch(addChampionshipMatch(id, [ids.Ana, ids.Ben, ids.Carla]));
  const setup = { gameId: match.gameId, competitors: names.map((name) => ({ id: ids[name] })) };

  expect(selectRematchSeries(device.getState(), match, setup)?.id === id).toBe(expectedToJoin);
});
