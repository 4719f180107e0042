import { getProgress, playFixtures } from '../../../dev/sample/championships';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRoster } from '../../domain/roster/roster';
import { createChampionshipPicture } from './championshipPicture';

function listRows(format, fixtureCount) {
  const builder = new RecordBuilder();
  const entrants = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
  const game = builder.addGame('dominoes');
  const championship = builder.addChampionship({ game, entrants, format });
  playFixtures(builder, championship, fixtureCount);
  const view = {
    championship,
    progress: getProgress(builder, championship),
    roster: createRoster(entrants, []),
    game,
    gameName: game.name,
  };
  return createChampionshipPicture(view).rows.map(({ rank, name, value }) =>
    `${rank} ${name} ${value}`.trim(),
  );
}

test('a round robin shows its table with points', () => {
  expect(listRows({ kind: 'round_robin', isDouble: false })).toEqual([
    '1 Ana 6',
    '2 Ben 4',
    '3 Carla 2',
    '4 Diego 0',
  ]);
});

test('a finished knockout shows its podium', () => {
  expect(listRows({ kind: 'knockout', hasThirdPlaceMatch: true })).toEqual([
    '1 Ana',
    '2 Ben',
    '3 Carla',
  ]);
});

test('has no rows before the first result', () => {
  expect(listRows({ kind: 'round_robin', isDouble: false }, 0)).toEqual([]);
});
