import { createChampionshipAccount } from '../../../tests/support/championshipAccount';
import { getTemplate } from '../../domain/games/templates';
import { ensureGameRecord } from '../records/recordThunks';
import { updateRecord } from '../roster/rosterThunks';
import { selectRematchSeries } from './championshipSelectors';
import { addChampionshipMatch } from './fixtureThunks';

async function startSeriesMatch() {
  const { id, ids, openSyncedDevice } = createChampionshipAccount(4, { kind: 'series' });
  const device = await openSyncedDevice();
  const match = device.dispatch(addChampionshipMatch(id, [ids.Ana, ids.Ben, ids.Carla]));
  function joinsSeries(names, gameId = match.gameId) {
    const setup = { gameId, competitors: names.map((name) => ({ id: ids[name] })) };
    return selectRematchSeries(device.getState(), match, setup)?.id === id;
  }
  return { device, match, joinsSeries };
}

test.each([
  [['Ana', 'Ben', 'Diego'], true],
  [['Ana', 'Ben', 'Noor'], false],
  [['Ana', 'Ben'], false],
])('a rematch among %j joins the series: %s', async (names, expected) => {
  const { joinsSeries } = await startSeriesMatch();

  expect(joinsSeries(names)).toBe(expected);
});

test('a rematch joins the series after its game was merged into another', async () => {
  const { device, match, joinsSeries } = await startSeriesMatch();
  const canonicalId = getTemplate('uno').id;
  device.dispatch(ensureGameRecord(canonicalId));

  device.dispatch(updateRecord('games', match.gameId, { mergedIntoId: canonicalId }));

  expect(joinsSeries(['Ana', 'Ben', 'Carla'], canonicalId)).toBe(true);
});
