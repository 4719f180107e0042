import { screen } from '@testing-library/react-native';
import { fillField, getFrontLayer, openTab, pressButton } from '../support/app';
import { signUp } from '../support/emulatorDevice';
import { addRound, createPlayerInline, startMatch } from '../support/matchActions';
import { addPlayer } from '../support/rosterActions';

test('acceptance 2: "ana" is rejected as a duplicate of "Ana"', async () => {
  await signUp();
  await openTab('Players & Teams');
  await screen.findByText('Add your first player.');

  await addPlayer('Ana');
  await addPlayer('ana');

  expect(getFrontLayer().getByRole('alert')).toHaveTextContent(
    'You already have a player with this name.',
  );
  await pressButton('Cancel');
  await pressButton('Discard');
  expect(screen.getAllByRole('button', { name: /^ana, /i })).toHaveLength(1);
});

test('acceptance 4: a custom game without negatives rejects −5', async () => {
  await signUp();
  await openTab('Games');
  await pressButton('New game');
  await fillField('Name', 'Pishti');
  expect(screen.getByRole('switch', { name: 'Allow negative points' })).not.toBeChecked();
  await pressButton('Save game');
  await pressButton('Play Pishti');
  await createPlayerInline('Ana');
  await createPlayerInline('Ben');
  await pressButton('Start match');

  await addRound('5±', 10);

  expect(getFrontLayer().getByText('This game has no negative points.')).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'Add round 1' })).toBeOnTheScreen();
});

test('acceptance 10: a player used in a match can only be archived, and stays in History', async () => {
  await signUp();
  await startMatch('Dominoes', ['Ana', 'Ben']);
  await addRound(100, 20);
  await pressButton('Finish match');
  await pressButton('Back');
  await openTab('Players & Teams');

  await pressButton(/^Ben, /);
  expect(getFrontLayer().queryByRole('button', { name: 'Delete' })).toBeNull();
  await pressButton('Archive');

  expect(screen.queryByRole('button', { name: /^Ben, / })).toBeNull();
  await openTab('Matches');
  await pressButton('See all');
  expect(await screen.findByText('Ben')).toBeOnTheScreen();
});
