import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressButtons, pressControl } from '../support/app';
import { pickGame, renderWithHistory } from '../support/matchActions';

async function openTeamSetup() {
  await renderWithHistory();
  await pressButton('New match');
  await pickGame('Dominoes');
  await pressControl('radio', 'Teams');
}

async function pickSide(...names) {
  await pressButton('Pick players');
  for (const name of names) await pressControl('checkbox', name);
}

describe('New Match', () => {
  test('the defaults lead to a saved round in 6 taps', async () => {
    await renderWithHistory();

    await pressButtons('New match', 'Start match', /^Ben, total/, '2', '6', 'Save round');

    expect(screen.getByRole('button', { name: 'Edit round 1: Ana 0, Ben 26' })).toBeOnTheScreen();
  });

  test('one participant is too few', async () => {
    await renderWithHistory();
    await pressButton('New match');
    await pressButton('Remove Ben');
    await pressButton('Start match');

    expect(screen.getByText('Pick at least 2 players.')).toBeOnTheScreen();
  });

  test('the first seat deals first', async () => {
    await renderWithHistory();
    await pressButton('New match');
    await pressButton('Move Ben up');
    await pressButton('Start match');

    expect(screen.getByText(/Ben deals$/)).toBeOnTheScreen();
  });

  test('a changed target applies to this match alone', async () => {
    await renderWithHistory();
    await pressButton('New match');
    await fillField('Target score', '50');
    await pressButton('Start match');
    expect(screen.getByText(/^Lowest wins at 50/)).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton('New match');

    expect(screen.getByLabelText('Target score')).toHaveDisplayValue('100');
  });

  test('an invalid target is rejected with the reason', async () => {
    await renderWithHistory();
    await pressButton('New match');
    await fillField('Target score', '0');
    await pressButton('Start match');

    expect(screen.getByText('Enter a whole number from 1 to 100,000.')).toBeOnTheScreen();
  });

  test('picking the members of an existing team reuses it', async () => {
    await openTeamSetup();
    await pickSide('Ben', 'Ana');
    await pressButton('Use this team');

    expect(screen.getByRole('button', { name: 'Remove The Aces' })).toBeOnTheScreen();
  });

  test('picking new partners creates a team with a suggested name', async () => {
    await openTeamSetup();
    await pickSide('Carla', 'Diego');
    await pressButton('Save team');

    expect(screen.getByRole('button', { name: 'Remove Carla & Diego' })).toBeOnTheScreen();
  });

  test('one tap swaps the partners', async () => {
    await openTeamSetup();
    await pressButton('Add The Aces');
    await pickSide('Carla', 'Diego');
    await pressButton('Save team');
    await pressButton('Swap partners');

    expect(
      screen.getAllByRole('button', { name: /^Remove (Ana|Ben) & (Carla|Diego)$/ }),
    ).toHaveLength(2);
  });

  test('several players are added from one form', async () => {
    await renderWithHistory();
    await pressButton('New match');
    await pressButton('New player');
    await fillField('Name', 'Eva');
    await pressButton('Add another');
    await fillField('Name', 'Femi');
    await pressButton('Save player');

    expect(screen.getAllByRole('button', { name: /^Remove (Eva|Femi)$/ })).toHaveLength(2);
  });

  test('no player sits on two teams', async () => {
    await openTeamSetup();
    await pressButton('Add The Aces');
    await pickSide('Ana', 'Carla');
    await pressButton('Save team');

    expect(screen.queryByRole('button', { name: 'Remove The Aces' })).toBeNull();
  });

  test('a past result is listed under its day', async () => {
    await renderWithHistory();
    await pressButton('New match');
    await pressButton('Record a past result');
    await pressButton(/^Date/);
    await pressButton('9');
    await fillField('Score of Ana', '80');
    await fillField('Score of Ben', '41');
    await pressButton('Save result');
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: /^Hearts, Ben won with 41, Yesterday/ }),
    ).toBeOnTheScreen();
  });

  test('a past result needs scores or a winner', async () => {
    await renderWithHistory();
    await pressButton('New match');
    await pressButton('Record a past result');
    await pressButton('Save result');

    expect(screen.getByRole('alert', { name: /^Enter the scores/ })).toBeOnTheScreen();
  });
});
