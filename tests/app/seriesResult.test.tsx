import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { getFrontLayer, pressButton, renderOfflineApp } from '../support/app';
import { pickMenuItem } from '../support/matchActions';

test('an unscored series match cannot be finished without its order', async () => {
  const builder = new RecordBuilder();
  const competitors = builder.addPlayers('Ana', 'Ben', 'Carla');
  const game = builder.addGame('uno');
  const { id } = builder.addChampionship({
    game,
    entrants: competitors,
    format: { kind: 'series' },
  });
  builder.addMatch({ game, competitors, championshipId: id, status: 'active' });
  await renderOfflineApp(builder.records);
  await pressButton(/^Uno,/);
  await pickMenuItem('Finish match');

  expect(getFrontLayer().getByText(/choose Order and tap everyone/)).toBeOnTheScreen();
  expect(getFrontLayer().getByRole('button', { name: 'Finish match' })).toBeDisabled();
});
