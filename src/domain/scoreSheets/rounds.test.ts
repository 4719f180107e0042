import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { finishMatch } from '../match/edits';
import { editParticipant } from '../match/participantEdits';
import { getMatchRanks, getWinnerSeats } from '../match/results';
import { appendRound } from '../match/roundEdits';
import { getScoreSheetModule } from '.';
import { getExpectedSums } from './rounds';

function createActiveMatch(gameSource, rounds = []) {
  const builder = new RecordBuilder();
  const competitors = builder.addPlayers('Ana', 'Ben', 'Carla');
  return builder.addMatch({
    game: builder.addGame(gameSource),
    competitors,
    rounds,
    status: 'active',
  });
}

/** Every round gives Ana 30, Ben 20 and Carla 0. Each item holds the keys that made a phase. */
function playPhases(phaseKeysByRound) {
  return phaseKeysByRound.reduce((match, keys, index) => {
    const scores = Object.fromEntries(
      Object.entries({ a: 30, b: 20, c: 0 }).map(([key, points]) => [
        key,
        { points, isPhaseMade: keys.includes(key) },
      ]),
    );
    return appendRound(match, { id: `round-${index}`, scores }, Date.now());
  }, createActiveMatch('phase10'));
}

const repeatKeys = (keys, count) => Array(count).fill(keys);
const isEndRuleMet = (match) => getScoreSheetModule(match).isEndRuleMet(match);
const finishByRule = (match) => finishMatch(match, {}, Date.now());

describe('phases', () => {
  test('the match ends with the tenth phase', () => {
    expect(isEndRuleMet(playPhases(repeatKeys('a', 9)))).toBe(false);
    expect(isEndRuleMet(playPhases(repeatKeys('a', 10)))).toBe(true);
  });

  test('the first to complete the last phase wins despite a higher total', () => {
    expect(getWinnerSeats(finishByRule(playPhases([...repeatKeys('ab', 9), 'a'])))).toEqual([0]);
  });

  test('among several who complete it in one round, the lowest total wins', () => {
    expect(getWinnerSeats(finishByRule(playPhases(repeatKeys('ab', 10))))).toEqual([1]);
  });

  test('completing the last phase a round later does not win', () => {
    expect(getWinnerSeats(finishByRule(playPhases([...repeatKeys('ab', 9), 'a', 'b'])))).toEqual([
      0,
    ]);
  });

  test('the others rank by phase before total', () => {
    expect(getMatchRanks(finishByRule(playPhases([...repeatKeys('ab', 9), 'a'])))).toEqual([
      1, 2, 3,
    ]);
  });
});

test.each([
  [3, [26, 52, -26]],
  [4, [26, 78, -26]],
  [6, [26, 130, -26]],
])('a round of Hearts with %i players can add up to %j', (participantCount, expected) => {
  expect(getExpectedSums(createActiveMatch('hearts'), participantCount)).toEqual(expected);
});

test('the total of a participant who left does not end the match', () => {
  const match = createActiveMatch('dominoes', [[120, 10, 5]]);

  expect(isEndRuleMet(editParticipant(match, 'a', { leftAt: 1 }, Date.now()))).toBe(false);
});
