import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOfflineServices } from '../../dev/memory/offlineServices';
import { addFixtureMatch, getProgress, playFixtures } from '../../dev/sample/championships';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import {
  fillField,
  getFrontLayer,
  pressButton,
  pressControl,
  renderOfflineApp,
} from '../support/app';
import { addRound } from '../support/matchActions';

const NAMES = ['Ana', 'Ben', 'Carla', 'Diego', 'Eva', 'Femi'];
const KNOCKOUT = { kind: 'knockout', hasThirdPlaceMatch: false };
const GROUPS = { ...KNOCKOUT, kind: 'groups_knockout', groupCount: 2, qualifiersPerGroup: 2 };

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

async function openChampionship({ names = NAMES.slice(0, 4), format, addResults, overrides }) {
  const builder = new RecordBuilder();
  const entrants = builder.addPlayers(...names);
  const championship = builder.addChampionship({
    game: builder.addGame('dominoes'),
    entrants,
    format,
  });
  addResults?.(builder, championship);
  await renderOfflineApp(builder.records, overrides);
  await pressControl('radio', 'Championships');
  await pressButton(/^Family Cup/);
}

async function saveScores(totalsByName) {
  await pressButton('Enter the result');
  for (const [name, total] of Object.entries(totalsByName))
    await fillField(`Score of ${name}`, String(total));
  await pressButton('Save result');
}

async function enterResult(totalsByName) {
  await pressButton(new RegExp(`(^|: )${Object.keys(totalsByName).join(' v ')}$`));
  await saveScores(totalsByName);
}

async function playLive(buttonName, ...totals) {
  await pressButton(buttonName);
  await addRound(...totals);
  await pressButton('Finish match');
}

/** From Match Detail, reopens the match, adds a round and finishes again. */
async function correctResult(...points) {
  await pressButton('More actions');
  await pressButton(/^Reopen/);
  await addRound(...points);
  await pressButton('Finish match');
}

async function expectChampion(name) {
  await pressButton('Show the champion');
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByLabelText(`1st, ${name}`)).toBeOnTheScreen();
}

