import { screen } from '@testing-library/react-native';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import {
  fillField,
  getFrontLayer,
  openTab,
  pressButton,
  pressControl,
  renderOfflineApp,
} from '../support/app';
import { addRound } from '../support/matchActions';
import { pressRowAction } from '../support/rosterActions';

let builder, ana, ben;

beforeEach(() => {
  builder = new RecordBuilder();
  [ana, ben] = builder.addPlayers('Ana', 'Ben');
});

const addWin = (game) => builder.addMatch({ game, competitors: [ana, ben], rounds: [[100, 0]] });

async function openGamesTab() {
  await renderOfflineApp(builder.records);
  await openTab('Games');
}

test('the Games tab filters by kind', async () => {
  await openGamesTab();

  await pressControl('tab', 'Dominoes');

  expect(screen.getAllByRole('button', { name: /^Play / })).toHaveLength(4);
});

test('an older copy takes the ready-made rules on request', async () => {
  const spades = builder.addGame('spades');
  Object.assign(spades, { scoreSheet: { kind: 'rounds' }, targetScore: 300 });
  addWin(spades);
  await openGamesTab();

  await pressRowAction('Spades', 'Use the ready-made rules');

  await pressButton(/^Spades, /);
  expect(screen.getByText(/every tenth bag costs 100\. Nil wins/)).toBeOnTheScreen();
});

test('two games of one name are merged into one with all the matches', async () => {
  addWin(builder.addGame({ name: 'Pishti' }));
  addWin(builder.addGame({ name: 'pishti' }));
  await openGamesTab();

  await pressButton('Merge');
  await pressButton(/^Merge into /);

  expect(screen.getByRole('button', { name: /^pishti, /i })).toHaveTextContent(
    /2 matches · Ana leads/,
  );
});

describe('with a stored copy of Dominoes', () => {
  let dominoes;

  beforeEach(() => {
    dominoes = builder.addGame('dominoes');
  });

  test("editing a game does not change an active match's rules", async () => {
    builder.addMatch({ game: dominoes, competitors: [ana, ben], status: 'active' });
    await openGamesTab();
    await pressRowAction('Dominoes', 'Edit rules');
    await fillField('Target score', '500');
    await pressButton('Save game');
    expect(screen.getByRole('button', { name: /^Dominoes, .* 500$/ })).toBeOnTheScreen();

    await openTab('Matches');
    await pressButton(/^Dominoes/);
    await addRound(100, 0);

    expect(getFrontLayer().getByRole('heading', { name: 'Ana wins' })).toBeOnTheScreen();
  });

  test('an edited preset is listed once, with its new rule', async () => {
    await openGamesTab();
    await fillField('Search games', 'hearts');

    await pressRowAction('Hearts', 'Edit rules');
    await fillField('Target score', '50');
    await pressButton('Save game');

    expect(screen.getByRole('button', { name: /^Hearts, / })).toHaveAccessibleName(
      /Lowest score wins when someone reaches 50/,
    );
  });

  test("New Match's picker puts recently played games first", async () => {
    builder.addMatch({
      game: dominoes,
      competitors: [ana, ben],
      startedAt: builder.context.now - 2_000,
    });
    builder.addMatch({ game: builder.addGame('uno'), competitors: [ana, ben] });
    await renderOfflineApp(builder.records);

    await pressButton('New match');
    await pressButton(/Change game$/);

    const [firstOption, secondOption] = getFrontLayer().getAllByRole('radio');
    expect(firstOption).toHaveAccessibleName('Uno');
    expect(secondOption).toHaveAccessibleName('Dominoes');
  });

  test('a duplicate is a separate game with a numbered name', async () => {
    await openGamesTab();

    await pressRowAction('Dominoes', 'Duplicate');
    await pressButton('Save game');

    expect(screen.getByRole('button', { name: 'Play Dominoes' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play Dominoes 2' })).toBeOnTheScreen();
  });

  test('a game that has matches is archived, not deleted', async () => {
    builder.addMatch({ game: dominoes, competitors: [ana, ben] });
    await openGamesTab();
    await pressRowAction('Dominoes', 'Edit rules');
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();

    await pressButton('Archive');

    expect(screen.queryByRole('button', { name: 'Play Dominoes' })).toBeNull();
  });
});
