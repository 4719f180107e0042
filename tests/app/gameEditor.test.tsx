import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import {
  fillField,
  getFrontLayer,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
  renderOfflineApp,
} from '../support/app';
import { pressRowAction } from '../support/rosterActions';

let builder;

beforeEach(() => {
  builder = new RecordBuilder();
});

async function openGamesTab() {
  await renderOfflineApp(builder.records);
  await openTab('Games');
}

async function openNewGame() {
  await openGamesTab();
  await pressButton('New game');
}

async function openEditor(gameName) {
  await openGamesTab();
  await pressRowAction(gameName, 'Edit rules');
}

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

test('a game that is created from a search is picked for the match', async () => {
  await renderOfflineApp(builder.records);
  await pressButton('New match');
  await pressButton(/Change game$/);
  await fillField('Search games', 'Pishti');

  await pressButton('Create “Pishti”');
  await pressButton('Save game');

  expect(await screen.findByRole('button', { name: /Pishti.*Change game$/ })).toBeOnTheScreen();
});

test('rejects the name of a ready-made game', async () => {
  await openNewGame();
  await fillField('Name', 'uno');

  await pressButton('Save game');

  expect(screen.getByRole('alert')).toHaveTextContent('There is already a game with this name.');
});

test('builds a sheet of named rows with a bonus', async () => {
  await openNewGame();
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

  await pressButton(/^Azul, /);
  expect(
    screen.getByText('Fill in Wall, Sets and Floor. Reaching 60 in the first 2 rows adds 10.'),
  ).toBeOnTheScreen();
});

test.each([
  ['moves', 4, 'Move up', /^Fill in Routes, Completed tickets, Longest path and Failed tickets\./],
  ['removes', 1, 'Remove', /^Fill in Completed tickets, Failed tickets and Longest path\./],
])('%s a row of a ready-made sheet', async (_title, rowNumber, action, expectedText) => {
  builder.addGame('ticketToRide');
  await openEditor('Ticket to Ride');

  await pressButtons(`Show options of row ${rowNumber}`, action, 'Save game');

  await pressButton(/^Ticket to Ride, /);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('takes the ready-made rules into the form of an older copy', async () => {
  Object.assign(builder.addGame('truco'), { scoreSheet: { kind: 'rounds' } });
  await openEditor('Truco');

  await pressButton('Use the ready-made rules');

  expect(screen.getByLabelText('Steps')).toHaveDisplayValue('1, 3, 6, 9');
});

test('an untouched form closes without a question', async () => {
  await openEditor('Yahtzee');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'New game' })).toBeOnTheScreen();
});

test('turning "No fixed end" on and off keeps the winning rule', async () => {
  await openNewGame();
  await pressControl('radio', 'Highest score after set rounds');
  await pressButton('Show more rules');

  await pressControl('switch', 'No fixed end');
  await pressControl('switch', 'No fixed end');

  expect(screen.getByRole('radio', { name: 'Highest score after set rounds' })).toBeChecked();
});

test('archiving from an edited form asks first', async () => {
  builder.addMatch({
    game: builder.addGame('dominoes'),
    competitors: builder.addPlayers('Ana', 'Ben'),
    rounds: [[100, 0]],
  });
  await openEditor('Dominoes');
  await fillField('Target score', '150');

  await pressButton('Archive');

  expect(getFrontLayer().getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
