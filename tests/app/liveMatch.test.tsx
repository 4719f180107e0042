import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { getFrontLayer, pressButton, renderApp } from '../support/app';
import { dismissSheet, getRoundLabels, openLiveMatch } from '../support/liveMatchActions';
import { addRound, pressKeys, typeEntries } from '../support/matchActions';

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

  test('an unexpected sum is saved after a warning', async () => {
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

  test('a failed write is shown until a write succeeds', async () => {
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

test('the screen stays on only while Live Match is open', async () => {
  const releaseScreen = jest.fn();
  const keepScreenAwake = jest.fn(() => releaseScreen);
  await openLiveMatch('dominoes', { services: { keepScreenAwake } });
  expect(keepScreenAwake).toHaveBeenCalledTimes(1);
  expect(releaseScreen).not.toHaveBeenCalled();

  await pressButton('Back');

  expect(releaseScreen).toHaveBeenCalledTimes(1);
});

test('the error boundary leads back to the intact match', async () => {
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
