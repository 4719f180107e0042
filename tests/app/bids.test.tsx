import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import {
  getFrontLayer,
  openTab,
  pressButton,
  pressButtons,
  pressControl,
  renderApp,
  renderOfflineApp,
} from '../support/app';
import {
  dismissSheet,
  expectButton,
  expectWinner,
  openSheetMatch,
} from '../support/liveMatchActions';
import { pressKeys } from '../support/matchActions';
import { addTinyDeckGame, createFillerRounds, UNNAMED_SIDES } from '../support/sampleRecords';
import { addSheetMatch, buildSheetMatch } from '../support/sheetMatches';

test('a corrected bid moves the bag penalty to a later hand', async () => {
  const hands = ['nil/0 4/9 | 2/2 2/2', 'nil/0 4/9 | 2/2 2/2', 'nil/0 9/9 | 2/2 2/2'];
  await openSheetMatch(buildSheetMatch('spades', 'pairs', { hands }));
  expectButton(/^Edit hand 2: Ana & Ben \+45 \(bags\)/);

  await pressButton(/^Edit hand 1/);
  await pressControl('radio', 'Bids');
  await pressControl('radio', 'Bid of Ben: 4');
  await pressButtons('5', 'Save hand');

  expectButton(/^Edit hand 2: Ana & Ben \+145/);
});

test('Spades is played to its winner', async () => {
  const hands = ['nil/0 5/9 | 2/2 2/2', 'nil/0 4/9 | 2/2 2/2', 'nil/0 9/9 | 2/2 2/2'];
  await openSheetMatch(buildSheetMatch('spades', 'pairs', { hands }));

  // Diego deals, so Ana bids first. The last player's tricks are offered.
  await pressButtons('Enter bids', '5', '1', '5', '1');
  await pressButtons('Enter tricks', '6', '1', '5', 'Save hand');
  expectButton(/^Edit hand 4: Ana & Ben \+1 \(bags\) bid 10, took 11/);
  await pressButtons('Enter bids', '2', 'Blind nil', '2', '9');
  await pressButtons('Enter tricks', '2', '0', '2', 'Save hand', 'Finish match');

  await expectWinner('Ana & Ben', 780);
});

test('a bid survives a restart in the middle of a hand', async () => {
  const services = await openSheetMatch(buildSheetMatch('wizard', 3));
  await pressButtons('Enter bids', '1');

  await renderApp(services);
  await pressButton(/^Wizard,/);

  expectButton(/^Ben, total 0, Bid 1/);
});

test('unsaved tricks survive a restart', async () => {
  const services = await openSheetMatch(buildSheetMatch('spades', 3, { hands: ['4 | 4 | 4'] }));
  await pressButtons('Enter tricks', '7');

  await renderApp(services);
  await pressButtons(/^Spades,/, 'Enter tricks');

  expect(screen.getByRole('radio', { name: 'Tricks of Ben: 7' })).toBeOnTheScreen();
});

test('Cancel discards unsaved tricks', async () => {
  await openSheetMatch(buildSheetMatch('spades', 3, { hands: ['4 | 4 | 4'] }));
  await pressButtons('Enter tricks', '7', 'Cancel', 'Enter tricks');

  expect(screen.getByRole('radio', { name: 'Tricks of Ben: not entered' })).toBeOnTheScreen();
});

