import type { PlayableGame } from '../games/templates';
import type { Championship } from '../records/championship';
import type { Match } from '../records/match';
import type { Roster } from '../roster/roster';
import { findConflicts, type FixtureConflict } from './conflicts';
import { resolveEntrants, type Entrants } from './entrants';
import { createFixtureResolver } from './fixtureResolver';
import {
  isPlayable,
  isRoundFinished,
  listSeatedIds,
  type Fixture,
  type FixtureRound,
} from './fixtures';
import { getFormatModule } from './formats';
import type { Stages } from './formats/formatModule';

/** Everything that is derived from a championship's settings and its matches. */
export interface ChampionshipProgress extends Stages {
  entrants: Entrants;
  fixtures: Fixture[];
  finishedCount: number;
  conflicts: FixtureConflict[];
}

/** What the screens and the report need to show a championship. */
export interface ChampionshipView {
  championship: Championship;
  progress: ChampionshipProgress;
  roster: Roster;
  game?: PlayableGame;
  gameName: string;
}

/** `allMatches` may include matches that do not count: deleted, abandoned or unrelated ones. */
export function computeProgress(
  championship: Championship,
  allMatches: readonly Match[],
  roster: Roster,
): ChampionshipProgress {
  const matches = allMatches.filter(
    ({ championshipId, deleted, status }) =>
      championshipId === championship.id && !deleted && status !== 'abandoned',
  );
  const { format } = championship;
  const entrants = resolveEntrants(championship, roster);
  const resolveFixture = createFixtureResolver(matches, entrants);
  const context = { championship, entrants, matches, resolveFixture };
  const stages = getFormatModule(format).resolveStages(format, context);
  const fixtures = stages.rounds.flatMap((round) => round.fixtures);
  const matchesOrFixtures: { status: string }[] = stages.series?.matches ?? fixtures;
  return {
    ...stages,
    entrants,
    fixtures,
    finishedCount: matchesOrFixtures.filter(({ status }) => status === 'finished').length,
    conflicts: findConflicts(fixtures, entrants),
  };
}

export function getChampionIds({ podium }: ChampionshipProgress): string[] {
  return podium.filter(({ rank }) => rank === 1).map(({ entrantId }) => entrantId);
}

export function countResults(
  { series, rotationRows, fixtures }: ChampionshipProgress,
  entrantId: string,
): { playedCount: number; winCount: number } {
  const row = (series?.rows ?? rotationRows)?.find((other) => other.entrantId === entrantId);
  if (row) return row;
  const playedFixtures = fixtures.filter(
    ({ status, entrantIds }) => status === 'finished' && entrantIds.includes(entrantId),
  );
  const wonFixtures = playedFixtures.filter(
    ({ winnerIds }) => winnerIds.length === 1 && winnerIds.includes(entrantId),
  );
  return { playedCount: playedFixtures.length, winCount: wonFixtures.length };
}

/** Prefers a fixture that can start now: one whose entrants are not at another table. */
export function getNextFixture({ fixtures }: ChampionshipProgress): Fixture | undefined {
  const activeFixtures = fixtures.filter(({ status }) => status === 'active');
  const playingIds = activeFixtures.flatMap(listSeatedIds);
  const startableFixture = fixtures.find(
    (fixture) =>
      fixture.status === 'ready' && !listSeatedIds(fixture).some((id) => playingIds.includes(id)),
  );
  return startableFixture ?? activeFixtures[0];
}

/** Rounds with a playable fixture come first, then later rounds, then played rounds, latest first. */
export function sortRoundsNextFirst(rounds: readonly FixtureRound[]): FixtureRound[] {
  const playableRounds = rounds.filter(({ fixtures }) => fixtures.some(isPlayable));
  const playedRounds = rounds.filter(isRoundFinished);
  const laterRounds = rounds.filter(
    (round) => !playableRounds.includes(round) && !playedRounds.includes(round),
  );
  return [...playableRounds, ...laterRounds, ...playedRounds.reverse()];
}

/** The first round with a playable fixture, or else the last one that was played. */
export function getCurrentRound({ rounds }: ChampionshipProgress): FixtureRound | undefined {
  return (
    rounds.find(({ fixtures }) => fixtures.some(isPlayable)) ??
    rounds.filter(isRoundFinished).at(-1)
  );
}

/** From 0 to 1. The rounds that are still to be drawn count too. */
export function getFinishedFraction({
  finishedCount,
  fixtures,
  rounds,
  draw,
}: ChampionshipProgress): number {
  const drawnFraction = draw ? rounds.length / draw.roundCount : 1;
  return (drawnFraction * finishedCount) / Math.max(1, fixtures.length);
}
