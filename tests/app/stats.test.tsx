import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { createOfflineServices } from '../../dev/memory/offlineServices';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { openTab, pickOption, pressButton, pressControl, renderOfflineApp } from '../support/app';
import { pickMenuItem } from '../support/matchActions';

/** Ana won Hearts today. Ben won Rummy 500 yesterday and the day before. */
function buildHistory() {
  const builder = new RecordBuilder();
  const [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
  const [hearts, rummy] = [builder.addGame('hearts'), builder.addGame('rummy500')];
  const addResult = (game, totals, dayCount) =>
    builder.addMatch({
      game,
      competitors: [ana, ben],
      rounds: [totals],
      startedAt: dayjs().subtract(dayCount, 'day').valueOf(),
    });
  addResult(rummy, [300, 510], 2);
  addResult(rummy, [420, 505], 1);
  const heartsMatch = addResult(hearts, [36, 109], 0);
  return { builder, records: builder.records, ana, ben, carla, diego, hearts, rummy, heartsMatch };
}

async function openStats(records = buildHistory().records, overrides = {}) {
  await renderOfflineApp(records, overrides);
  await openTab('Stats');
}

async function expectLabels(...labels) {
  for (const label of labels) expect(await screen.findByLabelText(label)).toBeOnTheScreen();
}

test('without a finished match the empty state replaces the export', async () => {
  await openStats({});
  expect(await screen.findByText('Finish a match to see statistics.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export report' })).toBeNull();
});

test('under "All games" average and best are labelled as those of the most played game', async () => {
  await openStats();
  await expectLabels('Played: 3', 'Average: 507.5', 'Best: 510');
  expect(screen.getByText(/^Average and best are of Rummy 500\./)).toBeOnTheScreen();
});

test('under "All games" the chart shows the most played game alone', async () => {
  await openStats();
  await expectLabels(/^Scores over time: 2 matches, from 505 to 510 points/);
});

test('under "All games" each game has its own metrics', async () => {
  await openStats();
  await expectLabels('Hearts, Played 1, Wins 0, Win rate 0%, Average 109, Best 109');
});

test('a game filter applies to the rankings', async () => {
  await openStats();
  await pickOption('Game: All games', 'Hearts');
  await pressControl('radio', 'Rankings');
  await expectLabels('1st, Ana, 1 win in 1 match, 100% won');
});

test('a row of the rankings opens its overview under the same filter', async () => {
  await openStats();
  await pickOption('Game: All games', 'Hearts');
  await pressControl('radio', 'Rankings');
  await pressButton(/^1st, Ana, /);
  await expectLabels('Player or team: Ana', 'Best: 36', 'Wins by game: Hearts, 1 win');
});

test('the rankings can be ordered by rating', async () => {
  await openStats();
  await pressControl('radio', 'Rankings');
  await pressControl('radio', 'By rating');
  await expectLabels(/^1st, Ben, rating 1,512, /, /^2nd, Ana, rating 1,488, /);
});

test('"Show more" lists the ranks after the first ten', async () => {
  const { builder, records, hearts } = buildHistory();
  const competitors = builder.addPlayers(...'Eva Femi Gus Hana Ines Jo Kai Lena Zoe'.split(' '));
  builder.addMatch({ game: hearts, competitors, winnerSeats: [0] });
  await openStats(records);
  await pressControl('radio', 'Rankings');
  await expectLabels(/, Lena, /);
  expect(screen.queryByLabelText(/, Zoe, /)).toBeNull();

  await pressButton('Show more: Rankings');

  await expectLabels(/, Zoe, /);
});

test('a result that was recorded today for yesterday does not count today', async () => {
  const { records } = buildHistory();
  const yesterdayMatch = records.matches[1];
  yesterdayMatch.updatedAt = Date.now();
  yesterdayMatch.editedAt = { ...yesterdayMatch.editedAt, result: Date.now() };
  await openStats(records);
  await pickOption('Period: All time', 'Today');
  await expectLabels('Played: 1', 'Wins: 0');
});

test('filters without a match can be cleared', async () => {
  await openStats();
  await pickOption('Game: All games', 'Rummy 500');
  await pickOption('Period: All time', 'Today');
  await pressButton('Clear filters');
  await expectLabels('Played: 3');
});

test('a championship filter counts only its matches', async () => {
  const { builder, records, ana, ben, carla, hearts, heartsMatch } = buildHistory();
  const championship = builder.addChampionship({
    game: hearts,
    entrants: [ana, ben, carla],
    format: { kind: 'series' },
  });
  heartsMatch.championshipId = championship.id;
  await openStats(records);
  await pickOption(/^Championship/, 'Family Cup');
  await expectLabels('Played: 1', 'Average: 109');
});

test('deleting the only win of a player changes the overview and the rankings', async () => {
  await openStats();
  await pickOption(/^Player or team/, 'Ana');
  await pickOption('Chart of: Rummy 500', 'Hearts');
  await pressButton(/^Open match: Won with 36, Hearts/);
  await pickMenuItem('Delete match');

  await expectLabels('Played: 2', 'Wins: 0');
  await pressControl('radio', 'Rankings');
  await expectLabels('2nd, Ana, 0 wins in 2 matches, 0% won');
});

test('the arrows under the chart step through its matches', async () => {
  await openStats();
  await pressButton('Previous match');
  await expectLabels(/^Open match: Won with 510, Rummy 500/);
});

test('"Stats" on a player who only plays in teams shows the "In teams" card', async () => {
  const { builder, records, ana, ben, carla, diego, rummy } = buildHistory();
  const competitors = [builder.addTeam([carla, diego]), builder.addTeam([ana, ben])];
  builder.addMatch({ game: rummy, competitors, rounds: [[520, 310]] });
  await openStats(records);
  await openTab('Players & Teams');
  await pressButton(/^Carla, /);
  await pressButton('Stats');

  await expectLabels('Player or team: Carla', 'Wins in teams: 1');
  expect(screen.getByText('Best partner: Diego')).toBeOnTheScreen();
});

test('the selection is kept across tabs after "Stats" on a player opened the tab', async () => {
  await renderOfflineApp(buildHistory().records);
  await openTab('Players & Teams');
  await pressButton(/^Ana, /);
  await pressButton('Stats');
  await pickOption('Player or team: Ana', 'Ben');

  await openTab('Matches');
  await openTab('Stats');

  await expectLabels('Player or team: Ben');
});

test('a failed export can be retried from its message', async () => {
  const sharePdf = jest.fn().mockRejectedValueOnce(new Error('Printing failed'));
  await openStats(undefined, { files: { ...createOfflineServices().files, sharePdf } });

  await pressButton('Export report');
  expect(await screen.findByText('Couldn’t export the report.')).toBeOnTheScreen();
  await pressButton('Try again');

  await waitFor(() => expect(sharePdf).toHaveBeenCalledTimes(2));
});

test('a tap on the running totals of a match shows the totals after that round', async () => {
  const { builder, records, ana, ben, rummy } = buildHistory();
  const rounds = [
    [100, 20],
    [150, 30],
    [260, 40],
  ];
  builder.addMatch({ game: rummy, competitors: [ana, ben], rounds });
  await renderOfflineApp(records);
  await pressButton(/^Rummy 500, Ana won with 510/);

  const chart = await screen.findByRole('img', {
    name: 'Running totals over 3 rounds. Ana 510, Ben 90',
  });
  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 0, locationY: 0 } });

  await expectLabels('Highlight Ana, 0', 'Highlight Ben, 0');
});
