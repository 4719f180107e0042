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

let builder, ana, ben;

beforeEach(() => {
  builder = new RecordBuilder();
  [ana, ben] = builder.addPlayers('Ana', 'Ben');
});

const addWin = (game) => builder.addMatch({ game, competitors: [ana, ben], rounds: [[100, 0]] });
const openCard = (name) => pressButton(new RegExp(`^${name}, `));

async function openGamesTab() {
  await renderOfflineApp(builder.records);
  await openTab('Games');
}

describe('the Games tab', () => {
  test('filters by kind', async () => {
    await openGamesTab();

    await pressControl('tab', 'Dominoes');

    expect(screen.getAllByRole('button', { name: /^Play / })).toHaveLength(4);
  });

  test('an older copy takes the ready-made rules on request', async () => {
    const spades = builder.addGame('spades');
    Object.assign(spades, { scoreSheet: { kind: 'rounds' }, targetScore: 300 });
    addWin(spades);
    await openGamesTab();

    await openCard('Spades');
    await pressButton('Use the ready-made rules');

    await openCard('Spades');
    expect(screen.getByText(/every tenth bag costs 100\. Nil wins/)).toBeOnTheScreen();
  });

  test('two games of one name are merged into one with all the matches', async () => {
    addWin(builder.addGame({ name: 'Pishti' }));
    addWin(builder.addGame({ name: 'pishti' }));
    await openGamesTab();

    await pressButton('Merge');
    await pressButton(/^Merge into /);

    expect(screen.getByRole('button', { name: /^pishti, /i })).toHaveTextContent(
      /2 matches · Ana leads/,
    );
  });
});

describe('the game editor', () => {
  test('a search without a result creates the game and picks it for the match', async () => {
    await renderOfflineApp(builder.records);
    await pressButton('New match');
    await pressButton(/Change game$/);
    await fillField('Search games', 'Pishti');

    await pressButton('Create “Pishti”');
    await pressButton('Save game');

    expect(await screen.findByRole('button', { name: /Pishti.*Change game$/ })).toBeOnTheScreen();
  });

  test('rejects the name of a ready-made game', async () => {
    await openGamesTab();
    await pressButton('New game');
    await fillField('Name', 'uno');

    await pressButton('Save game');

    expect(screen.getByRole('alert')).toHaveTextContent('There is already a game with this name.');
  });

  test('builds a sheet of named rows with a bonus', async () => {
    await openGamesTab();
    await pressButton('New game');
    await fillField('Name', 'Azul');
    await pressControl('radio', 'Boxes');
    await pressButton('Add row');
    for (const [index, name] of ['Wall', 'Sets', 'Floor'].entries())
      await fillField(`Row ${index + 1}`, name);
    await pressControl('switch', 'Bonus');
    await fillField('First rows counted', '2');
    await fillField('Must reach', '60');
    await fillField('Bonus points', '10');

    await pressButton('Save game');

    await openCard('Azul');
    expect(
      screen.getByText('Fill in Wall, Sets and Floor. Reaching 60 in the first 2 rows adds 10.'),
    ).toBeOnTheScreen();
  });

  test('moves and removes the rows of a ready-made sheet', async () => {
    builder.addGame('ticketToRide');
    await openGamesTab();
    await openCard('Ticket to Ride');
    await pressButton('Edit rules');
    await pressButton('Show options of row 4');
    await pressButton('Move up');
    await pressButton('Hide options of row 3');
    await pressButton('Show options of row 1');
    await pressButton('Remove');

    await pressButton('Save game');

    await openCard('Ticket to Ride');
    expect(
      screen.getByText(/^Fill in Completed tickets, Longest path and Failed tickets\./),
    ).toBeOnTheScreen();
  });

  test('takes the ready-made rules into the form of an older copy', async () => {
    Object.assign(builder.addGame('truco'), { scoreSheet: { kind: 'rounds' } });
    await openGamesTab();
    await openCard('Truco');
    await pressButton('Edit rules');

    await pressButton('Use the ready-made rules');

    expect(screen.getByLabelText('Steps')).toHaveDisplayValue('1, 3, 6, 9');
  });

  test('an untouched form closes without a question', async () => {
    await openGamesTab();
    await openCard('Yahtzee');
    await pressButton('Edit rules');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'New game' })).toBeOnTheScreen();
  });

  test('turning "No fixed end" on and off keeps the winning rule', async () => {
    await openGamesTab();
    await pressButton('New game');
    await pressControl('radio', 'Highest score after set rounds');
    await pressButton('Show more rules');

    await pressControl('switch', 'No fixed end');
    await pressControl('switch', 'No fixed end');

    expect(screen.getByRole('radio', { name: 'Highest score after set rounds' })).toBeChecked();
  });

  test('archiving from an edited form asks first', async () => {
    addWin(builder.addGame('dominoes'));
    await openGamesTab();
    await openCard('Dominoes');
    await pressButton('Edit rules');
    await fillField('Target score', '150');

    await pressButton('Archive');

    expect(
      getFrontLayer().getByRole('heading', { name: 'Discard your changes?' }),
    ).toBeOnTheScreen();
  });
});
