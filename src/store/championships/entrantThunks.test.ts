import { createChampionshipAccount, syncDevices } from '../../../tests/support/championshipAccount';
import { decideQualifiers } from '../../domain/championship/groups';
import { championshipSchema, DEFAULT_SCORING } from '../../domain/records/championship';
import { describeWithdrawal } from '../../formatters/entrantText';
import { selectUsage } from '../roster/rosterSelectors';
import { updateDecisions, updateSettings } from './championshipThunks';
import {
  joinChampionship,
  reinstateInChampionship,
  replaceInChampionship,
  restoreEntrants,
  withdrawFromChampionship,
} from './entrantThunks';
import { ensureFixtureMatch } from './fixtureThunks';

const ROUND_ROBIN = { kind: 'round_robin', isDouble: false };
const KNOCKOUT = { kind: 'knockout', hasThirdPlaceMatch: false };
const GROUPS = { ...KNOCKOUT, kind: 'groups_knockout', groupCount: 2, qualifiersPerGroup: 2 };

async function openChampionship(entrantCount, format) {
  const account = createChampionshipAccount(entrantCount, format);
  const device = await account.openSyncedDevice();
  const withdrawEntrant = (name) =>
    device.dispatch(withdrawFromChampionship(account.id, account.ids[name]));
  const listRows = () =>
    device
      .getProgress()
      .league.tables[0].rows.map(
        (row) => `${account.getName(row.entrantId)} ${row.standingPoints}`,
      );
  return { ...account, device, withdrawEntrant, listRows };
}

describe('a withdrawal', () => {
  describe('from a round robin after one win', () => {
    let rows;

    beforeAll(async () => {
      const { device, withdrawEntrant, listRows } = await openChampionship(4, ROUND_ROBIN);
      device.recordResult(device.getProgress().fixtures[0]);
      withdrawEntrant('Ana');
      rows = listRows();
    });

    test('keeps the played result', () => {
      expect(rows).toEqual(expect.arrayContaining(['Ana 2', 'Diego 0']));
    });

    test('gives the remaining opponents a win', () => {
      expect(rows.slice(0, 2)).toEqual(['Ben 2', 'Carla 2']);
    });

    test('lists the entrant last', () => {
      expect(rows.at(-1)).toBe('Ana 2');
    });
  });

  test('says how many fixtures it forfeits', async () => {
    const { device, ids } = await openChampionship(4, ROUND_ROBIN);
    const view = { championship: device.getChampionship(), progress: device.getProgress() };

    expect(describeWithdrawal(view, ids.Ana)[0]).toMatch(
      /^Their 3 remaining fixtures are forfeited/,
    );
  });

  test('cancels a match that was started and never scored', async () => {
    const { id, device, withdrawEntrant } = await openChampionship(4, ROUND_ROBIN);
    device.dispatch(ensureFixtureMatch(id, device.getProgress().fixtures[0]));

    withdrawEntrant('Ana');

    expect(device.getProgress().fixtures[0]).toMatchObject({ isForfeit: true, matches: [] });
  });

  test('that is reverted reopens the fixtures', async () => {
    const { id, ids, device, withdrawEntrant } = await openChampionship(4, ROUND_ROBIN);
    withdrawEntrant('Ana');

    device.dispatch(reinstateInChampionship(id, ids.Ana));

    expect(device.listReadyFixtures()).toHaveLength(6);
  });

  test('does not hide a result that another device entered offline', async () => {
    const { device, withdrawEntrant, openSyncedDevice, ids } = await openChampionship(
      4,
      ROUND_ROBIN,
    );
    const otherDevice = await openSyncedDevice();
    otherDevice.recordResult(otherDevice.getProgress().fixtures[0]);
    withdrawEntrant('Ana');

    await syncDevices(device, otherDevice);

    expect(device.getProgress().fixtures[0]).toMatchObject({
      isForfeit: false,
      winnerIds: [ids.Ana],
    });
  });

  test('of both sides of a knockout fixture advances the next opponent', async () => {
    const { device, withdrawEntrant, ids } = await openChampionship(4, KNOCKOUT);
    withdrawEntrant('Ana');
    withdrawEntrant('Diego');

    device.playReadyFixtures();

    expect(device.getProgress().podium[0]).toEqual({ entrantId: ids.Ben, rank: 1 });
  });

  test('of a rotating partner gives the seat to a player who sits out', async () => {
    const { device, withdrawEntrant, getName } = await openChampionship(5, {
      kind: 'rotation',
      roundCount: 4,
    });
    await device.drawRound();
    const { fixtures, byeIds } = device.getProgress().rounds[0];

    withdrawEntrant(getName(fixtures[0].entrantIds[0]));

    expect(device.getProgress().rounds[0]).toMatchObject({
      fixtures: [{ status: 'ready', entrantIds: [byeIds[0], fixtures[0].entrantIds[1]] }],
      byeIds: [],
    });
  });

  test('of a rotating partner makes the table sit out if nobody can take the seat', async () => {
    const { device, withdrawEntrant } = await openChampionship(8, {
      kind: 'rotation',
      roundCount: 4,
    });
    await device.drawRound();

    withdrawEntrant('Ana');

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
    const { device, withdrawEntrant } = await confirmGroups();

    withdrawEntrant('Diego');

    expect(device.listReadyFixtures().map(device.describeFixture)).toEqual([
      'Ana v Carla',
      'Ben v Eva',
    ]);
    expect(device.getProgress().qualifierStatus).toBe('confirmed');
  });

  test('a qualifier who withdraws after a knockout match forfeits the next one', async () => {
    const { device, withdrawEntrant, ids } = await confirmGroups();
    device.playReadyFixtures();

    withdrawEntrant('Ana');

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

  test('gets only the unplayed fixtures', async () => {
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
  describe.each(
    [3, 4, 5, 6].flatMap((count) => [
      [count, false],
      [count, true],
    ]),
  )('of a round robin of %i (double: %s)', (entrantCount, isDouble) => {
    let device, playedFixtures;

    beforeAll(async () => {
      const account = await openChampionship(entrantCount, { ...ROUND_ROBIN, isDouble });
      device = account.device;
      device.playReadyFixtures();
      playedFixtures = device.getProgress().fixtures;
      device.dispatch(joinChampionship(account.id, [account.ids.Malik, account.ids.Noor]));
    });

    test('move no fixture', () => {
      expect(device.getProgress().fixtures).toEqual(expect.arrayContaining(playedFixtures));
    });

    test('meet everyone once per leg', () => {
      const legCount = isDouble ? 2 : 1;

      expect(new Set(device.listPairings()).size).toBe(
        (legCount * (entrantCount + 2) * (entrantCount + 1)) / 2,
      );
    });

    test('get fixtures with distinct ids', () => {
      const { fixtures } = device.getProgress();

      expect(new Set(fixtures.map(({ id }) => id)).size).toBe(fixtures.length);
    });
  });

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
    for (const [currentDevice, entrantId] of [
      [device, ids.Malik],
      [otherDevice, ids.Noor],
    ]) {
      currentDevice.dispatch(joinChampionship(id, [entrantId]));
      currentDevice.recordResult(
        currentDevice
          .getProgress()
          .fixtures.find(({ entrantIds }) => entrantIds.includes(entrantId)),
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
