import dayjs from 'dayjs';
import type { RecordBuilder } from './recordBuilder';

const MATCHES_PER_MONTH = 100;
const PARTICIPANT_COUNT = 4;
const ROUND_COUNT = 12;
const MATCH_INTERVAL_MS = 6 * 3_600_000;

/** Adds finished matches of 4 players and 12 rounds, 100 in each month before the current one. */
export function addLargeHistory(
  builder: RecordBuilder,
  matchCount: number,
  playerCount = 12,
): void {
  const { random, context } = builder;
  const players = Array.from({ length: playerCount }, (_, index) =>
    builder.addPlayer(`Player ${index + 1}`),
  );
  const games = (['rummy500', 'skyjo', 'dominoes', 'uno'] as const).map((key) =>
    builder.addGame(key),
  );

  for (let index = 0; index < matchCount; index++) {
    const month = dayjs(context.now)
      .startOf('month')
      .subtract(1 + Math.floor(index / MATCHES_PER_MONTH), 'month');
    const competitors = random.pickItems(players, PARTICIPANT_COUNT);
    builder.addMatch({
      game: random.pickItem(games),
      competitors,
      rounds: Array.from({ length: ROUND_COUNT }, () =>
        competitors.map(() => random.getInteger(0, 60)),
      ),
      startedAt: month.add(1, 'day').valueOf() + (index % MATCHES_PER_MONTH) * MATCH_INTERVAL_MS,
    });
  }
}
