import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { createRoster } from '../../domain/roster/roster';
import { createMatchPicture } from './matchPicture';
import { createShareText } from './pictureContent';

const builder = new RecordBuilder();
const competitors = builder.addPlayers('Ana', 'Ben', 'Carla');
const game = builder.addGame('hearts');
const startedAt = new Date(2026, 0, 9).getTime();

function createPicture(options, earlierMatches = []) {
  const match = builder.addMatch({ game, competitors, startedAt, ...options });
  const source = {
    matches: [match, ...earlierMatches],
    roster: createRoster(competitors, []),
    gamesById: new Map([[game.id, game]]),
    championships: [],
  };
  return createMatchPicture(source, match);
}

test('the text of a result lists the participants by rank', () => {
  const text = createShareText(createPicture({ rounds: [[104, 41, 63]] }));
  expect(text).toMatch(
    /^Hearts · 9 Jan 2026\nBen wins\n.*\n\n1. Ben: 41\n2. Carla: 63\n3. Ana: 104\n/,
  );
});

test('tied winners share the first rank and the highlight', () => {
  expect(createPicture({ rounds: [[41, 104, 41]] }).rows).toMatchObject([
    { name: 'Ana', rank: 1, isHighlighted: true },
    { name: 'Carla', rank: 1, isHighlighted: true },
    { name: 'Ben', rank: 3, isHighlighted: false },
  ]);
});

test('an abandoned match highlights no row', () => {
  const { rows } = createPicture({ rounds: [[10, 20, 30]], status: 'abandoned' });
  expect(rows.map(({ isHighlighted }) => isHighlighted)).toEqual([false, false, false]);
});

test('the subtitle counts the win streak', () => {
  const earlierWin = builder.addMatch({ game, competitors, winnerSeats: [1] });
  const { subtitle } = createPicture({ rounds: [[104, 41, 63]] }, [earlierWin]);
  expect(subtitle).toMatch(/2 wins in a row$/);
});
