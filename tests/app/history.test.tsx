import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { pickOption, pressButton, renderOfflineApp } from '../support/app';
import { NOW } from '../support/sampleRecords';

const MATCH_INTERVAL_MS = 8 * 3_600_000;

const countRows = () => screen.queryAllByRole('button', { name: /^(Dominoes|Uno), / }).length;

async function openHistory() {
  const builder = new RecordBuilder({ now: NOW });
  const [dominoes, uno] = [builder.addGame('dominoes'), builder.addGame('uno')];
  const [ana, ben, carla] = builder.addPlayers('Ana', 'Ben', 'Carla');
  const { id } = builder.addChampionship({ game: uno, entrants: [ana, ben, carla] });
  const startedAt = new Date(2026, 3, 5).getTime();
  builder.addMatch({ game: dominoes, competitors: [ana, ben], rounds: [[100, 0]] });
  builder.addMatch({ game: dominoes, competitors: [ben, carla], status: 'abandoned' });
  builder.addMatch({ game: uno, competitors: [ana, carla], championshipId: id, startedAt });
  await renderOfflineApp(builder.records, { getNow: () => NOW });
  await pressButton('See all');
  await screen.findByText('3 matches');
}

test('groups matches by month', async () => {
  await openHistory();

  const headings = screen.getAllByRole('heading', { name: /2026$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['June 2026', 'April 2026']);
});

test('labels an abandoned match', async () => {
  await openHistory();

  expect(screen.getByText('Abandoned')).toBeOnTheScreen();
});

test('filters by championship', async () => {
  await openHistory();

  await pickOption(/^Championship: /, 'Family Cup');

  expect(countRows()).toBe(1);
});

test('filters combine', async () => {
  await openHistory();

  await pickOption(/^Player: /, 'Ana');
  expect(countRows()).toBe(2);
  await pickOption(/^Period: /, 'This month');
  expect(countRows()).toBe(1);
  await pickOption(/^Game: /, 'Uno');
  expect(screen.getByText('No matches for these filters')).toBeOnTheScreen();
});

test('one tap clears all filters', async () => {
  await openHistory();
  await pickOption(/^Player: /, 'Ana');
  await pickOption(/^Period: /, 'This month');
  await pickOption(/^Game: /, 'Uno');

  await pressButton('Clear filters');

  expect(countRows()).toBe(3);
});

test('renders only the rows near the viewport, of 10,000 matches', async () => {
  const builder = new RecordBuilder();
  const game = builder.addGame('uno');
  const players = Array.from({ length: 200 }, (_, index) => builder.addPlayer(`Player ${index}`));
  // Rounds do not affect the row count, and would multiply the setup time.
  for (let index = 0; index < 10_000; index++) {
    const startedAt = builder.context.now - index * MATCH_INTERVAL_MS;
    builder.addMatch({ game, competitors: builder.random.pickItems(players, 2), startedAt });
  }
  await renderOfflineApp(builder.records);

  await pressButton('See all');
  await screen.findAllByText('10,000 matches');

  // The test viewport holds 14 rows, and the list draws a few ahead.
  expect(screen.getAllByRole('button', { name: /^Uno, / }).length).toBeLessThan(30);
});
