import { addFamilyYear } from '../../../dev/sample/familyYear';
import { RecordBuilder } from '../../../dev/sample/recordBuilder';
import { compareNewestFirst } from '../match/results';
import { createRoster } from '../roster/roster';
import { runTask } from '../task';
import { indexCompetitors } from './competitorIndex';
import { computeCompetitorSummary } from './competitorSummary';
import { filterCountedMatches } from './countedMatches';
import { computeRatings } from './ratings';

let builder;

beforeEach(() => {
  builder = new RecordBuilder();
});

const getRoster = () => createRoster(builder.records.players, builder.records.teams);
const listMatches = () => filterCountedMatches(builder.records.matches).sort(compareNewestFirst);
const getIndex = () => runTask(indexCompetitors(listMatches(), getRoster()));

describe('computeCompetitorSummary', () => {
  let game, ana, ben, carla, diego;

  beforeEach(() => {
    game = builder.addGame('dominoes');
    [ana, ben, carla, diego] = builder.addPlayers('Ana', 'Ben', 'Carla', 'Diego');
  });

  function addWins(winner, loser, count) {
    for (let index = 0; index < count; index++)
      builder.addMatch({ game, competitors: [winner, loser], rounds: [[100, 0]] });
  }

  const createPair = (...players) => ({ memberIds: players.map(({ id }) => id) });
  const getSummary = ({ id }) => computeCompetitorSummary(getIndex(), getRoster(), id);

  test('prefers 4–3 as the closest rivalry to 1–1 and to 9–1', () => {
    for (const [opponent, winCount, lossCount] of [
      [ben, 1, 1],
      [carla, 4, 3],
      [diego, 9, 1],
    ]) {
      addWins(ana, opponent, winCount);
      addWins(opponent, ana, lossCount);
    }

    expect(getSummary(ana).closestRival).toMatchObject({ name: 'Carla', meetingCount: 7 });
  });

  test('has no rival after a single meeting', () => {
    addWins(ana, ben, 1);

    expect(getSummary(ana).closestRival).toBeUndefined();
  });

  test('counts matches in ad hoc pairs apart from individual ones', () => {
    addWins(ben, ana, 1);
    addWins(createPair(ana, carla), createPair(ben, diego), 2);

    expect(getSummary(ana)).toMatchObject({
      overview: { playedCount: 1, winCount: 0 },
      memberOverview: { playedCount: 2, winCount: 2 },
    });
  });

  test('names the partner with the most wins together', () => {
    addWins(createPair(ana, ben), createPair(carla, diego), 1);
    addWins(createPair(ana, carla), createPair(ben, diego), 2);

    expect(getSummary(ana).bestPartner).toMatchObject({ name: 'Carla', winCount: 2 });
  });

  test('counts a match once for a player whom a merge gave both of its seats', () => {
    addWins(ana, ben, 1);
    ben.mergedIntoId = ana.id;

    expect(getSummary(ana).overview).toMatchObject({ playedCount: 1, winCount: 1 });
  });

  test('ranks a player among players whom they never met', () => {
    addWins(ana, ben, 1);
    addWins(carla, diego, 2);

    expect(getSummary(ana)).toMatchObject({ rank: 2, rankedCount: 4 });
  });

  test('ranks a team among the teams only', () => {
    const winner = builder.addTeam([ana, ben]);
    const loser = builder.addTeam([carla, diego]);
    addWins(ana, ben, 3);
    addWins(winner, loser, 1);

    expect(getSummary(loser)).toMatchObject({ rank: 2, rankedCount: 2 });
  });
});

test('each rating history ends in the rating of the rankings', () => {
  addFamilyYear(builder);

  const finalRatings = Object.values(getIndex().ratingHistories)
    .flatMap((pointsById) => [...pointsById])
    .map(([id, points]) => [id, points.at(-1).rating]);

  expect(new Map(finalRatings)).toEqual(computeRatings(listMatches(), getRoster()));
});