test('a deck with fewer cards than players takes no bid', async () => {
  const builder = new RecordBuilder();
  const game = addTinyDeckGame(builder);
  addSheetMatch(builder, { game, competitors: builder.addPlayers('Ana', 'Ben', 'Carla') });
  await openSheetMatch({ builder });

  expect(screen.getByText(/^A deck of 2 cards can’t be dealt/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Enter bids' })).toBeNull();
});

test('a saved bid is announced with the next bidder', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openSheetMatch(buildSheetMatch('wizard', 3));
  await pressButtons('Enter bids', '1');

  expect(announce).toHaveBeenCalledWith('Ben: Bid 1. Saved. Carla is next.');
});

test('a hand of one card offers no key for two tricks', async () => {
  await openSheetMatch(buildSheetMatch('wizard', 3, { hands: ['1 | 0 | 0'] }));
  await pressButton('Enter tricks');

  const keys = getFrontLayer().getAllByRole('button', { name: /^\d+$/ });
  expect(keys.map((key) => key.props.accessibilityLabel)).toEqual(['0', '1']);
});

test('tricks that do not add up are saved after a warning', async () => {
  await openSheetMatch(buildSheetMatch('wizard', 2, { hands: ['1 | 0'] }));
  await pressButtons('Enter tricks', '1', '1', 'Save round');
  expect(screen.getByText('The tricks add up to 2, not 1.')).toBeOnTheScreen();
  await pressButton('Save anyway');

  expectButton(/^Edit round 1: Ana \+30 .*, Ben −10/);
});

test('undo returns a saved hand to its bids', async () => {
  await openSheetMatch(buildSheetMatch('wizard', 2, { hands: ['1 | 0'] }));
  await pressButtons('Enter tricks', '0', 'Save round', 'Undo last change');

  expectButton(/^Ana, total 0, Bid 1/);
});

test('tricks are kept when the sheet is dismissed', async () => {
  await openSheetMatch(buildSheetMatch('spades', 3, { hands: ['4 | 4 | 4'] }));
  await pressButtons('Enter tricks', '7');
  dismissSheet();
  await pressButton('Enter tricks');

  expect(screen.getByRole('radio', { name: 'Tricks of Ben: 7' })).toBeOnTheScreen();
});

test('a dismissed correction is dropped once the tricks have changed', async () => {
  await openSheetMatch(buildSheetMatch('spades', 2, { hands: ['4 | 4'] }));
  await pressButtons('Enter tricks', '7', 'Save hand', /^Edit hand 1/, '2');
  dismissSheet();
  await pressButtons('Undo last change', 'Enter tricks');

  expect(screen.getByRole('radio', { name: 'Tricks of Ana: not entered' })).toBeOnTheScreen();
});

test('a full match takes no further bid', async () => {
  const { builder, match } = buildSheetMatch('spades', 2, { hands: ['4/6 | 4/7'] });
  const deletedRounds = createFillerRounds({ deleted: true });
  builder.records.matches = [{ ...match, rounds: [...deletedRounds, ...match.rounds] }];
  await openSheetMatch({ builder });
  await pressButton(/^Ana, total/);

  expect(screen.getByText(/^This match is full/)).toBeOnTheScreen();
  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('undo restores a cleared hand', async () => {
  await openSheetMatch(buildSheetMatch('wizard', 2, { hands: ['1/1 | 0/0', '2/2 | 0/0'] }));
  await pressButtons(/^Edit round 1/, 'Clear round');
  expect(screen.getByText('Round 1 of 20 · 1 card')).toBeOnTheScreen();
  await pressButton('Undo');

  expectButton(/^Ana, total 70/);
});

test('Oh Hell warns if the bids add up to the hand', async () => {
  await openSheetMatch(buildSheetMatch('ohHell', 3));
  await pressButtons('Enter bids', '4', '4', '2');

  expect(screen.getByText(/^The bids add up to the hand. Ana should/)).toBeOnTheScreen();
});

test('a Skull King bonus is typed for an exact bid', async () => {
  await openSheetMatch(buildSheetMatch('skullKing', 2, { hands: ['0 | 1'] }));
  await pressButtons('Enter tricks', '1');
  await pressControl('radio', 'Bonus');
  await pressKeys('30');
  await pressButton('Save round');

  expectButton(/^Edit round 1: Ana \+10 .*, Ben \+50/);
});

test('each player of an unnamed side bids', async () => {
  const builder = new RecordBuilder();
  addSheetMatch(builder, { game: 'spades', competitors: UNNAMED_SIDES });
  await openSheetMatch({ builder });
  await pressButtons('Enter bids', '3', 'Nil', '4', '2');

  expectButton(/^Us, total 0, 0 bags, Us 1: Bid 2, Us 2: Nil, Us 1 deals/);
});

describe('a finished match', () => {
  test('correcting a hand changes its winner', async () => {
    await openSheetMatch(buildSheetMatch('wizard', 2, { hands: ['1/1 | 1/0'], isFinished: true }));
    await pressButtons('Correct scores', /^Edit round 1/, '0');
    await pressControl('radio', 'Tricks of Ben: 0');
    await pressButtons('1', 'Save round');

    await expectWinner('Ben', 30);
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
