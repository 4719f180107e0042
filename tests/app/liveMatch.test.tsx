import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { addFixtureMatch, getProgress } from '../../dev/sample/championships';
import { RecordBuilder } from '../../dev/sample/recordBuilder';
import {
  getFrontLayer,
  pressButton,
  pressControl,
  renderApp,
  renderOfflineApp,
} from '../support/app';
import { dismissSheet, getRoundLabels, openLiveMatch } from '../support/liveMatchActions';
import { addRound, pickMenuItem, pressKeys, typeEntries } from '../support/matchActions';

describe('entering a round', () => {
  test('a saved round is there after a restart', async () => {
    const services = await openLiveMatch('dominoes');
    await addRound(25, 0);

    await renderApp(services);
    await pressButton(/^Dominoes,/);

    expect(getRoundLabels()).toEqual(['Edit round 1: Ana 25, Ben 0']);
  });

  test('tapping a panel starts at that participant', async () => {
    await openLiveMatch('dominoes');
    await pressButton(/^Ben, total/);
    await pressKeys('35');
    await pressButton('Save round');

    expect(getRoundLabels()).toEqual(['Edit round 1: Ana 0, Ben 35']);
  });

  test('a negative value can be typed sign first or sign last', async () => {
    await openLiveMatch('card');
    await addRound('±5', '5±');

    expect(getRoundLabels()).toEqual(['Edit round 1: Ana −5, Ben −5']);
  });

  test('a sum is saved as its result', async () => {
    await openLiveMatch('card');
    await addRound('12+11+7');

    expect(getRoundLabels()).toEqual(['Edit round 1: Ana 30, Ben 0']);
  });

  test('a double tap saves one round', async () => {
    await openLiveMatch('dominoes');
    await pressButton('Add round 1');
    await pressKeys('9');
    const saveButton = screen.getByRole('button', { name: 'Save round' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getRoundLabels()).toHaveLength(1);
  });

  test('a blank entry is checked against roundMin', async () => {
    await openLiveMatch({ name: 'Darts', roundMin: 1 });
    await addRound(5);

    expect(getFrontLayer().getByText('The lowest allowed is 1.')).toBeOnTheScreen();
  });

  test('an unexpected sum gets a warning and can still be saved', async () => {
    await openLiveMatch('hearts', { names: ['Ana', 'Ben', 'Carla', 'Diego'] });
    await addRound(13, 5, '', 0);
    expect(screen.getByText('This round adds up to 18, not 26, 78 or −26.')).toBeOnTheScreen();

    await pressButton('Save anyway');

    expect(getRoundLabels()).toHaveLength(1);
  });

  test('the draft survives a rotation', async () => {
    const portrait = Dimensions.get('window');
    await openLiveMatch('dominoes');
    await pressButton('Add round 1');
    await pressKeys('17');

    await act(async () =>
      Dimensions.set({ window: { ...portrait, width: portrait.height, height: portrait.width } }),
    );

    expect(screen.getByRole('radio', { name: 'Points for Ana: 17' })).toBeOnTheScreen();
    await act(async () => Dimensions.set({ window: portrait }));
  });

  test('the draft survives an accidental dismissal', async () => {
    await openLiveMatch('dominoes');
    await pressButton('Add round 1');
    await pressKeys('17');

    dismissSheet();
    await pressButton('Add round 1');

    expect(screen.getByRole('radio', { name: 'Points for Ana: 17' })).toBeOnTheScreen();
  });

  test('a key press renders nothing outside the entry sheet', async () => {
    await openLiveMatch('dominoes', { rounds: [[5, 0]] });
    await pressButton('Add round 2');
    const getOutsideProps = () =>
      [/^Ana, total/, /^Edit round 1/, 'Add round 2'].map(
        (name) => screen.getByRole('button', { name, includeHiddenElements: true }).props,
      );
    const propsBefore = getOutsideProps();

    await pressKeys('7');

    getOutsideProps().forEach((props, index) => expect(props).toBe(propsBefore[index]));
  });

  test('a saved round is announced', async () => {
    await openLiveMatch('dominoes');
    await addRound(25, 1);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Round 1 saved. Ana leads by 24',
    );
  });

  test('a failed write is shown', async () => {
    const { storage } = await openLiveMatch('dominoes');
    await pressButton('Add round 1');
    await pressKeys('5');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save round');
    expect(await screen.findByText(/^Couldn’t save to this device/)).toBeOnTheScreen();

    await addRound(5);

    expect(screen.queryByText(/^Couldn’t save to this device/)).toBeNull();
  });
});

describe('undo', () => {
  test('a deleted round returns to its position', async () => {
    await openLiveMatch('dominoes', {
      rounds: [
        [1, 0],
        [2, 0],
        [3, 0],
      ],
    });
    await pressButton(/^Edit round 2/);
    await pressButton('Delete round');
    expect(getRoundLabels()).toHaveLength(2);

    await pressButton('Undo');

    expect(getRoundLabels()[1]).toBe('Edit round 2: Ana 2, Ben 0');
  });

  test('tapping a score in the table edits that score', async () => {
    await openLiveMatch('dominoes', {
      rounds: [
        [1, 17],
        [2, 5],
      ],
    });
    fireEvent(screen.getByText('17'), 'touchStart');
    await pressButton(/^Edit round 1/);

    expect(screen.getByRole('radio', { checked: true, name: /Ben/ })).toBeOnTheScreen();
  });

  test('an edit and then an added round are undone in reverse order', async () => {
    await openLiveMatch('dominoes', { rounds: [[1, 0]] });
    await pressButton(/^Edit round 1/);
    await typeEntries([9]);
    await pressButton('Save round');
    await addRound(4);

    await pressButton('Undo last change');
    await pressButton('Undo last change');

    expect(getRoundLabels()).toEqual(['Edit round 1: Ana 1, Ben 0']);
  });
});

describe('ending a match', () => {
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

    const labels = screen.getAllByLabelText(/^\d(st|nd|rd),/).map((row) => row.props['aria-label']);
    expect(labels).toEqual(['1st, Ben, 50', '2nd, Ana, 50', '3rd, Carla, 40']);
  });

  test('a match without rounds can finish with no winner', async () => {
    await openLiveMatch('board');
    await pressButton('More actions');
    await pressButton('Finish match');
    await pressButton('Finish match');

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

    await pickMenuItem('Finish match');
    await pressButton('Finish match');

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
    await pressButton('More actions');
    await pressButton('Abandon match');
    expect(screen.queryByText('In play')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('In play')).toBeOnTheScreen();
  });
});

test('the screen stays on only while Live Match is open', async () => {
  const releaseScreen = jest.fn();
  const keepScreenAwake = jest.fn(() => releaseScreen);
  await openLiveMatch('dominoes', { services: { keepScreenAwake } });
  expect(keepScreenAwake).toHaveBeenCalledTimes(1);
  expect(releaseScreen).not.toHaveBeenCalled();

  await pressButton('Back');

  expect(releaseScreen).toHaveBeenCalledTimes(1);
});

test('a render error offers a way back and keeps the match', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const keepScreenAwake = () => {
    throw new Error('simulated failure');
  };
  await openLiveMatch('dominoes', { rounds: [[25, 0]], services: { keepScreenAwake } });

  await pressButton('Back to Matches');

  expect(
    await screen.findByRole('button', { name: /^Dominoes, Ana leads by 25/ }),
  ).toBeOnTheScreen();
  consoleError.mockRestore();
});
