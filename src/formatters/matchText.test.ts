import { RecordBuilder } from '../../dev/sample/recordBuilder';
import { finishMatch } from '../domain/match/edits';
import { applyLineupEdits } from '../domain/match/lineupEdits';
import { createRoster } from '../domain/roster/roster';
import { describeEveningTally, describeMatch, describeWinningScore } from './matchText';
import { getTranslatedProfiles } from './profileText';

const builder = new RecordBuilder();
const { now } = builder.context;
const players = builder.addPlayers('Ana', 'Ben', 'Carla');
const game = builder.addGame('dominoes');
const match = builder.addMatch({
  game,
  competitors: players,
  rounds: [[50, 30, 20]],
  status: 'active',
});

function describeWithProfiles(describedMatch) {
  return describeMatch(
    describedMatch,
    getTranslatedProfiles(createRoster(players, []), describedMatch),
  );
}

test('a participant who left does not lead', () => {
  const editedMatch = applyLineupEdits(match, [{ kind: 'leave', key: 'a' }], now);
  expect(describeWithProfiles(editedMatch)).toBe('Ben leads by 10');
});

test('an unnamed side takes the plural, also among individuals', () => {
  const competitors = [{ label: { key: 'us' } }, { label: { key: 'them' } }];
  const unnamedMatch = builder.addMatch({ game, competitors, rounds: [[5, 3]], status: 'active' });
  expect(describeWithProfiles(unnamedMatch)).toBe('Us lead by 2');
});

test('a forfeit is named instead of the score', () => {
  const forfeit = finishMatch(match, { winnerSeats: [1], isForfeit: true }, now);
  expect(describeWinningScore(forfeit)).toBe('Won by forfeit');
});

test('a tally of three names those who have won, most wins first', () => {
  const tally = { winCounts: [1, 0, 2], isDaytime: true };
  expect(describeEveningTally(tally, players)).toBe('Today Carla 2, Ana 1');
});
