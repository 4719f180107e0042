import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import {
  fillField,
  getFrontLayer,
  openTab,
  pressButton,
  pressControl,
  renderOfflineApp,
} from '../support/app';
import { addRound } from '../support/matchActions';
import { countRenderedHistoryRows, pressRowAction } from '../support/rosterActions';

const NOW = new Date(2026, 5, 10, 20).getTime();

let builder, dominoes, ana, ben, carla;

beforeEach(() => {
  builder = new RecordBuilder({ now: NOW });
  dominoes = builder.addGame('dominoes');
  [ana, ben, carla] = builder.addPlayers('Ana', 'Ben', 'Carla');
});

const renderRecords = () => renderOfflineApp(builder.records, { getNow: () => NOW });

async function openGamesTab() {
  await renderRecords();
  await openTab('Games');
}

async function openNewGame() {
  await openGamesTab();
  await pressButton('New game');
}

describe('Games', () => {
  test("editing a game leaves an active match's rules alone", async () => {
    builder.addMatch({ game: dominoes, competitors: [ana, ben], status: 'active' });
    await openGamesTab();
    await pressRowAction('Dominoes', 'Edit rules');
    await fillField('Target score', '500');
    await pressButton('Save game');
    expect(screen.getByRole('button', { name: /^Dominoes, .* 500$/ })).toBeOnTheScreen();

    await openTab('Matches');
    await pressButton(/^Dominoes/);
    await addRound(100, 0);

    expect(getFrontLayer().getByRole('heading', { name: 'Ana wins' })).toBeOnTheScreen();
  });

  test('an edited preset is listed once, with its new rule', async () => {
    await openGamesTab();
    await fillField('Search games', 'hearts');

    await pressRowAction('Hearts', 'Edit rules');
    await fillField('Target score', '50');
    await pressButton('Save game');

    expect(screen.getByRole('button', { name: /^Hearts, / })).toHaveAccessibleName(
      /Lowest score wins when someone reaches 50/,
    );
  });

  test("New Match's picker puts recently played games first", async () => {
    builder.addMatch({ game: dominoes, competitors: [ana, ben], startedAt: NOW - 2_000 });
    builder.addMatch({ game: builder.addGame('uno'), competitors: [ana, ben] });
    await renderRecords();

    await pressButton('New match');
    await pressButton(/Change game$/);

    const [first, second] = getFrontLayer().getAllByRole('radio');
    expect(first).toHaveAccessibleName('Uno');
    expect(second).toHaveAccessibleName('Dominoes');
  });

  test('a duplicate is a separate game with a numbered name', async () => {
    await openGamesTab();

    await pressRowAction('Dominoes', 'Duplicate');
    await pressButton('Save game');

    expect(screen.getByRole('button', { name: 'Play Dominoes' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play Dominoes 2' })).toBeOnTheScreen();
  });

  test('a game that has matches is archived, not deleted', async () => {
    builder.addMatch({ game: dominoes, competitors: [ana, ben] });
    await openGamesTab();
    await pressRowAction('Dominoes', 'Edit rules');
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();

    await pressButton('Archive');

    expect(screen.queryByRole('button', { name: 'Play Dominoes' })).toBeNull();
  });
});

describe('the game editor', () => {
  test('shows only the limits that the winning rule uses', async () => {
    await openNewGame();

    await pressControl('radio', 'Highest score after set rounds');

    expect(screen.getByLabelText('Round limit')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Target score')).toBeNull();
  });

  test('previews the rule sentence', async () => {
    await openNewGame();

    await pressControl('radio', 'Lowest score at the end');
    await pressButton('Show more rules');
    await pressControl('switch', 'No fixed end');

    expect(screen.getByText('Lowest score wins when you finish the match')).toBeOnTheScreen();
  });

  test('allowing negatives clears the error of a negative minimum', async () => {
    await openNewGame();
    await fillField('Name', 'Pishti');
    await fillField('Min per round', '-5');
    await pressButton('Save game');
    expect(screen.getByRole('alert')).toHaveTextContent('Allow negative points to go below 0.');

    await pressControl('switch', 'Allow negative points');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('saving reveals an error under the collapsed "More rules"', async () => {
    await openNewGame();
    await pressButton('Show more rules');
    await fillField('Losing score', '200');
    await pressButton('Hide more rules');

    await pressButton('Save game');

    expect(screen.getByText('The losing score must be below the target.')).toBeOnTheScreen();
  });

  test('asks before it discards an edit', async () => {
    await openNewGame();
    await fillField('Name', 'Pishti');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('History', () => {
  const countRows = () => screen.queryAllByRole('button', { name: /^(Dominoes|Uno), / }).length;

  async function openHistory() {
    const uno = builder.addGame('uno');
    const { id } = builder.addChampionship({ game: uno, entrants: [ana, ben, carla] });
    const startedAt = new Date(2026, 3, 5).getTime();
    builder.addMatch({ game: dominoes, competitors: [ana, ben], rounds: [[100, 0]] });
    builder.addMatch({ game: dominoes, competitors: [ben, carla], status: 'abandoned' });
    builder.addMatch({ game: uno, competitors: [ana, carla], championshipId: id, startedAt });
    await renderRecords();
    await pressButton('See all');
    await screen.findByText('3 matches');
  }

  async function pickFilter(title, option) {
    await pressButton(new RegExp(`^${title}: `));
    await pressControl('radio', option);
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

    await pickFilter('Championship', 'Family Cup');

    expect(countRows()).toBe(1);
  });

  test('filters combine, and clear in one tap', async () => {
    await openHistory();
    await pickFilter('Player', 'Ana');
    expect(countRows()).toBe(2);
    await pickFilter('Period', 'This month');
    expect(countRows()).toBe(1);
    await pickFilter('Game', 'Uno');
    expect(screen.getByText('No matches for these filters')).toBeOnTheScreen();

    await pressButton('Clear filters');

    expect(countRows()).toBe(3);
  });

  test('renders only the rows near the viewport, of 10,000 matches', async () => {
    // The test viewport holds 14 rows, and the list draws a few ahead.
    expect(await countRenderedHistoryRows(10_000, 200)).toBeLessThan(30);
  });
});
