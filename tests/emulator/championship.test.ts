import { saveRound } from '../../dev/sample/roundThunks';
import { getKnownEntrantIds } from '../../src/domain/championship/fixtures';
import { decideQualifiers } from '../../src/domain/championship/groups';
import { getChampionIds } from '../../src/domain/championship/progress';
import { getTemplate } from '../../src/domain/games/templates';
import { finishMatch } from '../../src/domain/match/edits';
import { DEFAULT_SCORING } from '../../src/domain/records/championship';
import {
  selectChampionships,
  selectProgress,
} from '../../src/store/championships/championshipSelectors';
import {
  addChampionship,
  drawRound,
  updateDecisions,
} from '../../src/store/championships/championshipThunks';
import { withdrawFromChampionship } from '../../src/store/championships/entrantThunks';
import {
  ensureFixtureMatch,
  chooseFixtureMatch,
} from '../../src/store/championships/fixtureThunks';
import { updateMatch } from '../../src/store/matches/matchThunks';
import { addPlayer, addTeam } from '../../src/store/roster/rosterThunks';
import { connectivityChanged } from '../../src/store/sync/syncSlice';
import { signInToEmulators } from '../support/emulatorAccount';
import { registerAuthUser } from '../support/authUsers';
import { createOnlineServices, openDevice, syncInTurn } from '../support/syncDevice';

const KNOCKOUT = { kind: 'knockout', hasThirdPlaceMatch: true };
const GROUPS = { ...KNOCKOUT, kind: 'groups_knockout', groupCount: 2, qualifiersPerGroup: 2 };

const getChampionship = (device) => selectChampionships(device.getState())[0];
const getProgress = (device) => selectProgress(device.getState(), getChampionship(device));

/** Creates a dominoes championship of eight teams in an empty account, and syncs it to a second device. */
async function createScenario(format) {
  const credentials = await registerAuthUser();
  let time = Date.now();
  const getNow = () => ++time;
  async function openEmulatorDevice() {
    const { remoteDatabase } = await signInToEmulators(credentials);
    return openDevice(createOnlineServices(remoteDatabase, { getNow }), credentials.ownerId);
  }
  const [first, second] = await Promise.all([openEmulatorDevice(), openEmulatorDevice()]);

  const entrantIds = [...'ABCDEFGH'].map((letter) => {
    const memberIds = [1, 2].map(
      (number) => first.dispatch(addPlayer({ name: `${letter}${number}`, color: '#1D4ED8' })).id,
    );
    return first.dispatch(addTeam({ name: `Team ${letter}`, memberIds })).id;
  });
  const game = getTemplate('dominoes');
  const fields = { name: 'Family Cup', gameId: game.id, ruleSnapshot: game, mode: 'teams' };
  first.dispatch(
    addChampionship({ ...fields, entrantIds, format, scoring: DEFAULT_SCORING }, 'shuffled'),
  );
  await syncInTurn(first, second);
  return { first, second, seedIds: getChampionship(first).entrantIds };
}

/** Scores the fixture in two rounds. By default, the better seed wins. */
function playFixture(device, fixture, winnerId) {
  const { id: championshipId, entrantIds: seedIds } = getChampionship(device);
  const entrantIds = getKnownEntrantIds(fixture);
  winnerId ??= seedIds.find((id) => entrantIds.includes(id));
  const { id: matchId } = device.dispatch(ensureFixtureMatch(championshipId, fixture));
  const points = entrantIds.map((id) => (id === winnerId ? 55 : 20));
  device.dispatch(saveRound(matchId, points));
  device.dispatch(saveRound(matchId, points));
  return device.dispatch(updateMatch(matchId, (match, { now }) => finishMatch(match, {}, now)));
}

function playReadyFixtures(device, isIncluded = () => true) {
  const fixtures = getProgress(device).fixtures.filter(({ status }) => status === 'ready');
  for (const fixture of fixtures.filter(isIncluded)) playFixture(device, fixture);
}

async function runOffline(device, action) {
  device.dispatch(connectivityChanged({ isOnline: false }));
  await action();
  expect(await device.syncNow()).toBe('offline');
  device.dispatch(connectivityChanged({ isOnline: true }));
}

test('two devices run a championship from the draw to the champion, one of them offline', async () => {
  const { first, second, seedIds } = await createScenario(GROUPS);

  await runOffline(second, async () => {
    playReadyFixtures(second, ({ groupIndex }) => groupIndex === 1);
    playReadyFixtures(first, ({ groupIndex }) => groupIndex === 0);
    await syncInTurn(first);
  });
  await syncInTurn(second, first);
  const decisions = decideQualifiers(getProgress(first).league.tables, 2, []);
  first.dispatch(updateDecisions(getChampionship(first).id, decisions));
  playReadyFixtures(first);
  await syncInTurn(first, second);
  await runOffline(second, async () => {
    playReadyFixtures(second, ({ stage }) => stage.kind === 'bracket');
    playReadyFixtures(first, ({ stage }) => stage.kind === 'third_place');
    await syncInTurn(first);
  });
  await syncInTurn(second, first);

  for (const device of [first, second]) {
    const progress = getProgress(device);
    expect(progress).toMatchObject({ finishedCount: 16, conflicts: [] });
    expect(progress.podium.map(({ entrantId }) => entrantId)).toEqual(seedIds.slice(0, 3));
  }
});

test('a pairing and a withdrawal from different devices merge', async () => {
  const { first, second, seedIds } = await createScenario({ kind: 'swiss', roundCount: 3 });
  const { id } = getChampionship(first);

  await first.dispatch(drawRound(id, 1));
  second.dispatch(withdrawFromChampionship(id, seedIds[0]));
  await syncInTurn(first, second);

  for (const device of [first, second])
    expect(getProgress(device).fixtures.map(({ isForfeit }) => isForfeit)).toEqual([
      true,
      false,
      false,
      false,
    ]);
});

describe('a quarter-final that an offline device finished first, with the other winner', () => {
  /** The online device has played the championship to its end, and seed 1 is its champion. */
  async function createConflict() {
    const { first, second, seedIds } = await createScenario(KNOCKOUT);
    await runOffline(second, async () => {
      playFixture(second, getProgress(second).fixtures[0], seedIds[7]);
      for (let roundIndex = 0; roundIndex < 3; roundIndex++) playReadyFixtures(first);
      await syncInTurn(first);
    });
    await syncInTurn(second, first);
    return { devices: [first, second], seedIds };
  }

  test('gives both devices the same conflicts', async () => {
    const { devices, seedIds } = await createConflict();

    for (const device of devices) {
      expect(getProgress(device).conflicts).toMatchObject([
        { kind: 'duplicate', fixture: { winnerIds: [seedIds[7]] } },
        { kind: 'wrong_entrants', fixture: { stage: { slotCount: 4 } } },
        { kind: 'wrong_entrants', fixture: { stage: { slotCount: 2 } } },
        { kind: 'on_hold', fixture: { stage: { kind: 'third_place' } } },
      ]);
    }
  });

  test('stops counting once the other result is kept, which restores the champion', async () => {
    const { devices, seedIds } = await createConflict();
    const [fixture] = getProgress(devices[0]).fixtures;

    devices[0].dispatch(chooseFixtureMatch(fixture, fixture.matches[1]));
    await syncInTurn(...devices);

    for (const device of devices) expect(getChampionIds(getProgress(device))).toEqual([seedIds[0]]);
  });
});
