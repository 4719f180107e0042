import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { finishMatch } from '../../src/domain/match/edits';
import {
  fillField,
  getFrontLayer,
  pressButton,
  pressButtons,
  pressControl,
  renderOfflineApp,
} from '../support/app';
import { getResultLabels, getRoundLabels, openLiveMatch } from '../support/liveMatchActions';
import { finishMatchEarly, pickMenuItem, typePlayerNames } from '../support/matchActions';
import { createFillerRounds, NOW } from '../support/sampleRecords';

const WEEK_MS = 7 * 86_400_000;

/** Ana has 60, Ben 40 and Carla 25 after two rounds, in a match from last week. Eva is not in it. */
async function openMatch(status) {
  const builder = new RecordBuilder({ now: NOW });
  const [ana, ben, carla] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Eva');
  builder.addMatch({
    game: builder.addGame('dominoes'),
    competitors: [ana, ben, carla],
    rounds: [
      [50, 30, 20],
      [10, 10, 5],
    ],
    startedAt: NOW - WEEK_MS,
    status,
  });
  await renderOfflineApp(builder.records, { getNow: () => NOW });
  await pressButton(/^Dominoes,/);
}

describe('Edit match', () => {
  async function openEditMatch() {
    await openMatch('active');
    await pickMenuItem('Edit match');
  }

  async function saveEvaAsLateJoiner() {
    await openEditMatch();
    await pressButtons(
      'Add a player',
      'Add Eva',
      /^25, The total of whoever is last/,
      'Save changes',
    );
  }

  test('a player joins with the lowest total', async () => {
    await saveEvaAsLateJoiner();

    expect(screen.getByRole('button', { name: /^Eva, total 25/ })).toBeOnTheScreen();
  });

  test('Undo reverts a saved edit', async () => {
    await saveEvaAsLateJoiner();

    await pressButton('Undo');

    expect(screen.queryByRole('button', { name: /^Eva, total/ })).toBeNull();
  });

  test('a typed name takes over the scores of the player that it replaces', async () => {
    await openEditMatch();
    await pressButtons(/^Ben, 40/, 'Replace');
    await typePlayerNames('Femi');
    await pressButton('Save changes');

    expect(screen.getByRole('button', { name: /^Femi, total 40/ })).toBeOnTheScreen();
  });

  test('the target can be lowered', async () => {
    await openEditMatch();
    await fillField('Target score', '70');
    await pressButton('Save changes');

    expect(screen.getByText(/^First to 70/)).toBeOnTheScreen();
  });

  test('the deal goes to the chosen player', async () => {
    await openEditMatch();
    await pressButton(/^Ana, 60/);
    await pressButton('Ana deals now');
    await pressButton('Save changes');

    expect(screen.getByText(/Ana deals$/)).toBeOnTheScreen();
  });

  test('notes that were written during play are in the result', async () => {
    await openEditMatch();
    await fillField('Notes', 'On the porch');
    await pressButton('Save changes');
    await finishMatchEarly();

    expect(screen.getByText('On the porch')).toBeOnTheScreen();
  });

  test('the header undoes the last step before saving', async () => {
    await openEditMatch();
    await pressButton(/^Ana, 60/);
    await pressButton('Mark as left');
    expect(screen.getByText('60 · Left after round 2')).toBeOnTheScreen();

    await pressButton('Undo last step');

    expect(screen.getByRole('button', { name: 'Ana, 60' })).toBeOnTheScreen();
  });

  test('leaving with a moved seat asks first', async () => {
    await openEditMatch();
    await pressButton(/^Ana, 60/);
    await pressButton('Move down');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

test.each(['wizard', 'yahtzee', 'scrabble', 'catan'])(
  'the score sheet of %s takes a new line-up',
  async (templateKey) => {
    const builder = new RecordBuilder({ now: NOW });
    const competitors = builder.addPlayers('Ana', 'Ben', 'Carla', 'Eva').slice(0, 3);
    const game = builder.addGame(templateKey);
    builder.addMatch({ game, competitors, status: 'active' });
    await renderOfflineApp(builder.records, { getNow: () => NOW });
    await pressButton(new RegExp(`^${game.name},`));
    await pickMenuItem('Edit match');
    await pressButtons('Add a player', 'Add Eva', /^Eva,/, 'Starting total');
    await fillField('Another total', '7');
    await pressButtons('Use this total', /^Ana,/, 'Mark as left', 'Save changes');

    await pickMenuItem('Finish match');

    expect(getFrontLayer().getByRole('heading', { name: 'Eva wins' })).toBeOnTheScreen();
  },
);

describe('a finished match', () => {
  async function saveReversedOrder() {
    await openMatch('finished');
    await pickMenuItem('Change result');
    await pressControl('radio', 'Order');
    await pressButtons('Place Carla next', 'Place Ben next');
    expect(getFrontLayer().getByRole('heading', { name: 'Carla wins' })).toBeOnTheScreen();
    await pressButton('Save result');
  }

  test('takes a finishing order', async () => {
    await saveReversedOrder();

    expect(getResultLabels()).toEqual(['1st, Carla, 25', '2nd, Ben, 40', '3rd, Ana, 60']);
  });

  test('keeps its date and duration when its result changes', async () => {
    await saveReversedOrder();

    expect(screen.getByText('3 Jun 2026 · 10 min')).toBeOnTheScreen();
  });

  test('gets its winner from a score that is corrected in place', async () => {
    await openMatch('finished');
    await pressButton('Correct scores');
    await pressButton(/^Edit round 1/);
    await pressButton('5');
    await pressButton('Save round');

    expect(screen.getByRole('heading', { name: 'Ben wins' })).toBeOnTheScreen();
  });

  test.each([
    ['scrabble', [/^Edit turn 1/, '2', 'Save']],
    ['truco', [/^Edit score: Ana/, '2', 'Save']],
  ])('of %s gets its winner from a corrected score', async (templateKey, labels) => {
    await openLiveMatch(templateKey, {
      rounds: [[9, 4]],
      prepare: ({ context }, match) => finishMatch(match, {}, context.now),
    });

    await pressButtons('Correct scores', ...labels);

    expect(getResultLabels()).toEqual(['1st, Ben, 4', '2nd, Ana, 2']);
  });

  test('keeps its duration when it is reopened and finished a week later', async () => {
    await openMatch('finished');
    await pickMenuItem('Reopen');
    await finishMatchEarly();

    expect(screen.getByText('3 Jun 2026 · 10 min')).toBeOnTheScreen();
  });
});

test('a typed name with other spacing is the player who is already in the match', async () => {
  await openLiveMatch('dominoes', { names: ['Mary Ann', 'Ben'] });
  await pickMenuItem('Edit match');
  await pressButton('Add a player');

  await typePlayerNames('Mary  Ann');

  expect(getFrontLayer().getByRole('alert')).toHaveTextContent(/^Mary Ann is already/);
});

test('undo restores a deleted round in a full match', async () => {
  const deletedRounds = createFillerRounds({ deleted: true });
  await openLiveMatch('dominoes', {
    rounds: [[9, 4]],
    prepare: (_builder, match) => ({ ...match, rounds: [...deletedRounds, ...match.rounds] }),
  });
  await pressButton(/^Edit round 1/);
  await pressButton('Delete round');
  expect(getRoundLabels()).toEqual([]);

  await pressButton('Undo last change');

  expect(getRoundLabels()).toEqual(['Edit round 1: Ana 9, Ben 4']);
});
