import { screen } from '@testing-library/react-native';
import { addFixtureMatch, getProgress, playFixtures } from '../../dev/sample/championships';
import { getFrontLayer, pressButton, pressButtons, pressControl } from '../support/app';
import { NAMES } from '../support/championshipAccount';
import { openChampionship } from '../support/championshipActions';
import { addRound, pickMenuItem } from '../support/matchActions';
import { KNOCKOUT, playTiedGroups, TWO_GROUPS } from '../support/sampleRecords';

/** From Match Detail, reopens the match, adds a round and finishes again. */
async function correctResult(...points) {
  await pickMenuItem(/^Reopen/);
  await addRound(...points);
  await pressButton('Finish match');
}

describe('after a corrected semi-final', () => {
  beforeEach(async () => {
    await openChampionship({ format: KNOCKOUT, addResults: playFixtures });
    await pressButton(/^Semi-finals: Ana v Diego/);
    await correctResult(0, 50);
  });

  test('a notice says that the final no longer counts', () => {
    expect(screen.getByText(/so Ana v Ben no longer counts/)).toBeOnTheScreen();
  });

  test('the final can be replayed with the new finalist', async () => {
    await pressButtons('Review', 'Replay the fixture');

    expect(screen.getByRole('button', { name: 'Final: Diego v Ben' })).toBeOnTheScreen();
  });

  test('the replaced final stays in History', async () => {
    await pressButtons('Review', 'Replay the fixture', 'Back');
    await pressControl('radio', 'Matches');

    expect(screen.getByRole('button', { name: /Ana won.*Ana and Ben$/ })).toBeOnTheScreen();
  });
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
    names: NAMES.slice(0, 6),
    format: { ...KNOCKOUT, ...TWO_GROUPS },
    addResults: playTiedGroups,
  });
}

test('the organiser can change a pick after confirming it', async () => {
  await openTiedGroups();
  await pressButton('See who advances');
  await pressControl('checkbox', 'Eva');
  await pressControl('checkbox', 'Diego');
  await pressButton('Confirm and draw the bracket');

  await pickMenuItem('Change who advances');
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
  await openChampionship({
    names: NAMES.slice(0, 6),
    format: { ...KNOCKOUT, ...TWO_GROUPS },
    addResults: playFixtures,
  });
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
