import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { addFixtureMatch, getProgress } from '../../dev/sample/championships';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { getFrontLayer, pressButton, pressControl, renderOfflineApp } from '../support/app';
import { getResultLabels, openLiveMatch } from '../support/liveMatchActions';
import { addRound, finishMatchEarly, pickMenuItem } from '../support/matchActions';

test('a match ends for the side that drops to the loss threshold', async () => {
  await openLiveMatch({
    name: 'Slide',
    targetScore: 500,
    lossThreshold: -200,
    allowNegative: true,
  });
  await addRound(180, '-210');

  expect(getFrontLayer().getByRole('heading', { name: 'Ana wins' })).toBeOnTheScreen();
});

test('the winner is announced', async () => {
  await openLiveMatch('dominoes');
  await addRound(0, 100);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ben wins');
});

test('"Keep playing" dismisses the prompt until the rounds change', async () => {
  await openLiveMatch('dominoes');
  await addRound(100);
  await pressButton('Keep playing');
  expect(screen.queryByText('Finish?')).toBeNull();

  await addRound(1);

  expect(screen.getByText('Finish?')).toBeOnTheScreen();
});

test('choosing one of two tied leaders ranks the other second', async () => {
  await openLiveMatch({ name: 'Fifty', targetScore: 50 }, { names: ['Ana', 'Ben', 'Carla'] });
  await addRound(50, 50, 40);
  expect(screen.getByText('Ana and Ben win')).toBeOnTheScreen();

  await pressButton('Change winner');
  await pressControl('checkbox', 'Ben won');
  await pressButton('Finish match');

  expect(getResultLabels()).toEqual(['1st, Ben, 50', '2nd, Ana, 50', '3rd, Carla, 40']);
});

test('a match without rounds can finish with no winner', async () => {
  await openLiveMatch('board');
  await finishMatchEarly();

  expect(screen.getByRole('button', { name: 'Rematch' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'No winner' })).toBeOnTheScreen();
});

test('finishing removes an earlier toast and its Undo', async () => {
  await openLiveMatch('dominoes', {
    rounds: [
      [10, 5],
      [0, 50],
    ],
  });
  await pressButton(/^Edit round 2/);
  await pressButton('Delete round');
  expect(screen.getByText('Round 2 deleted')).toBeOnTheScreen();

  await finishMatchEarly();

  expect(screen.getByRole('heading', { name: 'Ana wins' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a win is celebrated', async () => {
  await openLiveMatch('dominoes');
  await addRound(100);

  await pressButton('Finish match');

  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('cancelling an unscored fixture makes it ready to play again', async () => {
  const builder = new RecordBuilder();
  const entrants = builder.addPlayers('Ana', 'Ben', 'Carla');
  const championship = builder.addChampionship({ game: builder.addGame('dominoes'), entrants });
  const [fixture] = getProgress(builder, championship).fixtures;
  addFixtureMatch(builder, championship, fixture, { status: 'active' });
  await renderOfflineApp(builder.records);
  await pressButton(/^Dominoes,/);
  expect(screen.getByRole('button', { name: /Family Cup/ })).toBeOnTheScreen();

  await pickMenuItem('Cancel match');
  await pressControl('radio', 'Championships');
  await pressButton(/^Family Cup/);

  expect(screen.queryByText('In play')).toBeNull();
  expect(screen.getByRole('button', { name: /^Play next fixture/ })).toBeOnTheScreen();
});

test('a scored match cannot be cancelled', async () => {
  await openLiveMatch('dominoes');
  await addRound(5);

  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: 'Cancel match' })).toBeNull();
});

test('abandoning can be undone', async () => {
  await openLiveMatch('dominoes');
  await pickMenuItem('Abandon match');
  expect(screen.queryByText('In play')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('In play')).toBeOnTheScreen();
});
