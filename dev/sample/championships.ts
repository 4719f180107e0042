import {
  createMatchSetup,
  getKnownEntrantIds,
  type Fixture,
} from '../../src/domain/championship/fixtures';
import { getFormatModule } from '../../src/domain/championship/formats';
import { computeProgress, type ChampionshipProgress } from '../../src/domain/championship/progress';
import type { Championship } from '../../src/domain/records/championship';
import type { Match } from '../../src/domain/records/match';
import { createRoster } from '../../src/domain/roster/roster';
import { runTask } from '../../src/domain/task';
import type { MatchOptions, RecordBuilder } from './recordBuilder';

type FixtureOptions = Omit<MatchOptions, 'game' | 'competitors'>;

export function getProgress(
  { records }: RecordBuilder,
  championship: Championship,
): ChampionshipProgress {
  const roster = createRoster(records.players, records.teams);
  return computeProgress(championship, records.matches, roster);
}

/** Adds a match between the fixture's entrants, in the fixture's seat order. */
export function addFixtureMatch(
  builder: RecordBuilder,
  championship: Championship,
  fixture: Fixture,
  options: FixtureOptions,
): Match {
  const roster = createRoster(builder.records.players, builder.records.teams);
  const { gameId, rules, ...setup } = createMatchSetup(
    championship,
    roster,
    getKnownEntrantIds(fixture),
    fixture,
  );
  return builder.addMatch({ ...setup, ...options, game: { ...rules, id: gameId } });
}

/** The better seed wins, and each margin differs. */
function scoreBySeed({ entrantIds }: Championship, fixture: Fixture): FixtureOptions {
  const [firstSeed = 0, secondSeed = 0] = getKnownEntrantIds(fixture).map((id) =>
    entrantIds.indexOf(id),
  );
  const totals = [104 + ((firstSeed * 7 + secondSeed) % 19), 90 - firstSeed - secondSeed];
  return { rounds: [firstSeed < secondSeed ? totals : totals.reverse()] };
}

/** Plays fixtures in order, until `maxCount` are played or none is ready. */
export function playFixtures(
  builder: RecordBuilder,
  championship: Championship,
  maxCount = Infinity,
  getOptions: (fixture: Fixture, index: number) => FixtureOptions = (fixture) =>
    scoreBySeed(championship, fixture),
): Match[] {
  const matches: Match[] = [];
  for (;;) {
    const fixtures = getProgress(builder, championship)
      .fixtures.filter(({ status }) => status === 'ready')
      .slice(0, maxCount - matches.length);
    if (fixtures.length === 0) return matches;
    for (const fixture of fixtures) {
      const options = getOptions(fixture, matches.length);
      matches.push(addFixtureMatch(builder, championship, fixture, options));
    }
  }
}

/** Stores the pairing of the round that is due. */
export function drawNextRound(builder: RecordBuilder, championship: Championship): void {
  const progress = getProgress(builder, championship);
  const roundNumber = progress.draw?.dueRoundNumber;
  const task = getFormatModule(championship.format).drawRound?.(progress, progress.entrants);
  if (!roundNumber || !task) throw new Error(`No round is due in "${championship.name}"`);
  championship.pairings[roundNumber] = runTask(task);
}

/** Draws and plays `roundCount` rounds of Swiss or of rotating partners. */
export function playDrawnRounds(
  builder: RecordBuilder,
  championship: Championship,
  roundCount: number,
  getOptions?: (fixture: Fixture, index: number) => FixtureOptions,
): Match[] {
  return Array.from({ length: roundCount }).flatMap(() => {
    drawNextRound(builder, championship);
    return playFixtures(builder, championship, Infinity, getOptions);
  });
}
