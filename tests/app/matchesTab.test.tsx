import { act, fireEvent, screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { fillField, pressButton, renderOfflineApp } from '../support/app';
import { NOW } from '../support/sampleRecords';

const REPLAY_LABEL = 'Play Dominoes again with Ana and Ben';

let builder, game, ana, ben;

beforeEach(() => {
  builder = new RecordBuilder({ now: NOW });
  game = builder.addGame('dominoes');
  [ana, ben] = builder.addPlayers('Ana', 'Ben');
  builder.addMatch({ game, competitors: [ana, ben], rounds: [[20, 100]], notes: 'On the porch' });
});

const renderRecords = () => renderOfflineApp(builder.records, { getNow: () => NOW });

test('a running match shows its round and the evening’s tally', async () => {
  builder.addMatch({ game, competitors: [ana, ben], rounds: [[5, 0]], status: 'active' });

  await renderRecords();

  expect(await screen.findByText('Round 2 · Tonight 0–1')).toBeOnTheScreen();
});

test('a running match of 12 shows one count of its hidden players', async () => {
  const names = Array.from({ length: 12 }, (_, index) => `Player ${index + 1}`);
  builder.addMatch({ game, competitors: builder.addPlayers(...names), status: 'active' });

  await renderRecords();

  expect(await screen.findByText(/^\+\d/, { includeHiddenElements: true })).toHaveTextContent(
    '+8 more',
  );
});

test('"Play again" uses the current rules of the game', async () => {
  game.targetScore = 250;
  await renderRecords();

  await pressButton(REPLAY_LABEL);

  expect(screen.getByText(/^First to 250/)).toBeOnTheScreen();
});

test('a double tap on "Play again" starts one match', async () => {
  await renderRecords();
  const card = await screen.findByRole('button', { name: REPLAY_LABEL });

  await act(async () => {
    fireEvent.press(card);
    fireEvent.press(card);
  });
  await pressButton('Back');

  expect(screen.getAllByText('Resume')).toHaveLength(1);
});

test('History finds a match by its note', async () => {
  builder.addMatch({ game, competitors: [ana, ben], rounds: [[100, 0]] });
  await renderRecords();
  await pressButton('See all');

  await fillField('Search games, players, notes', 'porch');

  expect(screen.getByRole('button', { name: /^Dominoes, / })).toHaveTextContent(/On the porch/);
});
