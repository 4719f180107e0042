import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { getJsonBytes } from '../jsonBytes';
import {
  MAX_EXPRESSION_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PARTICIPANT_COUNT,
  MAX_ROUND_COUNT,
} from '../limits';
import { appendRound, isMatchFull, upsertRound } from './roundEdits';

const SHARD_BYTES = 512_000;

const builder = new RecordBuilder();
const { now, createId } = builder.context;
const game = builder.addGame('card');
const players = builder.addPlayers(...'ABCDEFGHIJKL');
const emptyMatch = builder.addMatch({
  game,
  competitors: players,
  status: 'active',
  notes: '🎲'.repeat(MAX_NOTES_LENGTH),
});

function createEqualScores(score) {
  return Object.fromEntries(emptyMatch.participants.map(({ key }) => [key, score]));
}

test('a match of 4 players and 12 rounds takes at most 3.5 kB', () => {
  const rounds = Array(12).fill([25, 30, 45, 60]);
  const match = builder.addMatch({ game, competitors: players.slice(0, 4), rounds });

  expect(getJsonBytes(match)).toBeLessThanOrEqual(3_500);
});

test(`${MAX_ROUND_COUNT} rounds of ${MAX_PARTICIPANT_COUNT} corrected scores do not fill a match`, () => {
  const scores = createEqualScores({ points: -9_999, isPhaseMade: true });
  let match = emptyMatch;
  for (let index = 0; index < MAX_ROUND_COUNT; index++)
    match = upsertRound(match, { id: createId() }, { scores }, now);

  expect(isMatchFull(match)).toBe(false);
});

test('a match that is filled with the longest calculations fits one shard', () => {
  const scores = createEqualScores({
    points: -9_999,
    expression: '×'.repeat(MAX_EXPRESSION_LENGTH),
  });
  let match = emptyMatch;
  while (!isMatchFull(match)) match = appendRound(match, { id: createId(), scores }, now);

  expect(getJsonBytes(match)).toBeLessThan(SHARD_BYTES);
});
