import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createRecordedMatch } from '../../src/domain/match/create';
import { reopenMatch } from '../../src/domain/match/edits';
import { editParticipant } from '../../src/domain/match/participantEdits';
import { getFrontLayer, pressButton, pressButtons, pressControl } from '../support/app';
import {
  expectButton,
  getButtonLabels,
  getRoundLabels,
  openLiveMatch,
} from '../support/liveMatchActions';
import { addRound, pickMenuItem, pressKeys, typeEntries } from '../support/matchActions';
import { createFillerRounds } from '../support/sampleRecords';

const getPanelLabels = () => getButtonLabels(/^\w+, total/);
const getPromptHeading = (name) => getFrontLayer().getByRole('heading', { name });

async function playTurn(keys) {
  await pressKeys(keys);
  await pressButton(/^Save turn/);
}

describe('rounds', () => {
  const openHearts = (rounds) =>
    openLiveMatch('hearts', { names: ['Ana', 'Ben', 'Carla'], rounds });

  test('shooting the moon gives everyone else the points', async () => {
    await openHearts([]);

    await pressButtons(/^Ben, total/, 'Ben shot the moon', 'Save round');

    expect(getRoundLabels()).toEqual(['Edit round 1: Ana 26, Ben 0, Carla 26']);
  });

  test('the last seat is offered the rest of the expected sum', async () => {
    await openHearts([]);
    await pressButton('Add round 1');
    await typeEntries([3, 10, '']);

    await pressButtons('The rest: 13', 'Save round');

    expect(getRoundLabels()).toEqual(['Edit round 1: Ana 3, Ben 10, Carla 13']);
  });

  test('a correction that reaches the target ends Hearts', async () => {
    await openHearts([
      [70, 4, 4],
      [26, 0, 26],
      [3, 10, 13],
    ]);

    await pressButton(/^Edit round 3/);
    await typeEntries([4, 9]);
    await pressButton('Save round');

    expect(getPromptHeading('Ben wins')).toBeOnTheScreen();
    await pressButton('Keep playing');
    expect(getRoundLabels()[2]).toBe('Edit round 3: Ana 4, Ben 9, Carla 13');
  });

  test('reopening a score shows the calculation that was typed', async () => {
    await openLiveMatch('card');
    await pressButton('Add round 1');
    await pressKeys('12');
    await pressButton('Times');
    await pressKeys('3');
    await pressButton('Save round');

    await pressButton('Edit round 1: Ana 36, Ben 0');

    expect(screen.getByText('12 × 3 =')).toBeOnTheScreen();
  });

  test('the last phase wins against a lower total', async () => {
    const scoreSheet = { kind: 'rounds', phaseCount: 1 };
    await openLiveMatch({ name: 'Phases', winRule: 'lowest_open_ended', scoreSheet });
    await pressButton('Add round 1');
    await typeEntries([40, 5]);
    await pressControl('checkbox', 'Ana made phase 1');
    await pressButton('Save round');

    expect(getPromptHeading('Ana wins')).toBeOnTheScreen();
  });

  test('a reopened totals-only result is an editable row', async () => {
    await openLiveMatch('rummy500', {
      prepare: (builder, { gameId, ruleSnapshot }) => {
        const setup = { gameId, rules: ruleSnapshot, competitors: builder.records.players };
        return reopenMatch(createRecordedMatch(setup, { totals: [25, 80] }, builder.context), 0);
      },
    });
    await pressButton('Edit row “Recorded total”: Ana 25, Ben 80');
    await pressKeys('250');
    await pressButton('Save');

    expect(getPanelLabels()).toEqual(['Ana, total 250, leading', 'Ben, total 80, 2nd']);
  });

  test('a participant who left gets no score in a new round', async () => {
    await openLiveMatch('uno', {
      names: ['Ana', 'Ben', 'Carla'],
      prepare: ({ context }, match) => editParticipant(match, 'b', { leftAt: 1 }, context.now),
    });
    await addRound(5, 7);

    expect(getRoundLabels()).toEqual(['Edit round 1: Ana 5, Ben –, Carla 7']);
  });

  test('playing past a round limit counts the extra rounds', async () => {
    const game = { name: 'Short', winRule: 'highest_after_rounds', roundLimit: 1 };
    await openLiveMatch(game, { rounds: [[1, 0]] });
    await addRound(1, 0);
    await pressButton('Keep playing');

    expect(screen.getByText('1 extra round')).toBeOnTheScreen();
  });
});

