import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import {
  fillField,
  getFrontLayer,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderOfflineApp,
} from '../support/app';
import { addPlayer, pressRowAction } from '../support/rosterActions';
import { NOW } from '../support/sampleRecords';

let builder, game, ana, ben, carla;

// Ana beat Ben at Dominoes today. Carla has not played.
beforeEach(() => {
  builder = new RecordBuilder({ now: NOW });
  game = builder.addGame('dominoes');
  [ana, ben, carla] = builder.addPlayers('Ana', 'Ben', 'Carla');
  builder.addMatch({ game, competitors: [ana, ben], rounds: [[100, 20]] });
});

async function openPlayersTab() {
  const services = await renderOfflineApp(builder.records, { getNow: () => NOW });
  await openTab('Players & Teams');
  return services;
}

const queryRows = (name) => screen.queryAllByRole('button', { name: new RegExp(`^${name}, `) });

describe('the list', () => {
  test('a row shows matches played and last played', async () => {
    await openPlayersTab();

    expect(queryRows('Ana')[0]).toHaveTextContent(/1 match · Last played: Today/);
  });

  test('search finds a team by a member', async () => {
    builder.addTeam([ana, ben], 'Aces');
    builder.addTeam([ben, carla], 'Kings');
    await openPlayersTab();
    await pressControl('radio', 'Teams');

    await fillField('Search teams', 'carl');

    expect([queryRows('Aces').length, queryRows('Kings').length]).toEqual([0, 1]);
  });

  test('renaming a player updates the history', async () => {
    await openPlayersTab();
    await pressRowAction('Ana', 'Edit');
    await fillField('Name', 'Anita');
    await pressButton('Save player');

    await pressButton('Match history');

    expect(await screen.findByText(/^Anita won with 100/)).toBeOnTheScreen();
  });

  test('"Stats" opens the Stats tab', async () => {
    await openPlayersTab();

    await pressRowAction('Ben', 'Stats');

    expect(screen.getByRole('tab', { name: 'Stats' })).toBeSelected();
  });
});

describe('the page of a player', () => {
  test('shows the record', async () => {
    await openPlayersTab();

    await pressButton(/^Ana, /);

    for (const label of ['Played: 1', 'Wins: 1', 'Win rate: 100%', 'Rating: 1,516'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('separates the rank from the day of the last match', async () => {
    await openPlayersTab();

    await pressButton(/^Ana, /);

    expect(screen.getByText('1st of 2 players · Last played: Today')).toBeOnTheScreen();
  });

  test('shows the team matches of someone who has no others', async () => {
    const competitors = [builder.addTeam([carla, ana]), { memberIds: [], label: { key: 'them' } }];
    builder.addMatch({ game, competitors, rounds: [[100, 0]] });
    await openPlayersTab();

    await pressButton(/^Carla, /);

    expect(screen.getByLabelText('Wins: 1')).toBeOnTheScreen();
  });
});

describe('deleting and archiving', () => {
  test('the form deletes an unused player permanently', async () => {
    const services = await openPlayersTab();
    await pressRowAction('Carla', 'Edit');

    await pressButton('Delete');

    await renderApp(services);
    await openTab('Players & Teams');
    expect([queryRows('Ben').length, queryRows('Carla').length]).toEqual([1, 0]);
  });

  test('Undo restores a deleted player', async () => {
    await openPlayersTab();
    await pressRowAction('Carla', 'Delete');

    await pressButton('Undo');

    expect(queryRows('Carla')).toHaveLength(1);
  });

  test('a team member cannot be deleted', async () => {
    builder.addTeam([ben, carla]);
    await openPlayersTab();

    await pressButton(/^Carla, /);

    expect(screen.getByText('In a team, so can’t be deleted.')).toBeOnTheScreen();
    expect(getFrontLayer().queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('an archived player is not offered for a new match', async () => {
    builder.addPlayer('Diego');
    await openPlayersTab();
    await pressRowAction('Carla', 'Archive');

    await openTab('Matches');
    await pressButton('New match');

    expect(screen.getByRole('button', { name: 'Add Diego' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Carla' })).toBeNull();
  });

  test('a deleted player that a match references can be restored from the archive', async () => {
    ben.deleted = true;
    await openPlayersTab();
    expect(queryRows('Ben')).toHaveLength(0);

    await pressButton('Archived players');
    await pressRowAction('Ben', 'Bring back');
    await pressButton('Back');

    expect(queryRows('Ben')).toHaveLength(1);
  });

  test('the name of a deleted player that a match references stays taken', async () => {
    ben.deleted = true;
    await openPlayersTab();

    await addPlayer('ben');

    expect(getFrontLayer().getByRole('alert')).toHaveTextContent(/^An archived player has this/);
  });
});

describe('merging', () => {
  async function mergeDuplicateNames() {
    builder.addMatch({ game, competitors: [builder.addPlayer('Ana'), ben], rounds: [[100, 0]] });
    await openPlayersTab();
    await pressButton('Merge');
    await pressButton('Merge and keep Ana');
  }

  test('merged duplicate names leave one player with all the matches', async () => {
    await mergeDuplicateNames();

    expect(queryRows('Ana')).toHaveLength(1);
    expect(queryRows('Ana')[0]).toHaveTextContent(/2 matches/);
  });

  test('Undo separates merged players', async () => {
    await mergeDuplicateNames();

    await pressButton('Undo');

    expect(queryRows('Ana')).toHaveLength(2);
  });

  test('players who share a match are rejected, with the reason', async () => {
    await openPlayersTab();

    await pressRowAction('Ana', 'Merge');
    await pressControl('radio', 'Ben');

    expect(getFrontLayer().getByRole('alert')).toHaveTextContent(/same match on 10 Jun 2026/);
    expect(getFrontLayer().queryByRole('button', { name: /^Merge/ })).toBeNull();
  });

  test('of two teams with the same members, the chosen one remains', async () => {
    builder.addTeam([ana, ben], 'Aces');
    builder.addTeam([ben, ana], 'Kings');
    await openPlayersTab();
    await pressControl('radio', 'Teams');

    await pressRowAction('Aces', 'Merge');
    await pressControl('radio', 'Kings');
    await pressControl('radio', /^Kings, /);
    await pressButton('Merge and keep Kings');
    await pressButton('Back');

    expect([queryRows('Aces').length, queryRows('Kings').length]).toEqual([0, 1]);
  });
});
