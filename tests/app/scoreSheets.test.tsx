import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createRecordedMatch } from '../../src/domain/match/create';
import { reopenMatch } from '../../src/domain/match/edits';
import { editParticipant } from '../../src/domain/match/participantEdits';
import { getFrontLayer, pressButton, pressControl } from '../support/app';
import { getButtonLabels, getRoundLabels, openLiveMatch } from '../support/liveMatchActions';
import { addRound, pickMenuItem, pressKeys, typeEntries } from '../support/matchActions';

const getPanelLabels = () => getButtonLabels(/^\w+, total/);
const getPromptHeading = (name) => getFrontLayer().getByRole('heading', { name });

async function playTurn(keys) {
  await pressKeys(keys);
  await pressButton(/^Save turn/);
}

describe('rounds', () => {
  test('Hearts is played to its winner with a moon, a ready-made rest and a correction', async () => {
    await openLiveMatch('hearts', { names: ['Ana', 'Ben', 'Carla'], rounds: [[70, 4, 4]] });
    await pressButton(/^Ben, total/);
    await pressButton('Ben shot the moon');
    await pressButton('Save round');
    await pressButton('Add round 3');
    await typeEntries([3, 10, '']);
    await pressButton('The rest: 13');
    await pressButton('Save round');
    await pressButton(/^Edit round 3/);
    await typeEntries([4, 9]);
    await pressButton('Save round');

    expect(getPromptHeading('Ben wins')).toBeOnTheScreen();
    await pressButton('Keep playing');
    expect(getRoundLabels().slice(1)).toEqual([
      'Edit round 2: Ana 26, Ben 0, Carla 26',
      'Edit round 3: Ana 4, Ben 9, Carla 13',
    ]);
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
  test('Scrabble is played to its winner with a pass, a correction and leftover tiles', async () => {
    await openLiveMatch('scrabble');
    await playTurn('23');
    await playTurn('24');
    await pressButton('Ana passes');
    await playTurn('9');
    await pressButton('Edit turn 1: Ana 23, Ben 24');
    await pressKeys('32');
    await pressButton('Save');
    expect(getPanelLabels()).toEqual(['Ana, total 32, 2nd, To play', 'Ben, total 33, leading']);

    await pickMenuItem('Finish match');
    await typeEntries(['', 4]);
    await pressButton('Save');
    await pressButton('Finish match');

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
  test('Truco is played to its winner with joined taps and a correction', async () => {
    await openLiveMatch('truco', { services: { getNow: () => 1_800_000_000_000 } });
    await pressButton('Add 3 for Ana');
    await pressButton('Add 1 for Ana');
    await pressButton('Add 9 for Ben');
    await pressButton('All 2 scores');
    await pressButton('Edit score: Ana +4, total 4');
    await pressKeys('6');
    await pressButton('Save');
    await pressButton('Other amount for Ana');
    await pressKeys('5');
    await pressButton('Save');
    expect(getPanelLabels()).toEqual(['Ana, total 11, leading', 'Ben, total 9, 2nd']);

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

  test('a full match says so and takes no tap', async () => {
    const score = { points: 0, expression: `${'0+'.repeat(59)}0` };
    const rounds = Array.from({ length: 1_400 }, (_, index) => ({
      id: `round-${index}`,
      createdAt: index,
      scores: { a: score, b: score },
    }));
    await openLiveMatch('truco', { prepare: (_builder, match) => ({ ...match, rounds }) });

    await pressButton('Add 1 for Ana');

    expect(screen.getAllByText(/^This match is full/)).not.toHaveLength(0);
    expect(getPanelLabels()).toEqual(['Ana, total 0', 'Ben, total 0']);
  });
});
