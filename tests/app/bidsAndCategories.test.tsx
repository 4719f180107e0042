import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import {
  getFrontLayer,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderOfflineApp,
} from '../support/app';
import { pressKeys } from '../support/matchActions';
import { addSheetMatch, buildSheetMatch } from '../support/sheetMatches';

async function openMatch({ builder }) {
  const services = await renderOfflineApp(builder.records);
  await pressButton(new RegExp(`^${builder.records.games[0].name},`));
  return services;
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

function expectButton(name) {
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

async function expectWinner(name, total) {
  expect(
    await screen.findByLabelText(new RegExp(`^1st, ${name}, \\D*${total}\\b`)),
  ).toBeOnTheScreen();
}

describe('bids', () => {
  test('Spades is played to its winner, with a correction that moves the bag penalty', async () => {
    const hands = ['nil/0 4/9 | 2/2 2/2', 'nil/0 4/9 | 2/2 2/2', 'nil/0 9/9 | 2/2 2/2'];
    await openMatch(buildSheetMatch('spades', 'pairs', { hands }));
    expectButton(/^Edit hand 2: Ana & Ben \+45 \(bags\)/);

    await pressButton(/^Edit hand 1/);
    await pressControl('radio', 'Bids');
    await pressControl('radio', 'Bid of Ben: 4');
    await pressButtons('5', 'Save hand');
    expectButton(/^Edit hand 2: Ana & Ben \+145/);

    // Diego deals, so Ana bids first. The last player's tricks are offered.
    await pressButtons('Enter bids', '5', '1', '5', '1');
    await pressButtons('Enter tricks', '6', '1', '5', 'Save hand');
    expectButton(/^Edit hand 4: Ana & Ben \+1 \(bags\) bid 10, took 11/);

    await pressButtons('Enter bids', '2', 'Blind nil', '2', '9');
    await pressButtons('Enter tricks', '2', '0', '2', 'Save hand', 'Finish match');

    await expectWinner('Ana & Ben', 780);
  });

  test('a bid survives a restart in the middle of a hand', async () => {
    const services = await openMatch(buildSheetMatch('wizard', 3));
    await pressButtons('Enter bids', '1');

    await renderApp(services);
    await pressButton(/^Wizard,/);

    expectButton(/^Ben, total 0, Bid 1/);
  });

  test('unsaved tricks survive a restart', async () => {
    const services = await openMatch(buildSheetMatch('spades', 3, { hands: ['4 | 4 | 4'] }));
    await pressButtons('Enter tricks', '7');

    await renderApp(services);
    await pressButtons(/^Spades,/, 'Enter tricks');

    expect(screen.getByRole('radio', { name: 'Tricks of Ben: 7' })).toBeOnTheScreen();
  });

  test('Cancel discards unsaved tricks', async () => {
    await openMatch(buildSheetMatch('spades', 3, { hands: ['4 | 4 | 4'] }));
    await pressButtons('Enter tricks', '7', 'Cancel', 'Enter tricks');

    expect(screen.getByRole('radio', { name: 'Tricks of Ben: not entered' })).toBeOnTheScreen();
  });

  test('a deck with fewer cards than players takes no bid', async () => {
    const builder = new RecordBuilder();
    const hands = { sequence: 'rising', maxHandSize: 1, deckSize: 2 };
    const scoreSheet = { kind: 'bids', formula: { kind: 'exactOrPenalty' }, hands };
    const game = builder.addGame({ name: 'Tiny deck', scoreSheet });
    addSheetMatch(builder, { game, competitors: builder.addPlayers('Ana', 'Ben', 'Carla') });
    await openMatch({ builder });

    expect(screen.getByText(/^A deck of 2 cards can’t be dealt/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enter bids' })).toBeNull();
  });

  test('a saved bid is announced with the next bidder', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await openMatch(buildSheetMatch('wizard', 3));
    await pressButtons('Enter bids', '1');

    expect(announce).toHaveBeenCalledWith('Ben: Bid 1. Saved. Carla is next.');
  });

  test('a hand of one card offers no key for two tricks', async () => {
    await openMatch(buildSheetMatch('wizard', 3, { hands: ['1 | 0 | 0'] }));
    await pressButton('Enter tricks');

    const keys = getFrontLayer().getAllByRole('button', { name: /^\d+$/ });
    expect(keys.map((key) => key.props.accessibilityLabel)).toEqual(['0', '1']);
  });

  test('tricks that do not add up get a warning, and can be saved', async () => {
    await openMatch(buildSheetMatch('wizard', 2, { hands: ['1 | 0'] }));
    await pressButtons('Enter tricks', '1', '1', 'Save round');
    expect(screen.getByText('The tricks add up to 2, not 1.')).toBeOnTheScreen();
    await pressButton('Save anyway');

    expectButton(/^Edit round 1: Ana \+30 .*, Ben −10/);
  });

  test('undo takes back the tricks and keeps the bids', async () => {
    await openMatch(buildSheetMatch('wizard', 2, { hands: ['1 | 0'] }));
    await pressButtons('Enter tricks', '0', 'Save round', 'Undo last change');

    expectButton(/^Ana, total 0, Bid 1/);
  });

  test('tricks are kept when the sheet is dismissed', async () => {
    await openMatch(buildSheetMatch('spades', 3, { hands: ['4 | 4 | 4'] }));
    await pressButtons('Enter tricks', '7');
    fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');
    await pressButton('Enter tricks');

    expect(screen.getByRole('radio', { name: 'Tricks of Ben: 7' })).toBeOnTheScreen();
  });

  test('a dismissed correction is dropped once the tricks have changed', async () => {
    await openMatch(buildSheetMatch('spades', 2, { hands: ['4 | 4'] }));
    await pressButtons('Enter tricks', '7', 'Save hand', /^Edit hand 1/, '2');
    fireEvent(screen.getByTestId('sheet'), 'accessibilityEscape');
    await pressButtons('Undo last change', 'Enter tricks');

    expect(screen.getByRole('radio', { name: 'Tricks of Ana: not entered' })).toBeOnTheScreen();
  });

  test('a full match takes no further bid', async () => {
    const { builder, match } = buildSheetMatch('spades', 2, { hands: ['4/6 | 4/7'] });
    const scores = { a: { points: 1, expression: '1'.padEnd(119, '+0') } };
    const deletedRounds = Array.from({ length: 2_500 }, (_, index) => ({
      id: `deleted-${index}`,
      createdAt: index,
      deleted: true,
      scores,
    }));
    builder.records.matches = [{ ...match, rounds: [...deletedRounds, ...match.rounds] }];
    await openMatch({ builder });
    await pressButton(/^Ana, total/);

    expect(screen.getByText(/^This match is full/)).toBeOnTheScreen();
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('a cleared hand comes back with undo', async () => {
    await openMatch(buildSheetMatch('wizard', 2, { hands: ['1/1 | 0/0', '2/2 | 0/0'] }));
    await pressButtons(/^Edit round 1/, 'Clear round');
    expect(screen.getByText('Round 1 of 20 · 1 card')).toBeOnTheScreen();
    await pressButton('Undo');

    expectButton(/^Ana, total 70/);
  });

  test('Oh Hell warns if the bids add up to the hand', async () => {
    await openMatch(buildSheetMatch('ohHell', 3));
    await pressButtons('Enter bids', '4', '4', '2');

    expect(screen.getByText(/^The bids add up to the hand. Ana should/)).toBeOnTheScreen();
  });

  test('a Skull King bonus is typed for an exact bid', async () => {
    await openMatch(buildSheetMatch('skullKing', 2, { hands: ['0 | 1'] }));
    await pressButtons('Enter tricks', '1');
    await pressControl('radio', 'Bonus');
    await pressKeys('30');
    await pressButton('Save round');

    expectButton(/^Edit round 1: Ana \+10 .*, Ben \+50/);
  });

  test('each player of an unnamed side bids', async () => {
    const builder = new RecordBuilder();
    const competitors = ['us', 'them'].map((key) => ({ label: { key }, memberIds: [] }));
    addSheetMatch(builder, { game: 'spades', competitors });
    await openMatch({ builder });
    await pressButtons('Enter bids', '3', 'Nil', '4', '2');

    expectButton(/^Us, total 0, 0 bags, Us 1: Bid 2, Us 2: Nil, Us 1 deals/);
  });
});

describe('categories', () => {
  test('Yahtzee is played to its winner, with a correction that earns the bonus', async () => {
    const columns = [
      [2, 6, 9, 12, 15, 18, 20, 0, 25, 30, 40, 50, null, 1],
      [3, 6, 9, 12, 15, 18, 30, 30, 25, 30, 40, 50],
    ];
    await openMatch(buildSheetMatch('yahtzee', 2, { columns }));

    await pressButtons('Chance, Ana: empty', '22');
    expect(screen.getByText('Turn 13 of 13 · Ben to play')).toBeOnTheScreen();
    await pressButtons('Ones, Ana: 2', '3');
    expect(screen.getByLabelText('Bonus at 63, Ana: +35')).toBeOnTheScreen();
    await pressButtons('Chance, Ben: empty', '30', 'Finish match');

    await expectWinner('Ana', 385);
  });

  test('Twos offers only its legal values', async () => {
    await openMatch(buildSheetMatch('yahtzee', 2));
    await pressButton('Twos, Ana: empty');

    const keys = getFrontLayer().getAllByRole('button', { name: /^\d+$/ });
    expect(keys.map((key) => Number(key.props.accessibilityLabel))).toEqual([0, 2, 4, 6, 8, 10]);
  });

  test('Next saves a cell and opens the next empty one', async () => {
    await openMatch(buildSheetMatch('wingspan', 2, { columns: [[], [40]] }));
    await pressButtons('Enter scores', '7', 'Next', '5', 'Save');

    expectButton('Birds, Ana: 7');
    expectButton('Bonus cards, Ana: 5');
  });

  test('a negative value in a row without them gets an error', async () => {
    await openMatch(buildSheetMatch('sevenWonders', 3));
    await pressButton('Science, Ben: empty');
    await pressKeys('±4');
    await pressButton('Save');

    expect(screen.getByText('This row has no negative points.')).toBeOnTheScreen();
  });

  test('undo refills a cell that was emptied', async () => {
    await openMatch(buildSheetMatch('yahtzee', 2, { columns: [[3]] }));
    await pressButtons('Ones, Ana: 3', 'Empty this box');
    expectButton('Ones, Ana: empty');
    await pressButton('Undo last change');

    expectButton('Ones, Ana: 3');
  });
});

describe('a finished match', () => {
  test('correcting a hand changes its winner', async () => {
    await openMatch(buildSheetMatch('wizard', 2, { hands: ['1/1 | 1/0'], isFinished: true }));
    await pressButtons('Correct scores', /^Edit round 1/, '0');
    await pressControl('radio', 'Tricks of Ben: 0');
    await pressButtons('1', 'Save round');

    await expectWinner('Ben', 30);
  });

  test('correcting a cell changes its winner', async () => {
    await openMatch(buildSheetMatch('yahtzee', 2, { columns: [[3], [2]], isFinished: true }));
    await pressButtons('Correct scores', 'Ones, Ben: 2', '5');

    await expectWinner('Ben', 5);
  });

  test('its bids are in the statistics of its game', async () => {
    const hands = ['1/1 | 1/0', '1/2 | 0/0'];
    await renderOfflineApp(
      buildSheetMatch('wizard', 2, { hands, isFinished: true }).builder.records,
    );
    await openTab('Stats');
    await pressButton(/^Wizard, Played/);

    expect(screen.getByLabelText('Bids made: 50%, 1 of 2')).toBeOnTheScreen();
  });
});
