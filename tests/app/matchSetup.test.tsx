import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { fillField, pressButton, pressControl, renderApp, renderOfflineApp } from '../support/app';
import { pickGame, pickMenuItem } from '../support/matchActions';

const NOW = new Date(2026, 5, 10, 20).getTime();

/** Ana beat Ben at Hearts today, 36 to 109. Carla and Diego have not played. */
async function renderWithHistory(overrides = {}) {
  const builder = new RecordBuilder({ now: NOW });
  const [ana, ben] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
  builder.addTeam([ana, ben], 'The Aces');
  builder.addMatch({
    game: builder.addGame('hearts'),
    competitors: [ana, ben],
    rounds: [
      [16, 50],
      [20, 59],
    ],
  });
  return renderOfflineApp(builder.records, { getNow: () => NOW, ...overrides });
}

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

    for (const label of ['New match', 'Start match', /^Ben, total/, '2', '6', 'Save round'])
      await pressButton(label);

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

  test('an invalid target is explained and starts nothing', async () => {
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

describe('Match Detail', () => {
  async function openMatchDetail(overrides) {
    const services = await renderWithHistory(overrides);
    await pressButton(/^Hearts, Ana won with 36/);
    return services;
  }

  test('shows the lowest total as the winner, and the duration', async () => {
    await openMatchDetail();

    expect(screen.getByRole('heading', { name: 'Ana wins' })).toBeOnTheScreen();
    expect(screen.getByText('10 Jun 2026 · 10 min')).toBeOnTheScreen();
  });

  test('notes are there after a restart', async () => {
    const services = await openMatchDetail();
    await pressButton('Add notes');
    await fillField('Notes', 'Ben took every queen.');
    await pressButton('Save notes');

    await renderApp(services);
    await pressButton(/^Hearts,/);

    expect(screen.getByText('Ben took every queen.')).toBeOnTheScreen();
  });

  test('closing edited notes asks first', async () => {
    await openMatchDetail();
    await pressButton('Add notes');
    await fillField('Notes', 'Unsaved');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  test('Rematch prefills the game and the line-up', async () => {
    await openMatchDetail();
    await pressButton('Rematch');

    for (const name of [/^Game: Hearts/, 'Remove Ana', 'Remove Ben'])
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('Reopen returns to scoring without an immediate prompt', async () => {
    await openMatchDetail();
    await pickMenuItem('Reopen');

    expect(screen.getByRole('button', { name: 'Add round 3' })).toBeOnTheScreen();
    expect(screen.queryByText('Finish?')).toBeNull();
  });

  test('deleting can be undone', async () => {
    await openMatchDetail();
    await pickMenuItem('Delete match');
    expect(screen.getByText('No matches yet. Start one.')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(
      screen.getByRole('button', { name: /^Hearts, Ana won with 36, Today/ }),
    ).toBeOnTheScreen();
  });

  test('the date can be corrected', async () => {
    await openMatchDetail();
    await pickMenuItem('Change date');
    await pressButton('3');

    expect(screen.getByText('3 Jun 2026 · 10 min')).toBeOnTheScreen();
  });

  test('the round table has a height, which Yoga needs inside a ScrollView', async () => {
    await openMatchDetail();

    expect(screen.getByTestId('roundTable')).toHaveStyle({ height: 140 });
  });

  test('the result is shared as text', async () => {
    const shareText = jest.fn(() => Promise.resolve());
    await openMatchDetail({ files: { shareText } });
    await pressButton('Share result');
    await pressButton('Share as text');

    expect(shareText).toHaveBeenCalledWith(
      'Hearts · 10 Jun 2026\nAna wins\n36 points after 2 rounds\n\n1. Ana: 36\n2. Ben: 109\n\nScored with Tallycup',
    );
  });
});
