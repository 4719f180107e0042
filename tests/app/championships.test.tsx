import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOfflineServices } from '../../dev/memory/offlineServices';
import { playFixtures } from '../../dev/sample/championships';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { getFrontLayer, pressButton, pressControl, renderOfflineApp } from '../support/app';
import { NAMES } from '../support/championshipAccount';
import {
  enterResult,
  expectChampion,
  openChampionship,
  playLiveMatch,
  saveScores,
} from '../support/championshipActions';
import { pickMenuItem } from '../support/matchActions';
import { KNOCKOUT } from '../support/sampleRecords';

/** Fills in the form for dominoes among the first `playerCount` names, and leaves it open. */
async function fillNewChampionship(playerCount, formatName) {
  const builder = new RecordBuilder();
  builder.addPlayers(...NAMES.slice(0, playerCount));
  builder.addGame('dominoes');
  await renderOfflineApp(builder.records);
  await pressControl('radio', 'Championships');
  await pressButton('New championship');
  await pressButton('Add everyone');
  await pressControl('radio', formatName);
}

describe('from the form to the champion', () => {
  test('round robin, with a live match, a typed result and a forfeit', async () => {
    await fillNewChampionship(3, 'Round robin');
    await pressButton('Create championship');

    await playLiveMatch('Play Ben v Carla', 40, 105);
    await enterResult({ Carla: 101, Ana: 90 });
    await pressButton('Ana v Ben');
    await pressButton('Forfeit by Ana');

    expect(screen.getByLabelText(/^2nd, Ben, played 2, won 1, .* for 40,/)).toBeOnTheScreen();
    await expectChampion('Carla');
  });

  test('knockout, with a bye and a third-place match', async () => {
    await fillNewChampionship(5, 'Knockout');
    await pressControl('switch', 'Third-place match');
    await pressButton('Create championship');

    await playLiveMatch('Play next fixture', 20, 100);
    await enterResult({ Ana: 80, Eva: 102 });
    await enterResult({ Ben: 110, Carla: 3 });
    await enterResult({ Ana: 55, Carla: 100 });
    await enterResult({ Eva: 104, Ben: 99 });

    await expectChampion('Eva');
    expect(screen.getByLabelText('3rd, Carla')).toBeOnTheScreen();
  });

  test('groups, then knockout', async () => {
    await fillNewChampionship(6, 'Groups, then knockout');
    await pressButton('Decrease: Advance from each group');
    await pressButton('Create championship');

    await enterResult({ Diego: 100, Eva: 50 });
    await enterResult({ Carla: 100, Femi: 50 });
    await enterResult({ Eva: 50, Ana: 100 });
    await enterResult({ Femi: 50, Ben: 100 });
    await enterResult({ Ana: 50, Diego: 100 });
    await enterResult({ Ben: 100, Carla: 50 });
    await pressButton('See who advances');
    await pressButton('Confirm and draw the bracket');
    await enterResult({ Diego: 100, Ben: 50 });

    await expectChampion('Diego');
  });

  test('series', async () => {
    await fillNewChampionship(4, 'Series');
    await pressButton('Create championship');

    await pressButton('New series match');
    await saveScores({ Ana: 100, Ben: 80, Carla: 60, Diego: 40 });
    await pressButton('New series match');
    await pressControl('checkbox', 'Ana');
    await playLiveMatch('Start match', 100, 5, 9);
    await pressButton('End the series');

    expect(screen.getByLabelText('1st, Ben, played 2, won 1, points 17')).toBeOnTheScreen();
    await expectChampion('Ben');
  });
});

test('the form rejects fewer than three entrants', async () => {
  await fillNewChampionship(2, 'Knockout');

  await pressButton('Create championship');

  expect(screen.getByText('A championship needs at least 3 players.')).toBeOnTheScreen();
});

test('a double tap on "Play next fixture" starts one match', async () => {
  await openChampionship();
  const button = screen.getByRole('button', { name: 'Play next fixture' });

  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));
  await pressButton('Back');

  expect(screen.getAllByText(/In play$/)).toHaveLength(1);
});

test('a series that is ended during a match offers to resume it', async () => {
  await openChampionship({ format: { kind: 'series' } });
  await pressButton('New series match');
  await saveScores({ Ana: 100, Ben: 80, Carla: 60, Diego: 40 });
  await pressButton('New series match');
  await pressButton('Start match');
  await pressButton('Back');
  await pressButton('End the series');

  await playLiveMatch('Resume match', 100, 5, 9, 20);

  await expectChampion('Ana');
});

test('a knockout result needs a single winner', async () => {
  await openChampionship({ format: KNOCKOUT });

  await enterResult({ Ana: 100, Diego: 100 });

  expect(getFrontLayer().getByRole('alert')).toHaveTextContent(/winner/);
});

test('changing the points for a win updates the table', async () => {
  await openChampionship({
    addResults: (builder, championship) => playFixtures(builder, championship, 1),
  });

  await pickMenuItem('Edit championship');
  await pressButton('Increase: Points for a win');
  await pressButton('Save');

  expect(screen.getByLabelText(/^1st, Ana, .*points 3$/)).toBeOnTheScreen();
});

test('deleting a championship can be undone', async () => {
  await openChampionship();
  await pickMenuItem('Delete championship');
  expect(await screen.findByText('No championships yet.')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Family Cup/ })).toBeOnTheScreen();
});

test.each([
  ['Matches in History', 'History'],
  ['Statistics', 'Stats'],
])('"%s" opens %s filtered by the championship', async (menuItem, title) => {
  await openChampionship({ addResults: playFixtures });

  await pickMenuItem(menuItem);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Championship: Family Cup' })).toBeOnTheScreen();
});

test('exporting opens the share sheet with a PDF named after the championship', async () => {
  const sharePdf = jest.fn(() => Promise.resolve());
  const files = { ...createOfflineServices().files, sharePdf };
  await openChampionship({ addResults: playFixtures, overrides: { files } });

  await pickMenuItem('Export PDF');

  await waitFor(() =>
    expect(sharePdf).toHaveBeenCalledWith({
      fileName: expect.stringMatching(/Family Cup.*\.pdf$/),
      html: expect.stringContaining('Standings'),
    }),
  );
});

test('a double round robin of 32 opens without rendering its 992 fixtures', async () => {
  await openChampionship({
    names: Array.from({ length: 32 }, (_, index) => `Player ${index + 1}`),
    format: { kind: 'round_robin', isDouble: true },
  });
  expect(screen.getByText(/0 of 992 played/)).toBeOnTheScreen();

  await pressControl('radio', 'Fixtures');

  const playButtons = await screen.findAllByRole('button', { name: /^Play Player/ });
  expect(playButtons.length).toBeLessThan(40);
});
