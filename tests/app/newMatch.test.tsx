import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import {
  fillField,
  getFrontLayer,
  pressButton,
  pressButtons,
  pressControl,
  renderApp,
  renderOfflineApp,
} from '../support/app';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { pickGame, pickMenuItem, typePlayerNames } from '../support/matchActions';
import { addTinyDeckGame, NOW, UNNAMED_SIDES } from '../support/sampleRecords';

async function renderWithRecords(addRecords = () => undefined) {
  const builder = new RecordBuilder({ now: NOW });
  addRecords(builder);
  await renderOfflineApp(builder.records, { getNow: () => NOW });
}

function listSeatedNames() {
  const buttons = screen.queryAllByRole('button', { name: /^Remove / });
  return buttons.map((button) => button.props.accessibilityLabel.replace('Remove ', ''));
}

describe('a first match', () => {
  test('a first launch leads to a saved score in 8 taps and no typing', async () => {
    await renderApp(createEmulatorDevice());

    const labels = [
      'Start scoring',
      'New match',
      'Us and Them',
      'Start match',
      /^Them, total/,
      '2',
      '6',
      'Save round',
    ];
    await pressButtons(...labels);

    expect(screen.getByRole('button', { name: 'Edit round 1: Us 0, Them 26' })).toBeOnTheScreen();
  });

  test('typed names become sides in a game of partners, who sit opposite', async () => {
    await renderWithRecords();
    await pressButton('New match');
    await typePlayerNames('Ana', 'Ben', 'Carla', 'Diego');
    await pickGame('Spades');

    expect(listSeatedNames()).toEqual(['Ana & Carla', 'Ben & Diego']);
  });

  test('more players than cards cannot start a match', async () => {
    await renderWithRecords(addTinyDeckGame);
    await pressButton('New match');
    await pickGame('Tiny deck');
    await typePlayerNames('Ana', 'Ben', 'Carla');
    await pressButton('Start match');

    expect(screen.getByText(/^A deck of 2 cards can’t be dealt/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start match' })).toBeOnTheScreen();
  });

  test('a name that is still in the field plays too', async () => {
    await renderWithRecords();
    await pressButton('New match');
    await typePlayerNames('Ana');
    await fillField('Player name', 'Ben');
    await pressButton('Start match');

    expect(screen.getByRole('button', { name: /^Ben, total/ })).toBeOnTheScreen();
  });

  test('a side without a partner is rejected with the reason', async () => {
    await renderWithRecords();
    await pressButton('New match');
    await pressControl('radio', 'Teams');
    await typePlayerNames('Ana', 'Ben', 'Carla');
    await pressButton('Start match');

    expect(screen.getByRole('alert', { name: 'Carla needs a partner.' })).toBeOnTheScreen();
  });

  test('an unnamed side is named after the match', async () => {
    await renderWithRecords((builder) => {
      builder.addTeam(builder.addPlayers('Ana', 'Ben'), 'The Aces');
      builder.addMatch({
        game: builder.addGame('dominoes'),
        competitors: UNNAMED_SIDES,
        rounds: [[100, 20]],
      });
    });
    await pressButton(/^Dominoes,/);
    await pressButtons('Name them', 'Us, 100', 'Choose who plays', 'Add The Aces', 'Save changes');

    expect(screen.getByLabelText('1st, The Aces, 100, Ana and Ben')).toBeOnTheScreen();
  });

  test('individuals who bid need names', async () => {
    await renderWithRecords();
    await pressButton('New match');
    await pressButton('Us and Them');
    expect(listSeatedNames()).toEqual(['Us', 'Them']);

    await pickGame('Wizard');

    expect(listSeatedNames()).toEqual([]);
  });

  test('a game with its own sheet can be scored on the plain one', async () => {
    await renderWithRecords();
    await pressButton('New match');
    await pickGame('Yahtzee');
    await pressControl('switch', 'Plain score sheet');
    await pressButton('Us and Them');
    await pressButton('Start match');

    expect(screen.getByRole('button', { name: 'Add round 1' })).toBeOnTheScreen();
  });
});

test("an archived player's team is not preselected", async () => {
  await renderWithRecords((builder) => {
    const players = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
    const competitors = [builder.addTeam(players.slice(0, 2)), builder.addTeam(players.slice(2))];
    builder.addMatch({ game: builder.addGame('dominoes'), competitors, rounds: [[100, 20]] });
    players[0].archived = true;
  });
  await pressButton('New match');

  expect(listSeatedNames()).toEqual(['Carla & Diego']);
});

describe('Rematch', () => {
  /** Ana won two matches to 50 this evening and Ben one. The game's target is now 200. */
  async function openRematch() {
    await renderWithRecords((builder) => {
      const game = builder.addGame({ name: 'Uno', targetScore: 200 });
      const competitors = builder.addPlayers('Ana', 'Ben');
      for (const points of [
        [55, 10],
        [10, 56],
        [57, 10],
      ])
        builder.addMatch({ game: { ...game, targetScore: 50 }, competitors, rounds: [points] });
    });
    await pressButton(/^Uno, Ana won with 55/);
    await pressButton('Rematch');
  }

  test('takes the game’s current target', async () => {
    await openRematch();

    expect(screen.getByLabelText('Target score')).toHaveDisplayValue('200');
  });

  test('offers the target of the last match', async () => {
    await openRematch();

    await pressButton('Same as last time: First to 50');

    expect(screen.getByLabelText('Target score')).toHaveDisplayValue('50');
  });

  test("shows the evening's tally", async () => {
    await openRematch();

    expect(screen.getByText('Tonight 2–1')).toBeOnTheScreen();
  });

  test('of a series match joins the series', async () => {
    await renderWithRecords((builder) => {
      const game = builder.addGame('dominoes');
      const entrants = builder.addPlayers('Ana', 'Ben', 'Carla');
      const format = { kind: 'series' };
      const { id: championshipId } = builder.addChampionship({ game, entrants, format });
      builder.addMatch({ game, competitors: entrants, rounds: [[100, 20, 5]], championshipId });
    });
    await pressButton(/^Dominoes,/);
    await pressButton('Rematch');
    await pressButton('Record a past result');
    await pressControl('checkbox', 'Ben won');
    await pressButton('Save result');

    expect(screen.getByRole('heading', { name: 'Ben wins' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Family Cup/ })).toBeOnTheScreen();
  });
});

describe('a past result', () => {
  async function openPastResult(scores, game = 'card') {
    await renderWithRecords((builder) => {
      const competitors = builder.addPlayers('Ana', 'Ben');
      builder.addMatch({ game: builder.addGame(game), competitors, status: 'abandoned' });
    });
    await pressButton('New match');
    await pressButton('Record a past result');
    for (const [name, text] of Object.entries(scores)) await fillField(`Score of ${name}`, text);
  }

  test.each(['Ana', 'Ben'])('names %s as the winner after a tap on that trophy', async (name) => {
    await openPastResult({ Ana: '100', Ben: '80' });
    await pressControl('checkbox', `${name} won`);

    expect(getFrontLayer().getByRole('heading', { name: `${name} wins` })).toBeOnTheScreen();
  });

  test('calls a tie a draw', async () => {
    await openPastResult({ Ana: '80', Ben: '80' }, 'wingspan');

    expect(screen.getByRole('heading', { name: 'A draw' })).toBeOnTheScreen();
  });

  test('shows the game’s tie-break for a tie', async () => {
    await openPastResult({ Ana: '80', Ben: '80' }, 'wingspan');

    expect(screen.getByText('Tie-break: Most unused food')).toBeOnTheScreen();
  });

  test('of 25,400 shows totals only', async () => {
    await openPastResult({ Ana: '25,400', Ben: '1,000' });
    await pressButton('Save result');

    expect(screen.getByText('25,400 points')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: /Rounds|Running totals/ })).toBeNull();
  });

  test('has totals that can be corrected', async () => {
    await openPastResult({ Ana: '100', Ben: '80' });
    await pressButton('Save result');
    await pickMenuItem('Change result');
    await fillField('Score of Ben', '180');
    await pressButton('Save result');

    expect(screen.getByLabelText('1st, Ben, 180')).toBeOnTheScreen();
  });

  test('with only a picked date asks before it closes', async () => {
    await openPastResult({});
    await pressButton(/^Date/);
    await pressButton('9');
    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});
