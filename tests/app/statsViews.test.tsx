import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryFiles } from '../../dev/memory/memoryFiles';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { openTab, pickOption, pressButton, pressControl, renderOfflineApp } from '../support/app';
import { pickMenuItem } from '../support/matchActions';
import { UNNAMED_SIDES } from '../support/sampleRecords';

/** Ana beat Ben at Rummy 500. Carla & Diego beat Ana & Ben at Canasta. */
function buildHistory() {
  const builder = new RecordBuilder();
  const [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
  const rummy = builder.addGame('rummy500');
  builder.addMatch({ game: rummy, competitors: [ana, ben], rounds: [[510, 300]] });
  const teams = [builder.addTeam([ana, ben]), builder.addTeam([carla, diego])];
  builder.addMatch({
    game: builder.addGame('canasta'),
    competitors: teams,
    rounds: [[900, 5_100]],
    notes: 'By candlelight',
  });
  return { builder, ana, ben, rummy };
}

async function openStats({ records } = buildHistory().builder) {
  const files = {
    ...createMemoryFiles(),
    sharePdf: jest.fn(),
    sharePicture: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
  await renderOfflineApp(records, { files });
  await openTab('Stats');
  return files;
}

async function exportReportText(files) {
  await pressButton('Export report');
  await waitFor(() => expect(files.sharePdf).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Export report', disabled: false });
  return files.sharePdf.mock.calls[0][0].html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}

describe('the rankings', () => {
  test('of a game that was played only in teams lead to the team rankings', async () => {
    await openStats();
    await pressControl('radio', 'Rankings');
    await pickOption(/^Game:/, 'Canasta');

    await pressButton('Show team rankings');

    expect(screen.getByRole('button', { name: /^1st, Carla & Diego/ })).toBeOnTheScreen();
  });

  test('of rotating partners list the individuals', async () => {
    const { builder, rummy } = buildHistory();
    const entrants = builder.records.players;
    const { id } = builder.addChampionship({
      game: rummy,
      entrants,
      format: { kind: 'rotation', roundCount: 3 },
    });
    const competitors = [
      [0, 3],
      [1, 2],
    ].map((pair) => ({ memberIds: pair.map((index) => entrants[index].id) }));
    builder.addMatch({ game: rummy, competitors, rounds: [[500, 0]], championshipId: id });
    await openStats(builder);
    await pressControl('radio', 'Rankings');

    await pickOption(/^Championship/, 'Family Cup');

    expect(screen.getByRole('button', { name: /^1st, Diego, 1 win in 1 match/ })).toBeOnTheScreen();
  });

  test('count team matches only when asked to', async () => {
    await openStats();
    await pressControl('radio', 'Rankings');
    expect(screen.queryByRole('button', { name: /Carla/ })).toBeNull();

    await pressControl('checkbox', 'Include team matches');

    expect(screen.getByRole('button', { name: /^1st, Carla, 1 win in 1 match/ })).toBeOnTheScreen();
  });
});

describe('the report', () => {
  test('of a player ranks players, also after the team rankings were shown', async () => {
    const files = await openStats();
    await pressControl('radio', 'Rankings');
    await pickOption(/^Rank:/, 'Teams');
    await pressControl('radio', 'Overview');

    expect(await exportReportText(files)).toContain('Player rankings');
  });

  test('from Rankings holds the rankings alone', async () => {
    const files = await openStats();
    await pressControl('radio', 'Rankings');

    expect(await exportReportText(files)).not.toContain('Scores by match');
  });

  test("lists a player's team matches with their notes", async () => {
    expect(await exportReportText(await openStats())).toMatch(
      /Canasta With Ben By candlelight 900 Lost/,
    );
  });
});

test('a match that nobody won is drawn, in recent results as in head to head', async () => {
  const { builder, ana, ben, rummy } = buildHistory();
  builder.addMatch({ game: rummy, competitors: [ana, ben], winnerSeats: [] });

  await openStats(builder);

  expect(await screen.findByLabelText(/^Drawn, Rummy 500/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Against Ben: 1 ahead, 0 behind, 1 drawn')).toBeOnTheScreen();
});

test('deleting the selected player selects another', async () => {
  const { builder } = buildHistory();
  builder.addPlayer('Eva');
  await openStats(builder);
  await pickOption(/^Player or team/, 'Eva');
  await openTab('Players & Teams');

  await pressButton(/^Eva, /);
  await pickMenuItem('Delete');
  await openTab('Stats');

  expect(await screen.findByLabelText('Player or team: Ana')).toBeOnTheScreen();
});

test('matches of unnamed sides alone give the empty state with a hint', async () => {
  const builder = new RecordBuilder();
  builder.addMatch({
    game: builder.addGame('dominoes'),
    competitors: UNNAMED_SIDES,
    rounds: [[100, 0]],
  });

  await openStats(builder);

  expect(await screen.findByText(/^Name the sides/)).toBeOnTheScreen();
});

describe('sharing', () => {
  test('the year in review hands its picture to the files service', async () => {
    const files = await openStats();
    await pressButton(/in review/);

    await pressButton('Share picture');

    expect(files.sharePicture).toHaveBeenCalledWith({
      viewRef: { current: expect.anything() },
      fileName: expect.stringMatching(/^Tallycup - \d{4} in review\.png$/),
    });
  });

  test('the rankings as text lists each rank', async () => {
    const files = await openStats();
    await pressControl('radio', 'Rankings');
    await pressButton('Share as a picture');

    await pressButton('Share as text');

    expect(files.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Ana leads\nRanked by wins, then win rate\n\n1. Ana: 1\n2. Ben: 0'),
    );
  });

  test('a picture that fails offers a retry', async () => {
    const files = await openStats();
    files.sharePicture.mockRejectedValueOnce(new Error('No space left'));
    await pressButton(/in review/);
    await pressButton('Share picture');

    await pressButton('Try again');

    expect(files.sharePicture).toHaveBeenCalledTimes(2);
  });
});