describe('turns', () => {
  test('a pass ends the turn without points', async () => {
    await openLiveMatch('scrabble', { rounds: [[23, 24]] });

    await pressButton('Ana passes');
    await playTurn('9');

    expect(getPanelLabels()).toEqual(['Ana, total 23, 2nd, To play', 'Ben, total 33, leading']);
  });

  test('a correction changes the total of a saved turn', async () => {
    await openLiveMatch('scrabble');
    await playTurn('23');
    await playTurn('24');

    await pressButton('Edit turn 1: Ana 23, Ben 24');
    await pressKeys('32');
    await pressButton('Save');

    expect(getPanelLabels()).toEqual(['Ana, total 32, leading, To play', 'Ben, total 24, 2nd']);
  });

  test('leftover tiles decide the winner of Scrabble', async () => {
    await openLiveMatch('scrabble', { rounds: [[32, 33]] });

    await pickMenuItem('Finish match');
    await typeEntries(['', 4]);
    await pressButtons('Save', 'Finish match');

    expect(screen.getByRole('heading', { name: 'Ana wins' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/Closing adjustment”?: Ana 4, Ben −4$/)).toBeOnTheScreen();
  });

  test('undo returns to the previous turn', async () => {
    await openLiveMatch('qwirkle');
    await playTurn('6');
    await pressKeys('7');

    await pressButton('Undo last change');

    expect(screen.getByRole('radio', { name: 'Points for Ana: 0' })).toBeOnTheScreen();
  });

  test('a turn that breaks a limit is rejected with the reason', async () => {
    await openLiveMatch('farkle');
    await playTurn('5±');

    expect(screen.getByText('This game has no negative points.')).toBeOnTheScreen();
    expect(getPanelLabels()).toEqual(['Ana, total 0, To play', 'Ben, total 0']);
  });
});

describe('counter', () => {
  // The clock is constant, so no time passes between taps.
  const openTruco = (rounds = []) =>
    openLiveMatch('truco', { rounds, services: { getNow: () => 1_800_000_000_000 } });

  test('quick taps for one side form one entry', async () => {
    await openTruco();

    await pressButtons('Add 3 for Ana', 'Add 1 for Ana', 'Add 9 for Ben', 'All 2 scores');

    expectButton('Edit score: Ana +4, total 4');
  });

  test('an entry is corrected from the log', async () => {
    await openTruco([
      [4, null],
      [null, 9],
    ]);

    await pressButtons('All 2 scores', 'Edit score: Ana +4, total 4', '6', 'Save');

    expect(getPanelLabels()).toEqual(['Ana, total 6, 2nd', 'Ben, total 9, leading']);
  });

  test('another amount is typed on the keypad', async () => {
    await openTruco([[6, 9]]);

    await pressButtons('Other amount for Ana', '5', 'Save');

    expect(getPanelLabels()).toEqual(['Ana, total 11, leading', 'Ben, total 9, 2nd']);
  });

  test('the tap that reaches the target ends Truco', async () => {
    await openTruco([[11, 9]]);

    await pressButton('Add 1 for Ana');

    expect(getPromptHeading('Ana wins')).toBeOnTheScreen();
  });

  test('a tap on the starting score is announced with the new total', async () => {
    await openLiveMatch('catan');
    await pressButton('Ben, total 2');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Ben now has 3. Ben leads by 1',
    );
  });

  test('the starting scores do not count as an entry', async () => {
    await openLiveMatch('catan');
    await pressButton('Add 1 for Ana');
    await pressButton('Add 1 for Ben');

    expect(screen.getByRole('button', { name: 'All 2 scores' })).toBeOnTheScreen();
  });

  test('a game without negatives cannot count below 0', async () => {
    await openLiveMatch('truco');

    expect(screen.getByRole('button', { name: 'Subtract 1 from Ana' })).toBeDisabled();
  });

  test('a full match rejects a tap with the reason', async () => {
    const rounds = createFillerRounds();
    await openLiveMatch('truco', { prepare: (_builder, match) => ({ ...match, rounds }) });

    await pressButton('Add 1 for Ana');

    expect(screen.getAllByText(/^This match is full/)).not.toHaveLength(0);
    expect(getPanelLabels()).toEqual(['Ana, total 0', 'Ben, total 0']);
  });
});