describe('from the form to the champion', () => {
  test('round robin, with a live match, a typed result and a forfeit', async () => {
    await fillNewChampionship(3, 'Round robin');
    await pressButton('Create championship');

    await playLive('Play Ben v Carla', 40, 105);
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

    await playLive('Play next fixture', 20, 100);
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
    await playLive('Start match', 100, 5, 9);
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
  await openChampionship({});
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

  await playLive('Resume match', 100, 5, 9, 20);

  await expectChampion('Ana');
});

test('a knockout result needs a single winner', async () => {
  await openChampionship({ format: KNOCKOUT });

  await enterResult({ Ana: 100, Diego: 100 });

  expect(getFrontLayer().getByRole('alert')).toHaveTextContent(/winner/);
});

test('a corrected semi-final asks about the final, which stays in History', async () => {
  await openChampionship({ format: KNOCKOUT, addResults: playFixtures });
  await pressButton(/^Semi-finals: Ana v Diego/);
  await correctResult(0, 50);
  expect(screen.getByText(/so Ana v Ben no longer counts/)).toBeOnTheScreen();

  await pressButton('Review');
  await pressButton('Replay the fixture');

  expect(screen.getByRole('button', { name: 'Final: Diego v Ben' })).toBeOnTheScreen();
  await pressButton('Back');
  await pressControl('radio', 'Matches');
  expect(screen.getByRole('button', { name: /Ana won.*Ana and Ben$/ })).toBeOnTheScreen();
});

test('the organiser picks which of two results of a fixture to keep', async () => {
  await openChampionship({
    addResults(builder, championship) {
      const [fixture] = getProgress(builder, championship).fixtures;
      addFixtureMatch(builder, championship, fixture, { rounds: [[104, 77]], startedAt: 1_000 });
      addFixtureMatch(builder, championship, fixture, { rounds: [[50, 101]] });
    },
  });
  expect(screen.getByLabelText(/^1st, Ana, played 1/)).toBeOnTheScreen();

  await pressButton('Review');
  await pressButton('Keep result 2, 50–101');

  expect(screen.getByLabelText(/^1st, Diego, played 1/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

/** Ana, Diego and Eva share rank 1 of a group from which two advance. */
function openTiedGroups() {
  return openChampionship({
    names: NAMES,
    format: GROUPS,
    addResults: (builder, championship) =>
      playFixtures(builder, championship, Infinity, ({ groupIndex }, index) => ({
        rounds: [groupIndex === 0 ? [100, 100] : [104, 60 + index]],
      })),
  });
}

test('the organiser can change a pick after confirming it', async () => {
  await openTiedGroups();
  await pressButton('See who advances');
  await pressControl('checkbox', 'Eva');
  await pressControl('checkbox', 'Diego');
  await pressButton('Confirm and draw the bracket');

  await pressButton('More actions');
  await pressButton('Change who advances');
  await pressControl('checkbox', 'Diego');
  await pressControl('checkbox', 'Ana');
  await pressButton('Update the bracket');

  expect(screen.getByRole('button', { name: /^Semi-finals: .*Ana/ })).toBeOnTheScreen();
});

test('the organiser must pick who advances from a tied group', async () => {
  await openTiedGroups();
  await pressButton('See who advances');
  await pressControl('checkbox', 'Eva');
  await pressButton('Confirm and draw the bracket');
  expect(getFrontLayer().getByRole('alert')).toHaveTextContent(/Pick 2 to advance/);

  await pressControl('checkbox', 'Diego');
  await pressButton('Confirm and draw the bracket');

  expect(screen.getByRole('button', { name: /^Semi-finals: Diego v/ })).toBeOnTheScreen();
});

test.each([
  ['Update the bracket', 'Semi-finals: Ben v Eva'],
  ['Keep the bracket as it is', 'Semi-finals: Ben v Diego'],
])('after a corrected group result, "%s" gives %s', async (choice, expectedFixture) => {
  await openChampionship({ names: NAMES, format: GROUPS, addResults: playFixtures });
  await pressButton('See who advances');
  await pressButton('Confirm and draw the bracket');
  await pressControl('radio', 'Fixtures');
  await pressButton(/^Diego v Eva/);
  await correctResult(0, 50);

  await pressButton('Review');
  await pressButton(choice);

  expect(screen.getByRole('button', { name: expectedFixture })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Review' })).toBeNull();
});

test('changing the points for a win updates the table', async () => {
  await openChampionship({
    addResults: (builder, championship) => playFixtures(builder, championship, 1),
  });

  await pressButton('More actions');
  await pressButton('Edit championship');
  await pressButton('Increase: Points for a win');
  await pressButton('Save');

  expect(screen.getByLabelText(/^1st, Ana, .*points 3$/)).toBeOnTheScreen();
});

test('deleting a championship can be undone', async () => {
  await openChampionship({});
  await pressButton('More actions');
  await pressButton('Delete championship');
  expect(await screen.findByText('No championships yet.')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: /^Family Cup/ })).toBeOnTheScreen();
});

test.each([
  ['Matches in History', 'History'],
  ['Statistics', 'Stats'],
])('"%s" opens %s filtered by the championship', async (menuItem, title) => {
  await openChampionship({ addResults: playFixtures });

  await pressButton('More actions');
  await pressButton(menuItem);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Championship: Family Cup' })).toBeOnTheScreen();
});

test('exporting opens the share sheet with a PDF named after the championship', async () => {
  const sharePdf = jest.fn(() => Promise.resolve());
  const files = { ...createOfflineServices().files, sharePdf };
  await openChampionship({ addResults: playFixtures, overrides: { files } });

  await pressButton('More actions');
  await pressButton('Export PDF');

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
